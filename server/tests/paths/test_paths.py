import asyncio

import pytest

from tests.support.api import parse_error, parse_json
from tests.support.classroom import create_video, grant_access
from tests.support.paths import build_step, create_path, delete_completion, put_completion, put_path
from tests.support.training import get_xp


@pytest.fixture
async def path(coach):
    return await create_path(coach)


async def list_steps(client, path):
    return (await client.get_json(f"/paths/{path['id']}"))["steps"]


async def test_step_completed_twice_at_once_pays_15_xp(student, path):
    responses = await asyncio.gather(*(put_completion(student, path["steps"][0]) for _ in range(2)))

    assert [response.status_code for response in responses] == [204, 204]
    assert await get_xp(student) == 15


async def test_step_pays_15_skill_points_in_the_system_of_its_path(coach, student, path):
    await put_completion(student, path["steps"][0])

    [skill] = (await coach.get_json(f"/students/{student.id}"))["skills"]
    assert (skill["system"], skill["points"]) == ("mount", 15)


async def test_reset_step_loses_its_xp(student, path):
    await put_completion(student, path["steps"][0])

    await delete_completion(student, path["steps"][0])

    assert await get_xp(student) == 0


async def test_next_step_is_the_first_that_is_not_completed(student, path):
    await put_completion(student, path["steps"][1])

    [summary] = await student.get_items("/paths")
    assert (summary["completedStepCount"], summary["nextStep"]["number"]) == (1, 1)


async def test_coach_sees_the_progress_of_a_student(coach, student, path):
    await put_completion(student, path["steps"][0])

    [summary] = await coach.get_items(f"/students/{student.id}/paths")
    assert (summary["completedStepCount"], summary["stepCount"]) == (1, 2)


async def test_completion_follows_a_reordered_step(coach, student, path):
    await put_completion(student, path["steps"][0])

    await put_path(coach, path["id"], steps=path["steps"][::-1])

    steps = await list_steps(student, path)
    assert [(step["number"], step["title"], step["isCompleted"]) for step in steps] == [
        (1, "High mount", False),
        (2, "Holding low mount", True),
    ]


async def test_removed_step_keeps_its_xp(coach, student, path):
    await put_completion(student, path["steps"][0])

    await put_path(coach, path["id"], steps=path["steps"][1:])

    assert [step["title"] for step in await list_steps(student, path)] == ["High mount"]
    assert await get_xp(student) == 15


async def test_archived_step_cannot_be_completed(coach, student, path):
    await put_completion(coach, path["steps"][0])
    await put_path(coach, path["id"], steps=path["steps"][1:])

    assert parse_error(await put_completion(student, path["steps"][0])) == (404, "not_found")


async def test_deleted_path_keeps_its_xp(coach, student, path):
    await put_completion(student, path["steps"][0])

    parse_json(await coach.delete(f"/paths/{path['id']}"))

    assert await student.get_items("/paths") == []
    assert await get_xp(student) == 15


async def test_subscribers_only_video_is_withheld_without_access(coach, student):
    video = await create_video(coach, audience="subscribers")
    path = await create_path(coach, steps=[build_step(videoId=video["id"])])

    [step] = await list_steps(student, path)

    assert (step["video"], step["isVideoLocked"]) == (None, True)


async def test_subscriber_receives_a_subscribers_only_video(coach, student):
    video = await create_video(coach, audience="subscribers")
    path = await create_path(coach, steps=[build_step(videoId=video["id"])])
    await grant_access(coach, student)

    [step] = await list_steps(student, path)

    assert (step["video"]["title"], step["isVideoLocked"]) == ("Knee shield", False)


async def test_step_survives_the_deletion_of_its_video(coach, student):
    video = await create_video(coach)
    path = await create_path(coach, steps=[build_step(videoId=video["id"])])

    await coach.delete(f"/videos/{video['id']}")

    [step] = await list_steps(student, path)
    assert (step["video"], step["isVideoLocked"]) == (None, False)


async def test_video_of_another_coach_is_refused(api, coach):
    video = await create_video(await api.create_coach())

    response = await put_path(coach, steps=[build_step(videoId=video["id"])])

    assert parse_error(response) == (404, "not_found")


async def test_step_of_another_path_is_refused(api, path):
    response = await put_path(await api.create_coach(), steps=path["steps"])

    assert parse_error(response) == (404, "not_found")


async def test_repeated_step_id_is_refused(coach):
    assert parse_error(await put_path(coach, steps=[build_step()] * 2)) == (422, "invalid_request")
