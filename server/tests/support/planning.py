from tests.support.api import parse_json
from tests.support.games import list_titles

# The week of the default clock.
PLAN_PATH = "/week-plans/2027-01-11"


async def put_plan(coach, **settings):
    return await coach.put(PLAN_PATH, json={"gamesPerClass": 4} | settings)


async def fill_plan(coach, **settings):
    return parse_json(await put_plan(coach, **settings))


async def commit_plan(coach):
    return await coach.post(f"{PLAN_PATH}/commit")


async def refresh_plan(coach):
    return await coach.post(f"{PLAN_PATH}/refresh")


def build_slot_path(class_session, game):
    return f"{PLAN_PATH}/classes/{class_session['id']}/games/{game['id']}"


async def add_planned_game(coach, class_session, game):
    return await coach.put(build_slot_path(class_session, game))


async def remove_planned_game(coach, class_session, game):
    return await coach.delete(build_slot_path(class_session, game))


async def replace_planned_game(coach, class_session, game):
    return await coach.post(f"{build_slot_path(class_session, game)}/replace")


def list_planned_titles(plan):
    return [list_titles(item["plannedGames"]) for item in plan["classes"]]
