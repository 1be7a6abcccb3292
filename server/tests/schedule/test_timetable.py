import pytest

from dev.statement_recorder import record_statements
from tests.support.schedule import (
    create_classes,
    join_waitlist,
    list_classes,
    reserve_spot,
    set_pick,
)


async def test_pick_marks_its_series_and_reserves_nothing(coach, student):
    wednesday, *_ = await create_classes(coach, weekdays=[2, 4])

    await set_pick(student, wednesday)

    classes = await list_classes(student, "2027-01-13", "2027-01-20")
    assert [item["isPicked"] for item in classes] == [True, False, True]
    assert [item["bookedCount"] for item in classes] == [0, 0, 0]


async def test_repeated_pick_is_removed_by_one_request(student, open_class):
    await set_pick(student, open_class)
    await set_pick(student, open_class)

    await set_pick(student, open_class, is_picked=False)

    assert [item["isPicked"] for item in await student.get_items("/class-series")] == [False]


async def test_member_sees_no_pick_or_reservation_of_another(student, second_student, full_class):
    await set_pick(student, full_class)

    first, *_ = await list_classes(second_student)

    assert (first["isPicked"], first["reservations"]) == (False, [])


@pytest.mark.parametrize(
    "path",
    [
        "/classes?startDate=2027-01-11&endDate=2027-01-17",
        "/class-series",
        "/class-rosters?date=2027-01-13",
    ],
)
async def test_lists_hold_nothing_of_another_gym(api, open_class, path):
    other_coach = await api.create_coach("Diego Silva")

    assert (await other_coach.get(path)).json() == {"items": []}


@pytest.mark.parametrize(
    ("end_date", "expected_status"), [("2027-04-04", 200), ("2027-04-05", 422), ("2026-12-31", 422)]
)
async def test_range_ends_within_93_days(student, end_date, expected_status):
    response = await student.get(f"/classes?startDate=2027-01-01&endDate={end_date}")

    assert response.status_code == expected_status


@pytest.mark.parametrize("weekdays", [[0], [0, 1, 2, 3, 4, 5, 6]])
async def test_week_takes_five_statements(context, coach, student, weekdays):
    await create_classes(coach, weekdays=weekdays)
    for class_session in await list_classes(student, "2027-01-18", "2027-01-24"):
        await reserve_spot(student, class_session)

    with record_statements(context) as statements:
        await list_classes(student, "2027-01-18", "2027-01-24")

    assert len(statements) == 5


async def test_booked_classes_omit_past_days(coach, student, clock):
    first, second, *_ = await create_classes(coach)
    await reserve_spot(student, first)
    await reserve_spot(student, second)
    clock.move_to("2027-01-14T00:00:00-05:00")

    assert [item["date"] for item in await student.get_items("/classes/booked")] == ["2027-01-20"]


async def test_booked_classes_omit_a_waitlist_entry(second_student, full_class):
    await join_waitlist(second_student, full_class)

    assert await second_student.get_items("/classes/booked") == []
