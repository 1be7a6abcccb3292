import asyncio

from tests.support.account_data import join_gym
from tests.support.api import parse_error, parse_json
from tests.support.coaching import put_cohort
from tests.support.notifications import list_notification_kinds
from tests.support.training import get_progress, save_log


async def remove_member(coach, member):
    parse_json(await coach.delete(f"/members/{member.id}"))


async def test_removed_member_loses_access_to_the_gym(coach, student):
    await remove_member(coach, student)

    assert parse_error(await student.get("/members")) == (403, "gym_required")


async def test_removed_member_keeps_their_xp(coach, student):
    await save_log(student)

    await remove_member(coach, student)

    assert (await get_progress(student))["xp"] == 10


async def test_removed_member_leaves_their_cohorts(coach, student):
    await put_cohort(coach, [student])

    await remove_member(coach, student)

    assert [cohort["memberIds"] for cohort in await coach.get_items("/cohorts")] == [[]]


async def move_to_new_gym(api, coach, student):
    await remove_member(coach, student)
    next_coach = await api.create_coach()
    await join_gym(student, next_coach)
    return next_coach


async def test_next_coach_cannot_read_logs_from_the_former_gym(api, coach, student):
    await save_log(student)

    next_coach = await move_to_new_gym(api, coach, student)

    assert await next_coach.get_items(f"/students/{student.id}/training-logs") == []


async def test_next_coach_cannot_read_log_dates_from_the_former_gym(api, coach, student):
    await save_log(student, date="2027-01-11")
    next_coach = await move_to_new_gym(api, coach, student)
    await save_log(student, date="2027-01-12")

    detail = parse_json(await next_coach.get(f"/students/{student.id}"))

    assert detail["progress"]["logDates"] == ["2027-01-12"]


async def test_concurrent_removals_notify_once(coach, student):
    await asyncio.gather(*(coach.delete(f"/members/{student.id}") for _ in range(5)))

    assert await list_notification_kinds(student) == ["membership_ended"]


async def test_coach_cannot_remove_themselves(coach):
    assert parse_error(await coach.delete(f"/members/{coach.id}")) == (403, "forbidden")
