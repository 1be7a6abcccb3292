import asyncio
from uuid import uuid4

import pytest

from tests.support.api import parse_error
from tests.support.coaching import put_reply, save_check_in


async def test_check_in_sent_twice_at_once_is_stored_once(student):
    check_in_id = uuid4()

    await asyncio.gather(*(save_check_in(student, check_in_id) for _ in range(2)))

    assert len(await student.get_items("/check-ins")) == 1


@pytest.mark.parametrize("mood", [0, 6])
async def test_mood_outside_1_to_5_is_refused(student, mood):
    response = await student.put(f"/check-ins/{uuid4()}", json={"mood": mood})

    assert parse_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("device_time", "expected_date"),
    [("2027-01-10T12:00:00Z", "2027-01-10"), ("2030-01-01T12:00:00Z", "2027-01-13")],
)
async def test_device_time_is_kept_unless_it_is_in_the_future(student, device_time, expected_date):
    check_in = await save_check_in(student, createdAt=device_time)

    assert check_in["createdAt"].startswith(expected_date)


async def test_student_sees_the_reply(coach, student):
    await put_reply(coach, await save_check_in(student), "Take a rest day")

    [check_in] = await student.get_items("/check-ins")

    assert check_in["replyText"] == "Take a rest day"


async def test_repeated_reply_notifies_once(coach, student):
    check_in = await save_check_in(student)

    await asyncio.gather(put_reply(coach, check_in), put_reply(coach, check_in))

    assert len(await student.get_items("/notifications")) == 1


async def test_inbox_lists_unanswered_check_ins_first(coach, student):
    await save_check_in(student, note="Older")
    await put_reply(coach, await save_check_in(student, note="Answered"))
    first_page = await coach.get_json("/check-ins/inbox", limit=1)

    second_page_items = await coach.get_items("/check-ins/inbox", cursor=first_page["nextCursor"])

    assert [item["note"] for item in first_page["items"] + second_page_items] == [
        "Older",
        "Answered",
    ]


async def test_author_filter_reveals_nothing_to_another_coach(api, student):
    await save_check_in(student)

    assert await (await api.create_coach()).get_items("/check-ins/inbox", authorId=student.id) == []
