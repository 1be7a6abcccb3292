import pytest

from tests.support.api import parse_json
from tests.support.children import create_child
from tests.support.schedule import (
    CLASS_START,
    cancel_reservation,
    create_class,
    create_classes,
    join_waitlist,
    mark_attendance,
    reserve_spot,
)
from tests.support.training import get_xp


async def list_next_class_dates(parent):
    next_classes = [child["nextClass"] for child in await parent.get_items("/children")]
    return [next_class and next_class["classSession"]["date"] for next_class in next_classes]


async def test_next_class_is_the_earliest_reservation_of_each_child(coach, parent, child):
    sibling = await create_child(parent, "Zoé")
    first_class, second_class, *_ = await create_classes(coach)
    await reserve_spot(parent, second_class, child)
    await reserve_spot(parent, first_class, child)
    await reserve_spot(parent, second_class, sibling)

    assert await list_next_class_dates(parent) == ["2027-01-13", "2027-01-20"]


async def test_class_that_has_begun_is_not_the_next_class(clock, coach, parent, child):
    await reserve_spot(parent, await create_class(coach), child)

    clock.move_to(CLASS_START)

    assert await list_next_class_dates(parent) == [None]


async def test_cancelled_reservation_is_not_the_next_class(coach, parent, child):
    class_session = await create_class(coach)
    await reserve_spot(parent, class_session, child)

    await cancel_reservation(parent, class_session, child)

    assert await list_next_class_dates(parent) == [None]


async def test_next_class_reports_a_waitlist_entry(coach, student, parent, child):
    class_session = await create_class(coach, capacity=1)
    await reserve_spot(student, class_session)
    await join_waitlist(parent, class_session, child)

    [listed_child] = await parent.get_items("/children")

    assert listed_child["nextClass"]["status"] == "waitlisted"


@pytest.mark.parametrize(("status", "expected_count"), [("present", 1), ("absent", 0)])
async def test_attendance_counts_only_present_marks(coach, child, status, expected_count):
    await mark_attendance(coach, await create_class(coach), [child["id"]], status)

    [listed_child] = await coach.get_items("/gym/children")

    assert listed_child["recentAttendanceCount"] == expected_count


@pytest.mark.parametrize(("day", "expected_count"), [("2027-02-11", 1), ("2027-02-12", 0)])
async def test_attendance_counts_for_30_days(clock, coach, parent, child, day, expected_count):
    await mark_attendance(coach, await create_class(coach), [child["id"]])
    clock.move_to(f"{day}T17:00:00+00:00")

    [listed_child] = await parent.get_items("/children")

    assert listed_child["recentAttendanceCount"] == expected_count


async def test_attended_class_earns_the_parent_no_xp(coach, parent, child):
    class_session = await create_class(coach)
    parse_json(await reserve_spot(parent, class_session, child))

    parse_json(await mark_attendance(coach, class_session, [child["id"]]))

    assert await get_xp(parent) == 0
