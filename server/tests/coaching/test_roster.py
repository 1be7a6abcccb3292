import asyncio
from uuid import uuid4

import pytest

from tests.support.account_data import get_membership_path
from tests.support.api import parse_error
from tests.support.coaching import put_cohort
from tests.support.training import save_log


async def list_names(coach, **params):
    return [student["displayName"] for student in await coach.get_items("/students", **params)]


@pytest.fixture
async def three_students(api, coach):
    _ana, ben, cleo = [await api.create_member(coach, name) for name in ["Ána", "ben", "Cleo"]]
    await save_log(ben, date="2027-01-10", roll_count=5)
    await save_log(cleo, date="2027-01-12")


@pytest.mark.usefixtures("three_students")
@pytest.mark.parametrize(
    ("sort", "expected"),
    [
        ("name", ["Ána", "ben", "Cleo"]),
        ("last_session", ["Cleo", "ben", "Ána"]),
        ("xp", ["ben", "Cleo", "Ána"]),
    ],
)
async def test_roster_is_sorted_across_pages(coach, sort, expected):
    first_page = await coach.get_json("/students", sort=sort, limit=1)

    later_names = await list_names(coach, sort=sort, cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["displayName"], *later_names] == expected


async def test_student_ids_omit_a_member_who_left(api, coach, student):
    former_member = await api.create_member(coach, "Ben")
    await former_member.delete(await get_membership_path(former_member))

    assert await coach.get_items("/student-ids") == [str(student.id)]


@pytest.mark.usefixtures("three_students")
async def test_roster_is_searchable(coach):
    assert await list_names(coach, search="ANA") == ["Ána"]


@pytest.mark.usefixtures("three_students")
async def test_roster_filters_by_cohort(coach, student):
    cohort_id = uuid4()
    await put_cohort(coach, [student], cohort_id)

    assert await list_names(coach, cohortId=cohort_id) == ["Alex Martin"]


async def test_saving_a_cohort_replaces_its_name_and_members(api, coach, student):
    cohort_id, other_student = str(uuid4()), await api.create_member(coach)
    await put_cohort(coach, [student], cohort_id)

    await put_cohort(coach, [other_student], cohort_id, "Competitors")

    assert await coach.get_items("/cohorts") == [
        {"id": cohort_id, "name": "Competitors", "memberIds": [other_student.id]}
    ]


async def test_cohort_saved_twice_at_once_succeeds_twice(coach, student):
    cohort_id = uuid4()

    responses = await asyncio.gather(*(put_cohort(coach, [student], cohort_id) for _ in range(2)))

    assert [response.status_code for response in responses] == [204, 204]


async def test_cohort_refuses_a_member_of_another_gym(api, coach):
    assert parse_error(await put_cohort(coach, [await api.create_coach()])) == (404, "not_found")


async def test_deleted_cohort_leaves_its_members_in_the_gym(coach, student):
    cohort_id = uuid4()
    await put_cohort(coach, [student], cohort_id)

    await coach.delete(f"/cohorts/{cohort_id}")

    assert (await coach.get_items("/cohorts"), await list_names(coach)) == ([], ["Alex Martin"])


async def test_coach_sets_belt_and_stripes(coach, student):
    await coach.put(f"/students/{student.id}/rank", json={"belt": "blue", "stripes": 1})

    me = await student.get_json("/me")

    assert (me["belt"], me["stripes"]) == ("blue", 1)


async def test_replaced_invite_code_stops_working(api, coach):
    await coach.post("/gym/invite-code")
    body = {"inviteCode": coach.invite_code, "role": "student", "displayName": "Sam"}

    response = await (await api.sign_in()).post("/gyms/join", json=body)

    assert parse_error(response) == (404, "invite_code_invalid")
