import pytest

from tests.support.api import parse_error, parse_json
from tests.support.games import (
    add_to_classes,
    create_game,
    create_games,
    create_partner,
    set_archived,
)
from tests.support.planning import (
    PLAN_PATH,
    add_planned_game,
    fill_plan,
    list_planned_titles,
    remove_planned_game,
    replace_planned_game,
)
from tests.support.schedule import create_class

LEG_ENTANGLEMENT_EXCLUSIONS = [
    ("fundamentals", {}),
    ("kids", {"isCustomLane": True, "systems": ["guard_retention", "leg_entanglements"]}),
]


async def test_replace_swaps_in_place(coach, class_session):
    games = await create_games(coach, "A", "B", "C", "D")
    await fill_plan(coach, gamesPerClass=3)

    plan = parse_json(await replace_planned_game(coach, class_session, games[1]))

    assert list_planned_titles(plan) == [["A", "D", "C"]]


async def test_replace_prefers_the_same_phase(coach, class_session):
    game = await create_game(coach, "A", phase="drill")
    await fill_plan(coach, gamesPerClass=1)
    await create_game(coach, "B", phase="warmup")
    await create_game(coach, "C", phase="drill")

    plan = parse_json(await replace_planned_game(coach, class_session, game))

    assert list_planned_titles(plan) == [["C"]]


async def test_second_replace_offers_a_third_game(coach, class_session):
    games = await create_games(coach, "A", "B", "C")
    await fill_plan(coach, gamesPerClass=1)
    await replace_planned_game(coach, class_session, games[0])

    plan = parse_json(await replace_planned_game(coach, class_session, games[1]))

    assert list_planned_titles(plan) == [["C"]]


async def test_repeated_replace_request_swaps_once(coach, class_session):
    games = await create_games(coach, "A", "B", "C")
    await fill_plan(coach, gamesPerClass=1)
    await replace_planned_game(coach, class_session, games[0])

    plan = parse_json(await replace_planned_game(coach, class_session, games[0]))

    assert list_planned_titles(plan) == [["B"]]


async def test_replace_with_no_alternative_keeps_the_game(coach, class_session):
    game = await create_game(coach, "A")
    await fill_plan(coach)

    response = await replace_planned_game(coach, class_session, game)

    assert parse_error(response) == (409, "no_alternative_game")
    assert list_planned_titles(await coach.get_json(PLAN_PATH)) == [["A"]]


@pytest.mark.parametrize(("class_type", "plan_settings"), LEG_ENTANGLEMENT_EXCLUSIONS)
async def test_replace_does_not_offer_excluded_leg_entanglements(coach, class_type, plan_settings):
    class_session = await create_class(coach, type=class_type)
    game = await create_game(coach)
    await create_game(coach, "Ashi entries", system="leg_entanglements")
    await fill_plan(coach, **plan_settings)

    response = await replace_planned_game(coach, class_session, game)

    assert parse_error(response) == (409, "no_alternative_game")


@pytest.mark.parametrize(("class_type", "plan_settings"), LEG_ENTANGLEMENT_EXCLUSIONS)
async def test_excluded_leg_entanglements_cannot_be_chosen(coach, class_type, plan_settings):
    class_session = await create_class(coach, type=class_type)
    game = await create_game(coach, system="leg_entanglements")
    await fill_plan(coach, **plan_settings)

    response = await add_planned_game(coach, class_session, game)

    assert parse_error(response) == (422, "invalid_request")


async def test_replace_after_unlinking_uses_the_own_library(api, coach, class_session):
    partner = await create_partner(api, coach)
    game, _ = await create_games(coach, "A", "B")
    await add_to_classes(coach, game, class_session)
    await fill_plan(coach, partnerId=partner.id)
    await partner.delete(f"/partners/{coach.id}")

    plan = parse_json(await replace_planned_game(coach, class_session, game))

    assert list_planned_titles(plan) == [["B"]]


async def test_remove_empties_the_slot(coach, class_session):
    first_game, _ = await create_games(coach, "A", "B")
    await fill_plan(coach)

    plan = parse_json(await remove_planned_game(coach, class_session, first_game))

    assert list_planned_titles(plan) == [["B"]]


async def test_chosen_game_fills_an_unmatched_slot_in_phase_order(coach, class_session):
    await create_game(coach, "A", phase="live")
    chosen_game = await create_game(coach, "B", system="mount", phase="warmup")
    await fill_plan(coach, systems=["guard_retention"], gamesPerClass=2)

    plan = parse_json(await add_planned_game(coach, class_session, chosen_game))

    assert (list_planned_titles(plan), plan["classes"][0]["unmatchedCount"]) == ([["B", "A"]], 0)


async def test_game_cannot_be_chosen_without_an_open_slot(coach, class_session):
    _, second_game = await create_games(coach, "A", "B")
    await fill_plan(coach, gamesPerClass=1)

    response = await add_planned_game(coach, class_session, second_game)

    assert parse_error(response) == (409, "list_full")


async def test_archived_game_of_the_class_can_be_put_back(coach, class_session):
    game = await create_game(coach, "A")
    await add_to_classes(coach, game, class_session)
    await set_archived(coach, game)
    await fill_plan(coach)
    await remove_planned_game(coach, class_session, game)

    plan = parse_json(await add_planned_game(coach, class_session, game))

    assert list_planned_titles(plan) == [["A"]]


async def test_class_scheduled_after_the_fill_can_be_edited(coach):
    await fill_plan(coach)
    class_session = await create_class(coach)

    response = await add_planned_game(coach, class_session, await create_game(coach, "A"))

    assert list_planned_titles(parse_json(response)) == [["A"]]
