import asyncio

import pytest

from tests.support.api import parse_error
from tests.support.children import create_child
from tests.support.notifications import list_notification_contents, list_notification_kinds
from tests.support.schedule import (
    CLASS_START,
    create_class,
    create_classes,
    delete_class,
    get_class,
    list_classes,
    patch_class,
    reserve_spot,
    set_pick,
)


async def test_edit_and_delete_each_touch_one_class(coach):
    wednesday, friday, *_ = await create_classes(coach, weekdays=[0, 2, 4])

    await patch_class(coach, wednesday, startTime="19:00")
    await delete_class(coach, friday)

    assert [item["startTime"] for item in await list_classes(coach)] == ["19:00"] + ["18:00"] * 22


async def test_moved_class_shows_once_with_its_pick_and_booking(coach, student, full_class):
    await set_pick(student, full_class)

    await patch_class(coach, full_class, startTime="19:00")

    [moved] = await list_classes(student, "2027-01-13", "2027-01-13")
    assert (moved["seriesStartTime"], moved["isPicked"], moved["bookedCount"]) == ("18:00", True, 1)


async def test_repeated_move_notifies_a_booked_member_once(coach, student, full_class):
    await patch_class(coach, full_class, startTime="19:00")
    await patch_class(coach, full_class, startTime="19:00")

    [content] = await list_notification_contents(student)
    assert content["previousStartTime"] == "18:00"
    assert content["classSession"]["startTime"] == "19:00"


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"name": "No-gi"}, ["class_changed"]),
        ({"type": "open_mat"}, ["class_changed"]),
        ({"durationMin": 90}, ["class_changed"]),
        ({"capacity": 5}, []),
    ],
)
async def test_every_change_but_capacity_notifies(coach, student, full_class, changes, expected):
    await patch_class(coach, full_class, **changes)

    assert await list_notification_kinds(student) == expected


@pytest.mark.parametrize(("capacity", "expected_status"), [(12, 200), (11, 409)])
async def test_capacity_must_hold_twelve_bookings(
    coach, parent, open_class, capacity, expected_status
):
    for _ in range(12):
        await reserve_spot(parent, open_class, await create_child(parent))

    response = await patch_class(coach, open_class, capacity=capacity)

    assert response.status_code == expected_status


async def test_booking_concurrent_with_a_capacity_decrease_never_overbooks(
    coach, student, second_student
):
    class_session = await create_class(coach, capacity=2)
    await reserve_spot(student, class_session)

    await asyncio.gather(
        reserve_spot(second_student, class_session), patch_class(coach, class_session, capacity=1)
    )

    result = await get_class(coach, class_session)
    assert (result["bookedCount"], result["capacity"]) in [(1, 1), (2, 2)]


async def test_deletion_notifies_a_parent_of_two_once(coach, parent, open_class):
    await reserve_spot(parent, open_class, await create_child(parent, "Léo"))
    await reserve_spot(parent, open_class, await create_child(parent, "Zoé"))

    await delete_class(coach, open_class)

    assert await list_notification_kinds(parent) == ["class_cancelled"]


async def test_deleting_a_past_class_notifies_nobody(coach, student, full_class, clock):
    clock.move_to(CLASS_START)

    await delete_class(coach, full_class)

    assert await list_notification_kinds(student) == []


async def test_deleted_class_takes_no_booking(coach, student, open_class):
    await delete_class(coach, open_class)

    assert parse_error(await reserve_spot(student, open_class)) == (404, "not_found")
