import asyncio
from uuid import uuid4

import pytest

from tests.support.api import parse_error
from tests.support.training import get_progress, put_log, save_log, save_logs_on

FIRST_EDIT_TIME = "2027-01-13T22:00:00Z"
SECOND_EDIT_TIME = "2027-01-13T22:05:00Z"
JANUARY_4_TO_7 = ["2027-01-04", "2027-01-05", "2027-01-06", "2027-01-07"]


@pytest.mark.parametrize(("roll_count", "expected_xp"), [(0, 10), (7, 24), (12, 30)])
async def test_log_awards_xp_by_roll_count(student, roll_count, expected_xp):
    await save_log(student, roll_count=roll_count)

    assert (await get_progress(student))["xp"] == expected_xp


async def test_rolls_beyond_the_xp_cap_are_stored(student):
    log = await save_log(student, roll_count=12)

    assert len((await student.get_json(f"/training-logs/{log['id']}"))["rolls"]) == 12


async def test_evening_log_counts_on_the_device_date(student, clock):
    clock.move_to("2027-01-12T20:30:00-05:00")
    await save_logs_on(student, "2027-01-08", "2027-01-09", "2027-01-10", "2027-01-11")

    log = await save_log(student, date="2027-01-12")

    assert log["date"] == "2027-01-12"
    assert (await get_progress(student, "2027-01-12"))["streakDays"] == 5


async def test_backdated_log_extends_the_streak(student):
    await save_logs_on(student, *JANUARY_4_TO_7)

    await save_log(student, date="2027-01-08")

    assert (await get_progress(student, "2027-01-09"))["streakDays"] == 5


async def test_deleting_a_log_corrects_streak_and_xp(student):
    logs = await save_logs_on(student, *JANUARY_4_TO_7, "2027-01-08")

    await student.delete(f"/training-logs/{logs[2]['id']}")

    progress = await get_progress(student, "2027-01-08")
    assert (progress["streakDays"], progress["xp"]) == (2, 40)


async def test_streak_continues_across_a_clock_change(student, clock):
    clock.move_to("2027-03-15T20:00:00-04:00")

    await save_logs_on(student, "2027-03-13", "2027-03-14", "2027-03-15")

    assert (await get_progress(student, "2027-03-15"))["streakDays"] == 3


async def test_second_log_on_one_day_adds_xp_but_no_streak(student):
    await save_logs_on(student, "2027-01-13", "2027-01-13")

    progress = await get_progress(student)
    assert (progress["xp"], progress["streakDays"]) == (20, 1)


async def test_repeated_log_upload_awards_xp_once(student):
    log_id = uuid4()

    await asyncio.gather(*(save_log(student, log_id, roll_count=3) for _ in range(2)))

    progress = await get_progress(student)
    assert (progress["xp"], progress["logDates"]) == (16, ["2027-01-13"])


async def test_edit_replaces_the_xp_of_the_log(student):
    log = await save_log(student, roll_count=5)

    await save_log(student, log["id"], roll_count=1)

    assert (await get_progress(student))["xp"] == 12


async def test_edit_replaces_the_rolls_in_order(student):
    log = await save_log(student, roll_count=3)
    rolls = [
        {"partner": "Sam", "result": "flow", "notes": "Easy pace"},
        {"partner": "Priya", "result": "loss", "notes": ""},
    ]

    await save_log(student, log["id"], rolls=rolls)

    assert (await student.get_json(f"/training-logs/{log['id']}"))["rolls"] == rolls


async def test_late_retry_does_not_undo_an_edit(student):
    log = await save_log(student, notes="First", editedAt=FIRST_EDIT_TIME)
    await save_log(student, log["id"], notes="Edited", editedAt=SECOND_EDIT_TIME)

    await save_log(student, log["id"], notes="First", editedAt=FIRST_EDIT_TIME)

    assert (await student.get_json(f"/training-logs/{log['id']}"))["notes"] == "Edited"


async def test_late_retry_does_not_restore_a_deleted_log(student):
    log = await save_log(student)
    await student.delete(f"/training-logs/{log['id']}")

    await put_log(student, log["id"])

    assert await student.get_items("/training-logs") == []


async def test_deletion_that_arrives_before_the_upload_stands(student):
    log_id = uuid4()
    await student.delete(f"/training-logs/{log_id}")

    assert parse_error(await put_log(student, log_id)) == (410, "training_log_deleted")


async def test_repeated_deletion_succeeds(student):
    log = await save_log(student)
    await student.delete(f"/training-logs/{log['id']}")

    assert (await student.delete(f"/training-logs/{log['id']}")).status_code == 204


async def test_today_in_utc_plus_14_is_accepted(student):
    assert (await put_log(student, date="2027-01-14")).status_code == 200


async def test_future_date_is_refused(student):
    assert parse_error(await put_log(student, date="2027-01-15")) == (422, "future_date")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"durationMin": 0}, "durationMin"),
        ({"durationMin": 601}, "durationMin"),
        ({"date": "0001-01-01"}, "date"),
        ({"notes": "x" * 10_001}, "notes"),
        ({"roll_count": 51}, "rolls"),
        ({"rolls": [{"partner": "Sam", "result": "tie"}]}, "rolls.0.result"),
    ],
)
async def test_invalid_log_is_refused_by_field(student, fields, expected_field):
    assert list((await put_log(student, **fields)).json()["fieldErrors"]) == [expected_field]


@pytest.mark.parametrize(
    ("notes", "expected"),
    [
        ("<b>50%</b> 'ok' {{x}}", "<b>50%</b> 'ok' {{x}}"),
        ("Line one\r\n\r\nLine two\x00 ", "Line one\n\nLine two"),
        ("🤼‍♀️", "🤼‍♀️"),
    ],
)
async def test_notes_are_stored_as_text(student, notes, expected):
    log = await save_log(student, notes=notes)

    assert (await student.get_json(f"/training-logs/{log['id']}"))["notes"] == expected


async def test_coach_reads_a_log_written_in_their_gym(coach, student):
    log = await save_log(student)

    assert (await coach.get(f"/training-logs/{log['id']}")).status_code == 200


async def test_coach_cannot_edit_a_students_log(coach, student):
    log = await save_log(student)

    assert parse_error(await put_log(coach, log["id"])) == (404, "not_found")
