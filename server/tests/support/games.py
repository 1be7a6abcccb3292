from tests.support.api import parse_json
from tests.support.schedule import get_class


def build_game_body(title="Inside knee", **fields):
    return {
        "title": title,
        "description": "",
        "system": "guard_retention",
        "phase": "positional",
        "winConditions": ["Sweep to top"],
    } | fields


async def create_game(coach, title="Inside knee", **fields):
    return parse_json(await coach.post("/games", json=build_game_body(title, **fields)))


async def create_games(coach, *titles, **fields):
    return [await create_game(coach, title, **fields) for title in titles]


async def set_archived(coach, game, is_archived=True):
    return await coach.put(f"/games/{game['id']}/archive", json={"isArchived": is_archived})


async def add_to_classes(coach, game, *classes):
    body = {"classIds": [class_session["id"] for class_session in classes]}
    return await coach.post(f"/games/{game['id']}/classes", json=body)


def list_titles(games):
    return [game["title"] for game in games]


async def list_library_titles(client, **params):
    return list_titles(await client.get_items("/games", **params))


async def list_class_titles(client, class_session):
    return list_titles((await get_class(client, class_session))["games"])


async def get_partner_code(coach):
    return (await coach.get_json("/partner-code"))["code"]


async def enter_partner_code(coach, code):
    return await coach.post("/partners", json={"code": code})


async def create_partner(api, coach):
    partner = await api.create_coach("Diego Silva", name="Harbour Grappling")
    parse_json(await enter_partner_code(coach, await get_partner_code(partner)))
    return partner
