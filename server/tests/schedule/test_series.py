import asyncio

import pytest

from tests.support.api import parse_error
from tests.support.notifications import list_notification_kinds
from tests.support.schedule import (
    CLASS_START,
    create_classes,
    delete_class,
    end_series,
    extend_series,
    list_classes,
    patch_class,
    reserve_spot,
)


@pytest.fixture
async def wednesdays(coach):
    """Eight classes, from January 13 to March 3."""
    return await create_classes(coach)


@pytest.fixture
async def series(coach, wednesdays):
    [only_series] = await coach.get_items("/class-series")
    return only_series


async def list_dates(client, start_date, end_date="2027-05-31"):
    return [item["date"] for item in await list_classes(client, start_date, end_date)]


async def test_concurrent_extensions_add_eight_weeks_once(coach, series):
    await asyncio.gather(extend_series(coach, series), extend_series(coach, series))

    dates = await list_dates(coach, "2027-03-04")
    assert (len(dates), dates[0], dates[-1]) == (8, "2027-03-10", "2027-04-28")


async def test_extension_uses_the_values_of_the_series(coach, series, wednesdays):
    await patch_class(coach, wednesdays[-1], startTime="19:00", capacity=5)

    await extend_series(coach, series)

    [added] = await list_classes(coach, "2027-03-10", "2027-03-10")
    assert (added["startTime"], added["capacity"]) == ("18:00", 20)


async def test_extension_never_restores_a_deleted_day(coach, series, wednesdays):
    await delete_class(coach, wednesdays[-1])

    await extend_series(coach, series)

    assert await list_dates(coach, "2027-02-24", "2027-03-10") == ["2027-02-24", "2027-03-10"]


async def test_series_that_ran_out_is_extended_from_today(api, coach, series, clock):
    clock.move_to("2027-03-25T12:00:00-04:00")
    returning_coach = await api.sign_in(coach.email)

    await extend_series(returning_coach, series)

    dates = await list_dates(returning_coach, "2027-03-04")
    assert (len(dates), dates[0]) == (8, "2027-03-31")


@pytest.mark.parametrize(
    ("today", "expected"), [("2027-02-16", False), ("2027-02-17", True), ("2027-03-10", True)]
)
async def test_series_runs_out_from_14_days_before_its_last_date(
    api, coach, series, clock, today, expected
):
    clock.move_to(f"{today}T12:00:00-05:00")

    [listed] = await (await api.sign_in(coach.email)).get_items("/class-series")

    assert listed["isRunningOut"] == expected


async def test_end_removes_classes_from_the_chosen_date(coach, series):
    await end_series(coach, series["id"], "2027-01-27")

    assert await list_dates(coach, "2027-01-11", "2027-03-31") == ["2027-01-13", "2027-01-20"]


async def test_end_keeps_a_class_that_has_begun(coach, series, clock):
    clock.move_to(CLASS_START)

    await end_series(coach, series["id"], "2027-01-01")

    assert await list_dates(coach, "2027-01-11", "2027-03-31") == ["2027-01-13"]


async def test_end_preview_counts_classes_and_members(coach, student, parent, series, wednesdays):
    await reserve_spot(parent, wednesdays[1])
    await reserve_spot(student, wednesdays[2])
    await reserve_spot(student, wednesdays[3])

    preview = await coach.get_json(f"/class-series/{series['id']}/end", fromDate="2027-01-27")

    assert preview == {"classCount": 6, "notifiedMemberCount": 1}


async def test_repeated_end_notifies_a_booked_member_once(coach, student, series, wednesdays):
    await reserve_spot(student, wednesdays[2])
    await reserve_spot(student, wednesdays[3])

    await end_series(coach, series["id"], "2027-01-27")
    await end_series(coach, series["id"], "2027-01-27")

    assert await list_notification_kinds(student) == ["series_ended"]


async def test_ended_series_cannot_be_extended(coach, series):
    await end_series(coach, series["id"], "2027-01-27")

    assert parse_error(await extend_series(coach, series)) == (409, "series_ended")


async def test_ended_series_with_no_class_left_is_not_listed(coach, series):
    await end_series(coach, series["id"], "2027-01-13")

    assert await coach.get_items("/class-series") == []
