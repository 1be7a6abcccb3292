from datetime import timedelta

import pytest

from dev.statement_recorder import record_statements
from tests.support.coaching import post_focus, put_reply, save_check_in
from tests.support.games import create_game
from tests.support.training import save_log, save_logs_on


async def get_student_card(coach):
    [card] = (await coach.get_json("/dashboard"))["recentStudents"]
    return card


async def test_strengths_and_struggles_are_the_top_two_by_net_tags(coach, student):
    await save_log(
        student, wentWell=["chokes", "mount", "armbar", "turtle"], struggledWith=["escapes"]
    )
    await save_log(student, wentWell=["chokes"], struggledWith=["mount"])

    card = await get_student_card(coach)

    assert (card["strengths"], card["struggles"]) == (["chokes", "turtle"], ["escapes"])


@pytest.mark.parametrize(("log_date", "expected"), [("2026-12-15", ["mount"]), ("2026-12-14", [])])
async def test_tags_count_for_30_days(coach, student, log_date, expected):
    await save_log(student, date=log_date, wentWell=["mount"])

    assert (await get_student_card(coach))["strengths"] == expected


@pytest.mark.parametrize(
    ("dates", "expected"), [(["2027-01-11", "2027-01-12"], 2), (["2027-01-10", "2027-01-11"], 0)]
)
async def test_card_shows_the_current_streak(coach, student, dates, expected):
    await save_logs_on(student, *dates)

    assert (await get_student_card(coach))["streakDays"] == expected


async def test_card_shows_the_focus_of_this_week(coach, student):
    await post_focus(coach, [student], "mount")
    await post_focus(coach, [student], "turtle", "2027-01-18")

    assert (await get_student_card(coach))["focus"]["area"] == "mount"


@pytest.mark.parametrize(("log_date", "expected"), [("2026-12-31", 0), ("2026-12-30", 1)])
async def test_student_is_inactive_after_14_days(coach, student, log_date, expected):
    await save_log(student, date=log_date)

    assert (await coach.get_json("/dashboard"))["inactiveCount"] == expected


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize(("day_count", "expected"), [(1, 0), (14, 1)])
async def test_student_without_logs_is_inactive_14_days_after_joining(
    coach, clock, day_count, expected
):
    clock.shift(timedelta(days=day_count))

    assert (await coach.get_json("/dashboard"))["inactiveCount"] == expected


async def test_joining_day_is_in_gym_time(api, coach, clock):
    clock.move_to("2027-01-13T20:30:00-05:00")
    await api.create_member(coach)

    clock.move_to("2027-01-27T12:00:00-05:00")

    assert (await coach.get_json("/dashboard"))["inactiveCount"] == 1


async def test_parent_counts_as_a_student_only_after_logging(api, coach):
    await api.create_member(coach, role="parent")
    await save_log(await api.create_member(coach, role="parent"))

    assert (await coach.get_json("/dashboard"))["studentCount"] == 1


async def test_top_struggle_counts_students_not_tags(api, coach, student):
    await save_log(student, struggledWith=["mount", "turtle"])
    await save_log(student, struggledWith=["mount"])
    await save_log(student, struggledWith=["mount"])
    await save_log(await api.create_member(coach), struggledWith=["turtle"])

    assert (await coach.get_json("/dashboard"))["topStruggle"] == {
        "system": "turtle",
        "studentCount": 2,
    }


async def test_only_unanswered_check_ins_are_counted(coach, student):
    await save_check_in(student)
    await put_reply(coach, await save_check_in(student))

    assert (await coach.get_json("/dashboard"))["unansweredCheckInCount"] == 1


@pytest.mark.parametrize("student_count", [1, 15])
async def test_dashboard_statement_count_is_constant(api, coach, context, student_count):
    for _ in range(student_count):
        await save_log(await api.create_member(coach), wentWell=["mount"])

    with record_statements(context) as statements:
        await coach.get_json("/dashboard")

    assert len(statements) == 11


async def test_setup_shows_what_a_new_gym_has(coach):
    await create_game(coach)

    setup = (await coach.get_json("/dashboard"))["setup"]

    assert setup == {"hasClass": False, "hasGame": True, "hasVideo": False}
