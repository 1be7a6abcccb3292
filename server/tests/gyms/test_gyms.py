import asyncio
import re

import pytest

from tests.support.api import parse_error, parse_json

GYM_BODY = {"name": "Northside BJJ", "timeZone": "America/Toronto", "displayName": "Camille Roy"}


async def join_gym(client, invite_code, role="student"):
    body = {"inviteCode": invite_code, "role": role, "displayName": "Sam Lee"}
    return await client.post("/gyms/join", json=body)


async def list_member_names(client, **params):
    return [member["displayName"] for member in await client.get_items("/members", **params)]


async def test_creator_becomes_the_coach_in_gym_view(coach):
    me = await coach.get_json("/me")

    assert (me["role"], me["activeView"]) == ("coach", "gym")


async def test_invite_code_has_eight_characters_without_look_alikes(coach):
    assert re.fullmatch(r"[^0OQ1IL2Z5S8B]{8}", coach.invite_code)


async def test_repeated_create_request_creates_one_gym(api):
    user = await api.sign_in()

    first, second = await asyncio.gather(*(user.post("/gyms", json=GYM_BODY) for _ in range(2)))

    assert parse_json(first)["id"] == parse_json(second)["id"]


@pytest.mark.parametrize("time_zone", ["Toronto", "localtime", ""])
async def test_unknown_time_zone_is_refused_by_field(api, time_zone):
    user = await api.sign_in()

    response = await user.post("/gyms", json=GYM_BODY | {"timeZone": time_zone})

    assert list(response.json()["fieldErrors"]) == ["timeZone"]


async def test_invite_code_ignores_case_spaces_and_dashes(api, coach):
    user = await api.sign_in()
    typed_code = f" {coach.invite_code[:4]}-{coach.invite_code[4:]} ".lower()

    assert parse_json(await join_gym(user, typed_code))["name"] == "Northside BJJ"


async def test_unknown_invite_code_is_refused(api):
    user = await api.sign_in()

    assert parse_error(await join_gym(user, "00000000")) == (404, "invite_code_invalid")


async def test_ten_wrong_invite_codes_block_the_right_code(api, coach):
    user = await api.sign_in()
    await asyncio.gather(*(join_gym(user, "00000000") for _ in range(10)))

    assert parse_error(await join_gym(user, coach.invite_code)) == (429, "rate_limited")


async def test_nobody_joins_with_the_coach_role(api, coach):
    user = await api.sign_in()

    assert parse_error(await join_gym(user, coach.invite_code, "coach")) == (422, "invalid_request")


async def test_member_cannot_join_a_second_gym(api, student):
    other_coach = await api.create_coach()

    assert parse_error(await join_gym(student, other_coach.invite_code)) == (409, "already_in_gym")


async def test_repeated_join_notifies_the_coach_once(coach, student):
    parse_json(await join_gym(student, coach.invite_code))

    assert len(await coach.get_items("/notifications")) == 1


async def test_student_does_not_receive_the_invite_code(student):
    assert (await student.get_json("/me"))["gym"]["inviteCode"] is None


async def test_member_list_holds_only_the_callers_gym(api, student):
    await api.create_coach("Diego Silva")

    assert await list_member_names(student) == ["Alex Martin", "Camille Roy"]


@pytest.mark.parametrize("search", ["eleonore", "O'NEIL", "oneil", " cote  ÉLÉ "])
async def test_member_search_ignores_case_accents_and_punctuation(api, coach, search):
    await api.create_member(coach, "Éléonore O’Neil-Côté")

    assert await list_member_names(coach, search=search) == ["Éléonore O’Neil-Côté"]
