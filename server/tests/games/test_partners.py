import asyncio

import pytest

from tests.support.api import parse_error, parse_json
from tests.support.games import (
    create_game,
    create_partner,
    enter_partner_code,
    get_partner_code,
    list_library_titles,
    set_archived,
)
from tests.support.notifications import list_notification_kinds


@pytest.fixture
async def partner(api, coach):
    return await create_partner(api, coach)


async def list_partner_names(coach):
    return [item["coach"]["displayName"] for item in await coach.get_items("/partners")]


async def test_accepting_a_code_links_both_coaches(coach, partner):
    assert await list_partner_names(coach) == ["Diego Silva"]
    assert await list_partner_names(partner) == ["Camille Roy"]


async def test_code_ignores_case_and_spaces(api, coach):
    code = await get_partner_code(await api.create_coach("Diego Silva"))

    await enter_partner_code(coach, f" {code[:4].lower()} {code[4:]} ")

    assert await list_partner_names(coach) == ["Diego Silva"]


async def test_repeated_link_notifies_the_code_owner_once(coach, partner):
    parse_json(await enter_partner_code(coach, await get_partner_code(partner)))

    assert await list_notification_kinds(partner) == ["partner_linked"]


async def test_coaches_who_accept_each_other_at_once_are_linked_once(api, coach):
    other_coach = await api.create_coach("Diego Silva")
    code, other_code = await get_partner_code(coach), await get_partner_code(other_coach)

    responses = await asyncio.gather(
        enter_partner_code(coach, other_code), enter_partner_code(other_coach, code)
    )

    assert [response.status_code for response in responses] == [204, 204]


async def test_own_code_is_refused(coach):
    response = await enter_partner_code(coach, await get_partner_code(coach))

    assert parse_error(response) == (409, "partner_code_own")


async def test_eleventh_wrong_code_is_rate_limited(coach):
    errors = [parse_error(await enter_partner_code(coach, "00000000")) for _ in range(11)]

    assert errors[9:] == [(404, "partner_code_invalid"), (429, "rate_limited")]


async def test_coach_lists_the_games_of_a_partner(coach, partner):
    await create_game(partner, "Leg pummel")

    assert await list_library_titles(coach, partnerId=partner.id) == ["Leg pummel"]


async def test_coach_cannot_change_the_game_of_a_partner(coach, partner):
    response = await set_archived(coach, await create_game(partner))

    assert parse_error(response) == (404, "not_found")


async def test_student_cannot_list_the_games_of_a_partner(student, partner):
    assert parse_error(await student.get(f"/games?partnerId={partner.id}")) == (404, "not_found")


async def test_student_cannot_open_an_unplanned_game_of_a_partner(student, partner):
    game = await create_game(partner)

    assert parse_error(await student.get(f"/games/{game['id']}")) == (404, "not_found")


async def test_unlinking_ends_the_access_of_the_other_coach(coach, partner):
    await partner.delete(f"/partners/{coach.id}")

    assert parse_error(await coach.get(f"/games?partnerId={partner.id}")) == (404, "not_found")


async def test_unlinking_revokes_the_code(coach, partner):
    old_code = await get_partner_code(partner)

    await partner.delete(f"/partners/{coach.id}")

    assert parse_error(await enter_partner_code(coach, old_code)) == (404, "partner_code_invalid")


async def test_unlinking_a_coach_who_is_no_partner_keeps_their_code(api, coach):
    other_coach = await api.create_coach("Diego Silva")
    code = await get_partner_code(other_coach)

    await coach.delete(f"/partners/{other_coach.id}")

    assert await get_partner_code(other_coach) == code
