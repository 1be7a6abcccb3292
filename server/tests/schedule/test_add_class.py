import asyncio
from datetime import UTC, date, datetime, time, timedelta

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st

from tests.support.schedule import build_classes_body, create_classes, list_classes
from underhook.features.schedule import rules, series

MON_WED_FRI = [0, 2, 4]


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-01-13T17:20:00-05:00", (24, "2027-01-13", "2027-03-08")),
        ("2027-01-13T19:00:00-05:00", (24, "2027-01-15", "2027-03-10")),
    ],
)
async def test_classes_start_from_the_first_that_has_not_begun(coach, clock, now, expected):
    clock.move_to(now)

    await create_classes(coach, weekdays=MON_WED_FRI)

    classes = await list_classes(coach)
    assert (len(classes), classes[0]["date"], classes[-1]["date"]) == expected


async def test_each_distinct_weekday_gets_one_series(coach):
    await create_classes(coach, weekdays=[4, 0, 4])

    assert [item["weekday"] for item in await coach.get_items("/class-series")] == [0, 4]


async def test_class_keeps_its_wall_clock_time_across_a_clock_change(coach, clock):
    clock.move_to("2027-01-20T12:00:00-05:00")
    await create_classes(coach, weekdays=[0])

    classes = await list_classes(coach, "2027-03-08", "2027-03-15")

    assert [(item["startTime"], item["startsAt"]) for item in classes] == [
        ("18:00", "2027-03-08T23:00:00Z"),
        ("18:00", "2027-03-15T22:00:00Z"),
    ]


async def test_concurrent_requests_with_one_request_id_create_classes_once(coach):
    body = build_classes_body(weekdays=MON_WED_FRI)

    responses = await asyncio.gather(*(coach.post("/classes", json=body) for _ in range(3)))

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert len(await list_classes(coach)) == 24


async def test_failure_on_the_last_weekday_leaves_no_class(coach, monkeypatch):
    build_class = series.build_class

    def fail_on_friday(class_series, day):
        if day.weekday() == 4:
            raise RuntimeError("Simulated failure")
        return build_class(class_series, day)

    monkeypatch.setattr(series, "build_class", fail_on_friday)

    response = await coach.post("/classes", json=build_classes_body(weekdays=MON_WED_FRI))

    assert response.status_code == 500
    assert (await list_classes(coach), await coach.get_items("/class-series")) == ([], [])


@pytest.mark.parametrize(
    "fields",
    [
        {"weekdays": []},
        {"capacity": 0},
        {"capacity": 201},
        {"name": "  "},
        {"startTime": "18:00Z"},
        {"startTime": "18:00:30"},
        {"durationMin": 601},
    ],
)
async def test_invalid_field_is_named(coach, fields):
    response = await coach.post("/classes", json=build_classes_body(**fields))

    assert response.json()["fieldErrors"].keys() == fields.keys()


async def test_preview_gives_the_dates_that_would_be_created(coach):
    preview = await coach.get_json(
        "/classes/preview", weekdays=MON_WED_FRI, startTime="18:00", durationMin=60
    )

    assert (preview["firstDate"], preview["lastDate"]) == ("2027-01-13", "2027-03-08")


@pytest.mark.parametrize(
    ("weekday", "start_time", "expected_count"),
    [(2, "22:30", 0), (2, "22:31", 1), (3, "00:29", 1), (3, "00:30", 0), (3, "23:30", 0)],
)
async def test_preview_reports_each_overlapping_series(coach, weekday, start_time, expected_count):
    await create_classes(coach, startTime="23:30")

    preview = await coach.get_json(
        "/classes/preview", weekdays=[weekday], startTime=start_time, durationMin=60
    )

    assert len(preview["overlappingClasses"]) == expected_count


async def test_overlap_is_allowed(coach):
    await create_classes(coach)
    await create_classes(coach, name="Advanced")

    assert len(await list_classes(coach)) == 16


@given(
    now=st.builds(
        datetime.combine, st.dates(date(2026, 1, 1), date(2030, 1, 1)), st.times(), st.just(UTC)
    ),
    weekday=st.integers(0, 6),
    start_time=st.builds(time, st.integers(0, 23), st.integers(0, 59)),
    time_zone=st.sampled_from(["America/Toronto", "Pacific/Kiritimati", "Australia/Lord_Howe"]),
)
def test_series_is_the_next_eight_occurrences(now, weekday, start_time, time_zone):
    with time_machine.travel(now.timestamp(), tick=False):
        dates = rules.list_series_dates(weekday, start_time, time_zone)

    previous_start = rules.convert_to_instant(dates[0] - timedelta(weeks=1), start_time, time_zone)
    assert previous_start <= now < rules.convert_to_instant(dates[0], start_time, time_zone)
    assert dates[0].weekday() == weekday
    assert [(day - dates[0]).days for day in dates] == [0, 7, 14, 21, 28, 35, 42, 49]
