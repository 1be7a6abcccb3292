import asyncio

import pytest

from tests.support.api import parse_error, parse_json
from tests.support.games import (
    add_to_classes,
    create_game,
    create_games,
    create_partner,
    list_class_titles,
)
from tests.support.planning import (
    commit_plan,
    fill_plan,
    list_planned_titles,
    refresh_plan,
    remove_planned_game,
)
from tests.support.schedule import create_class, delete_class, patch_class


@pytest.fixture
async def later_class(coach):
    return await create_class(coach, weekdays=[4])


@pytest.fixture
async def drafted_partner_game(api, coach, class_session):
    partner = await create_partner(api, coach)
    game = await create_game(partner, "Shared")
    await fill_plan(coach, partnerId=partner.id)
    return game


async def unlink_owner(coach, game):
    parse_json(await coach.delete(f"/partners/{game['ownerCoachId']}"))


async def test_commit_writes_filled_slots_and_nothing_for_unmatched_ones(coach, class_session):
    await create_games(coach, "A", "B")
    await fill_plan(coach)

    await commit_plan(coach)

    assert await list_class_titles(coach, class_session) == ["A", "B"]


async def test_concurrent_commits_both_succeed(coach, class_session):
    await create_game(coach)
    await fill_plan(coach)

    responses = await asyncio.gather(commit_plan(coach), commit_plan(coach))

    assert [response.status_code for response in responses] == [200, 200]


async def test_commit_removes_a_game_that_the_coach_removed(coach, class_session):
    game = await create_game(coach)
    await add_to_classes(coach, game, class_session)
    await fill_plan(coach)
    await remove_planned_game(coach, class_session, game)

    await commit_plan(coach)

    assert await list_class_titles(coach, class_session) == []


async def test_one_changed_class_refuses_the_whole_commit(coach, class_session, later_class):
    await create_game(coach, "A")
    await fill_plan(coach)
    await add_to_classes(coach, await create_game(coach, "B"), later_class)

    response = await commit_plan(coach)

    assert parse_error(response) == (409, "plan_outdated")
    assert await list_class_titles(coach, class_session) == []


async def test_refresh_refills_only_the_changed_class(coach, class_session, later_class):
    game = await create_game(coach, "A")
    await fill_plan(coach)
    await remove_planned_game(coach, class_session, game)
    await add_to_classes(coach, await create_game(coach, "B"), later_class)

    plan = parse_json(await refresh_plan(coach))

    assert list_planned_titles(plan) == [[], ["B", "A"]]


async def test_commit_is_refused_if_a_planned_game_was_deleted(coach, class_session):
    game = await create_game(coach)
    await fill_plan(coach)
    await coach.delete(f"/games/{game['id']}")

    assert parse_error(await commit_plan(coach)) == (409, "plan_outdated")


async def test_leg_entanglements_are_refused_once_the_class_is_for_kids(coach, class_session):
    await create_game(coach, system="leg_entanglements")
    await fill_plan(coach, isCustomLane=True, systems=["leg_entanglements"])
    await patch_class(coach, class_session, type="kids")

    assert parse_error(await commit_plan(coach)) == (409, "plan_outdated")


async def test_deleted_class_does_not_block_the_commit(coach, class_session, later_class):
    await create_game(coach, "A")
    await fill_plan(coach)
    await delete_class(coach, later_class)

    await commit_plan(coach)

    assert await list_class_titles(coach, class_session) == ["A"]


async def test_class_that_began_after_the_fill_receives_its_games(coach, class_session, clock):
    await create_game(coach, "A")
    await fill_plan(coach)
    clock.shift(3600)

    await commit_plan(coach)

    assert await list_class_titles(coach, class_session) == ["A"]


async def test_committed_partner_game_survives_unlinking(coach, student, drafted_partner_game):
    await commit_plan(coach)

    await unlink_owner(coach, drafted_partner_game)

    assert (await student.get_json(f"/games/{drafted_partner_game['id']}"))["title"] == "Shared"


async def test_partner_draft_cannot_be_committed_after_unlinking(coach, drafted_partner_game):
    await unlink_owner(coach, drafted_partner_game)

    assert parse_error(await commit_plan(coach)) == (409, "plan_outdated")


async def test_refresh_after_unlinking_uses_the_own_library(coach, drafted_partner_game):
    await create_game(coach, "Own")
    await unlink_owner(coach, drafted_partner_game)

    assert list_planned_titles(parse_json(await refresh_plan(coach))) == [["Own"]]
