from uuid import uuid4

import pytest

from dev.statement_recorder import record_statements
from tests.support.api import parse_error, parse_json
from tests.support.games import (
    add_to_classes,
    create_game,
    create_games,
    create_partner,
    list_class_titles,
    set_archived,
)
from tests.support.planning import PLAN_PATH, fill_plan, list_planned_titles, put_plan
from tests.support.schedule import create_class, create_classes

pytestmark = pytest.mark.usefixtures("class_session")

LEG_LANE = {"isCustomLane": True, "systems": ["leg_entanglements", "mount"]}


async def test_unfilled_week_shows_the_games_of_its_classes(coach, class_session):
    await add_to_classes(coach, await create_game(coach, "A"), class_session)

    assert list_planned_titles(await coach.get_json(PLAN_PATH)) == [["A"]]


async def test_game_on_the_class_stays_and_three_are_added(coach, class_session):
    await add_to_classes(coach, await create_game(coach, "Kept", system="mount"), class_session)
    await create_games(coach, "A", "B", "C", "D")

    plan = await fill_plan(coach, systems=["guard_retention"])

    assert list_planned_titles(plan) == [["Kept", "A", "B", "C"]]


async def test_two_matching_games_leave_two_unmatched_slots(coach):
    await create_games(coach, "A", "B")
    await create_game(coach, "Other focus", system="mount")

    plan = await fill_plan(coach, systems=["guard_retention"])

    assert (list_planned_titles(plan), plan["classes"][0]["unmatchedCount"]) == ([["A", "B"]], 2)


async def test_library_of_only_live_games_fills_every_slot(coach):
    await create_games(coach, "A", "B", "C", "D", phase="live")

    assert list_planned_titles(await fill_plan(coach)) == [["A", "B", "C", "D"]]


async def test_game_used_last_week_is_picked_last(coach, class_session):
    used_game, _ = await create_games(coach, "A", "B")
    await add_to_classes(coach, used_game, class_session)

    response = await coach.put("/week-plans/2027-01-18", json={"gamesPerClass": 1})

    assert list_planned_titles(parse_json(response)) == [["B"]]


async def test_archived_game_is_not_picked(coach):
    await set_archived(coach, await create_game(coach))

    assert list_planned_titles(await fill_plan(coach)) == [[]]


async def test_class_that_has_begun_is_not_planned(coach, clock):
    clock.shift(3600)

    assert (await fill_plan(coach))["classes"] == []


async def test_all_systems_focus_omits_leg_entanglements(coach):
    await create_game(coach, "Ashi entries", system="leg_entanglements")
    await create_game(coach, "Hold mount", system="mount")

    assert list_planned_titles(await fill_plan(coach)) == [["Hold mount"]]


async def test_custom_lane_gives_leg_entanglements_to_all_but_kids_classes(coach):
    await create_class(coach, type="kids", weekdays=[5])
    await create_game(coach, "Ashi entries", system="leg_entanglements")
    await create_game(coach, "Hold mount", system="mount")

    plan = await fill_plan(coach, **LEG_LANE)

    assert list_planned_titles(plan) == [["Ashi entries", "Hold mount"], ["Hold mount"]]


@pytest.mark.parametrize(
    "plan_settings",
    [
        {"systems": ["leg_entanglements"]},
        {"systems": ["mount", "turtle"]},
        {"isCustomLane": True},
        {"gamesPerClass": 0},
        {"gamesPerClass": 7},
    ],
)
async def test_invalid_settings_are_refused(coach, plan_settings):
    assert parse_error(await put_plan(coach, **plan_settings)) == (422, "invalid_request")


async def test_partner_source_uses_only_the_games_of_the_partner(api, coach):
    partner = await create_partner(api, coach)
    await create_game(coach, "Own")
    await create_game(partner, "Shared")

    assert list_planned_titles(await fill_plan(coach, partnerId=partner.id)) == [["Shared"]]


async def test_source_must_be_a_partner(coach):
    assert parse_error(await put_plan(coach, partnerId=str(uuid4()))) == (404, "not_found")


async def test_phase_counts_cover_the_focus(coach):
    await create_games(coach, "A", "B", system="mount", phase="drill")
    await create_game(coach, "C", system="leg_entanglements", phase="live")
    await create_game(coach, "D", system="turtle", phase="live")

    counts = await coach.get_json("/week-plans/phase-counts", **LEG_LANE)

    assert counts == {"warmup": 0, "drill": 2, "positional": 0, "live": 1}


async def test_draft_is_returned_by_a_later_request(coach):
    await create_game(coach)

    plan = await fill_plan(coach)

    assert await coach.get_json(PLAN_PATH) == plan


async def test_draft_writes_nothing_to_the_class(coach, class_session):
    await create_game(coach)

    await fill_plan(coach)

    assert await list_class_titles(coach, class_session) == []


async def test_second_fill_replaces_the_draft(coach):
    await create_games(coach, "A", "B")
    await fill_plan(coach)

    assert list_planned_titles(await fill_plan(coach, gamesPerClass=1)) == [["A"]]


async def test_discarding_removes_the_draft(coach):
    await create_game(coach)
    await fill_plan(coach)

    plan = parse_json(await coach.delete(PLAN_PATH))

    assert (plan["isDraft"], list_planned_titles(plan)) == (False, [[]])


async def test_statement_count_does_not_grow_with_classes(context, coach):
    await create_games(coach, "A", "B")
    await fill_plan(coach)
    with record_statements(context) as statements_for_one_class:
        await fill_plan(coach)
    await create_classes(coach, weekdays=[3, 4, 5, 6])

    with record_statements(context) as statements_for_five_classes:
        await fill_plan(coach)

    assert len(statements_for_five_classes) == len(statements_for_one_class)
