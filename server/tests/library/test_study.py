from uuid import uuid4

import pytest

from tests.support.classroom import create_item, create_video, grant_access, put_note, put_progress


@pytest.fixture
async def video(coach):
    return await create_video(coach)


async def get_watch_state(client, video):
    body = await client.get_json(f"/videos/{video['id']}")
    return body["positionSec"], body["isWatched"]


async def list_note_texts(client, video):
    return [note["text"] for note in await client.get_items(f"/videos/{video['id']}/notes")]


async def test_position_resumes_on_another_device(api, student, video):
    await put_progress(student, video, 2460)

    assert await get_watch_state(await api.sign_in(student.email), video) == (2460, False)


@pytest.mark.parametrize(
    ("position_sec", "expected"), [(6479, (6479, False)), (6480, (6480, True)), (7195, (0, True))]
)
async def test_watch_state_near_the_end_of_two_hours(student, video, position_sec, expected):
    await put_progress(student, video, position_sec)

    assert await get_watch_state(student, video) == expected


async def test_rewatching_keeps_the_watched_mark(student, video):
    await put_progress(student, video, 7200)

    await put_progress(student, video, 60)

    assert await get_watch_state(student, video) == (60, True)


async def test_late_report_is_ignored(student, video):
    await put_progress(student, video, 600)

    await put_progress(student, video, 60, "2027-01-13T22:00:00Z")

    assert await get_watch_state(student, video) == (600, False)


async def test_fast_device_clock_blocks_no_later_report(student, video):
    await put_progress(student, video, 60, "2028-01-01T00:00:00Z")

    await put_progress(student, video, 600)

    assert await get_watch_state(student, video) == (600, False)


async def test_watched_mark_can_be_removed(student, video):
    await put_progress(student, video, 7000)

    await student.put(f"/videos/{video['id']}/watched", json={"isWatched": False})

    assert await get_watch_state(student, video) == (0, False)


async def test_notes_are_ordered_by_position(student, video):
    await put_note(student, video, positionSec=90, text="Later")
    await put_note(student, video, positionSec=30, text="Earlier")

    assert await list_note_texts(student, video) == ["Earlier", "Later"]


async def test_saving_a_note_again_replaces_it(student, video):
    note_id = uuid4()
    await put_note(student, video, note_id)

    await put_note(student, video, note_id, text="Elbow tight")

    assert await list_note_texts(student, video) == ["Elbow tight"]


async def test_notes_are_hidden_from_the_coach(coach, student, video):
    await put_note(student, video)

    assert await list_note_texts(coach, video) == []


async def test_notes_survive_a_gap_in_access(coach, student):
    video = await create_item(coach)
    await grant_access(coach, student)
    await put_note(student, video)
    await coach.delete(f"/subscribers/{student.id}/grant")

    await grant_access(coach, student)

    assert await list_note_texts(student, video) == ["Elbow in"]
