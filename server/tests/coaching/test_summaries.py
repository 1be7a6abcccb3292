import asyncio

import pytest

from dev.app import create_dev_app
from tests.support.coaching import generate_summaries_at, save_check_in
from tests.support.training import save_log
from underhook.features.summaries.generation import generate_due_summaries, revise_changed_summaries

WEDNESDAY_DUE_TIME = "2027-01-13T22:00:00-05:00"
SUNDAY_DUE_TIME = "2027-01-17T22:00:00-05:00"


async def list_period_starts(coach, period="day"):
    return [
        summary["periodStart"] for summary in await coach.get_items("/summaries", period=period)
    ]


@pytest.mark.parametrize(
    ("now", "expected"), [("2027-01-13T21:59:00-05:00", []), (WEDNESDAY_DUE_TIME, ["2027-01-13"])]
)
async def test_daily_summary_is_due_at_22_00_gym_time(context, clock, coach, now, expected):
    await generate_summaries_at(context, clock, now)

    assert await list_period_starts(coach) == expected


@pytest.mark.parametrize(
    ("now", "expected"), [("2027-01-17T21:59:00-05:00", []), (SUNDAY_DUE_TIME, ["2027-01-11"])]
)
async def test_weekly_summary_is_due_on_sunday(context, clock, coach, now, expected):
    await generate_summaries_at(context, clock, now)

    assert await list_period_starts(coach, "week") == expected


async def test_each_gym_follows_its_own_time_zone(api, context, clock, coach):
    western_coach = await api.create_coach(timeZone="America/Vancouver")

    await generate_summaries_at(context, clock, WEDNESDAY_DUE_TIME)

    assert (await list_period_starts(coach), await list_period_starts(western_coach)) == (
        ["2027-01-13"],
        [],
    )


async def test_two_server_instances_create_one_summary(context, clock, coach):
    second_context = create_dev_app(context.settings).state.context
    clock.move_to(WEDNESDAY_DUE_TIME)

    await asyncio.gather(generate_due_summaries(context), generate_due_summaries(second_context))
    await second_context.database.engine.dispose()

    assert await list_period_starts(coach) == ["2027-01-13"]


async def test_summaries_missed_during_downtime_are_caught_up(context, clock, coach):
    await generate_summaries_at(context, clock, WEDNESDAY_DUE_TIME)

    await generate_summaries_at(context, clock, "2027-01-16T09:00:00-05:00")

    assert await list_period_starts(coach) == ["2027-01-15", "2027-01-14", "2027-01-13"]


async def test_summary_holds_the_figures_of_its_day(context, clock, coach, student):
    await save_log(student, roll_count=3, struggledWith=["mount"])
    await save_log(student, roll_count=1, durationMin=30)
    await save_log(student, date="2027-01-12")
    await save_check_in(student)

    await generate_summaries_at(context, clock, WEDNESDAY_DUE_TIME)

    [summary] = await coach.get_items("/summaries")
    assert summary == summary | {
        "participantCount": 1,
        "sessionCount": 2,
        "rollCount": 4,
        "durationMin": 90,
        "checkInCount": 1,
        "topStruggle": {"system": "mount", "studentCount": 1},
    }


async def test_participants_are_listed_by_mat_time(api, context, clock, coach, student):
    await save_log(student, durationMin=60)
    await save_log(await api.create_member(coach, "Sam Lee"), durationMin=90)
    await generate_summaries_at(context, clock, WEDNESDAY_DUE_TIME)
    [summary] = await coach.get_items("/summaries")

    participants = await coach.get_items(f"/summaries/{summary['id']}/participants")

    assert [item["person"]["displayName"] for item in participants] == ["Sam Lee", "Alex Martin"]


async def list_session_counts(context, coach, period="day"):
    await revise_changed_summaries(context)
    return [
        summary["sessionCount"] for summary in await coach.get_items("/summaries", period=period)
    ]


@pytest.mark.parametrize(("period", "expected"), [("day", [0, 0, 0, 0, 1]), ("week", [1])])
async def test_late_log_revises_its_summaries(context, clock, coach, student, period, expected):
    await generate_summaries_at(context, clock, SUNDAY_DUE_TIME)

    await save_log(student, date="2027-01-13")

    assert await list_session_counts(context, coach, period) == expected


async def test_log_moved_to_another_day_revises_both_days(context, clock, coach, student):
    log = await save_log(student, date="2027-01-13")
    await generate_summaries_at(context, clock, "2027-01-14T22:00:00-05:00")
    await revise_changed_summaries(context)

    await save_log(student, log["id"], date="2027-01-14")

    assert await list_session_counts(context, coach) == [1, 0]
