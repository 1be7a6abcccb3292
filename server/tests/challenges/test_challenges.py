import asyncio

import pytest

from tests.support.api import parse_error, parse_json
from tests.support.challenges import create_challenge, create_entry, put_challenge, put_entry
from tests.support.classroom import create_video
from tests.support.media import upload_video
from tests.support.notifications import list_notification_kinds
from tests.support.training import get_xp


@pytest.fixture
async def challenge(coach):
    return await create_challenge(coach)


async def get_current_challenge(client):
    return (await client.get_json("/challenges/current"))["challenge"]


async def list_captions(client, challenge):
    entries = await client.get_items(f"/challenges/{challenge['id']}/entries")
    return [entry["caption"] for entry in entries]


async def test_entry_sent_twice_at_once_pays_once(student, challenge):
    media = await upload_video(student, "clip")

    responses = await asyncio.gather(*(put_entry(student, challenge, media) for _ in range(2)))

    assert [response.status_code for response in responses] == [200, 200]
    assert await get_xp(student) == 40


async def test_second_entry_replaces_the_first(coach, student, challenge):
    await create_entry(student, challenge, caption="First try")

    await create_entry(student, challenge, caption="Cleaner")

    assert await list_captions(coach, challenge) == ["Cleaner"]


async def test_replaced_entry_keeps_the_points_that_it_first_earned(coach, student, challenge):
    await create_entry(student, challenge)
    parse_json(await put_challenge(coach, challenge["video"], challenge["id"], points=100))

    entry = await create_entry(student, challenge)

    assert (entry["earnedXp"], await get_xp(student)) == (40, 40)


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-01-18T04:58:00+00:00", 200), ("2027-01-18T05:00:00+00:00", 409)],
)
async def test_entries_close_on_sunday_at_midnight_in_gym_time(
    clock, student, challenge, now, expected_status
):
    clock.move_to(now)

    response = await put_entry(student, challenge, await upload_video(student, "clip"))

    assert response.status_code == expected_status


async def test_challenge_of_next_week_is_hidden_from_members(coach, student):
    await create_challenge(coach, weekStart="2027-01-18")

    assert await student.get_items("/challenges") == []


async def test_planned_challenge_opens_on_its_monday(clock, coach, student):
    await create_challenge(coach, weekStart="2027-01-20")

    clock.move_to("2027-01-18T05:00:00+00:00")

    assert (await get_current_challenge(student))["status"] == "open"


@pytest.mark.parametrize(
    ("week_start", "expected_code"),
    [("2027-01-13", "challenge_week_taken"), ("2027-01-04", "challenge_closed")],
)
async def test_unavailable_week_is_refused(coach, challenge, week_start, expected_code):
    response = await put_challenge(coach, challenge["video"], weekStart=week_start)

    assert parse_error(response) == (409, expected_code)


async def test_repeated_save_notifies_members_once(coach, student):
    challenge = await create_challenge(coach)

    await put_challenge(coach, challenge["video"], challenge["id"])

    assert await list_notification_kinds(student) == ["challenge_posted"]


async def test_subscribers_only_drill_is_withheld_without_access(coach, student):
    await create_challenge(coach, await create_video(coach, audience="subscribers"))

    challenge = await get_current_challenge(student)

    assert (challenge["video"], challenge["isVideoLocked"]) == (None, True)


async def test_removed_entry_loses_its_xp(coach, student, challenge):
    entry = await create_entry(student, challenge)

    await coach.delete(f"/challenge-entries/{entry['id']}")

    assert (await list_captions(student, challenge), await get_xp(student)) == ([], 0)


async def test_author_is_notified_when_the_coach_removes_an_entry(coach, student, challenge):
    entry = await create_entry(student, challenge)

    await coach.delete(f"/challenge-entries/{entry['id']}")

    assert (await list_notification_kinds(student))[0] == "challenge_entry_removed"


async def test_deleted_challenge_keeps_its_xp(coach, student, challenge):
    await create_entry(student, challenge)

    await coach.delete(f"/challenges/{challenge['id']}")

    assert (await get_current_challenge(student), await get_xp(student)) == (None, 40)


async def test_entry_of_a_blocked_member_is_hidden(api, coach, student, challenge):
    author = await api.create_member(coach, "Sam Lee")
    await create_entry(author, challenge)

    await student.put(f"/blocked-members/{author.id}")

    assert await list_captions(student, challenge) == []
    assert (await student.get_json(f"/challenges/{challenge['id']}"))["entryCount"] == 0
