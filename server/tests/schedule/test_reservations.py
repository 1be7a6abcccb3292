import asyncio
from uuid import UUID

import pytest

from tests.support.api import parse_error, parse_json
from tests.support.children import create_child
from tests.support.notifications import list_notification_contents, list_notification_kinds
from tests.support.schedule import (
    CLASS_START,
    cancel_reservation,
    get_class,
    join_waitlist,
    patch_class,
    reserve_spot,
)
from underhook.features.schedule.reservations import release_future_spots


async def list_statuses(client, class_session):
    reservations = (await get_class(client, class_session))["reservations"]
    return [(item["status"], item["waitlistPosition"]) for item in reservations]


async def release_spots(context, member, child=None):
    async with context.database.begin_transaction() as session:
        await release_future_spots(session, UUID(member.id), child and UUID(child["id"]))


async def test_full_class_refuses_and_creates_nothing(second_student, full_class):
    response = await reserve_spot(second_student, full_class)

    assert (response.status_code, response.json()["message"]) == (409, "Class is full")
    assert await list_statuses(second_student, full_class) == []


async def test_ten_students_booking_one_spot_get_one_booking(api, coach, open_class):
    await patch_class(coach, open_class, capacity=1)
    students = [await api.create_member(coach) for _ in range(10)]

    responses = await asyncio.gather(*(reserve_spot(student, open_class) for student in students))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9
    assert (await get_class(coach, open_class))["bookedCount"] == 1


async def test_repeated_booking_of_the_last_spot_succeeds(student, full_class):
    assert parse_json(await reserve_spot(student, full_class))["bookedCount"] == 1


async def test_cancelled_spot_can_be_booked_again(student, full_class):
    await cancel_reservation(student, full_class)

    await reserve_spot(student, full_class)

    assert await list_statuses(student, full_class) == [("booked", None)]


async def test_repeated_cancellation_succeeds(student, full_class):
    await cancel_reservation(student, full_class)

    assert parse_json(await cancel_reservation(student, full_class))["bookedCount"] == 0


@pytest.mark.parametrize("send_request", [reserve_spot, join_waitlist])
async def test_class_that_has_begun_takes_no_reservation(student, open_class, clock, send_request):
    clock.move_to(CLASS_START)

    assert parse_error(await send_request(student, open_class)) == (409, "class_started")


async def test_booking_cannot_be_cancelled_after_the_start(student, full_class, clock):
    clock.move_to(CLASS_START)

    assert parse_error(await cancel_reservation(student, full_class)) == (409, "class_started")


async def test_joining_the_waitlist_of_an_open_class_books(student, open_class):
    await join_waitlist(student, open_class)

    assert await list_statuses(student, open_class) == [("booked", None)]


async def test_repeated_waitlist_request_keeps_the_position(second_student, parent, full_class):
    await join_waitlist(second_student, full_class)
    await join_waitlist(parent, full_class)

    await join_waitlist(second_student, full_class)

    assert await list_statuses(second_student, full_class) == [("waitlisted", 1)]


async def test_rejoining_the_waitlist_goes_to_its_end(second_student, parent, full_class):
    await join_waitlist(second_student, full_class)
    await join_waitlist(parent, full_class)
    await cancel_reservation(second_student, full_class)

    await join_waitlist(second_student, full_class)

    assert await list_statuses(second_student, full_class) == [("waitlisted", 2)]


async def test_cancellation_books_the_first_in_line(student, second_student, full_class):
    await join_waitlist(second_student, full_class)

    await cancel_reservation(student, full_class)

    assert await list_statuses(second_student, full_class) == [("booked", None)]


async def test_raised_capacity_books_and_notifies_the_first_in_line(
    coach, second_student, parent, full_class
):
    await join_waitlist(second_student, full_class)
    await join_waitlist(parent, full_class)

    await patch_class(coach, full_class, capacity=2)

    assert await list_statuses(second_student, full_class) == [("booked", None)]
    assert await list_notification_kinds(second_student) == ["waitlist_promoted"]
    assert await list_statuses(parent, full_class) == [("waitlisted", 1)]


async def test_joining_the_waitlist_concurrent_with_a_cancellation_ends_booked(
    student, second_student, full_class
):
    await asyncio.gather(
        join_waitlist(second_student, full_class), cancel_reservation(student, full_class)
    )

    assert await list_statuses(second_student, full_class) == [("booked", None)]


async def test_parent_and_each_child_take_one_spot(parent, open_class):
    await reserve_spot(parent, open_class)
    await reserve_spot(parent, open_class, await create_child(parent, "Léo"))
    await reserve_spot(parent, open_class, await create_child(parent, "Zoé"))

    result = await get_class(parent, open_class)

    assert result["bookedCount"] == 3
    assert [item["childName"] for item in result["reservations"]] == [None, "Léo", "Zoé"]


async def test_cancelling_for_a_child_keeps_the_parents_spot(parent, open_class):
    child = await create_child(parent)
    await reserve_spot(parent, open_class)
    await reserve_spot(parent, open_class, child)

    result = parse_json(await cancel_reservation(parent, open_class, child))

    assert [item["childId"] for item in result["reservations"]] == [None]


@pytest.mark.parametrize("send_request", [reserve_spot, join_waitlist, cancel_reservation])
async def test_another_parents_child_is_not_found(student, parent, open_class, send_request):
    child = await create_child(parent)

    assert parse_error(await send_request(student, open_class, child)) == (404, "not_found")


async def test_promotion_of_a_child_names_the_child(student, parent, full_class):
    await join_waitlist(parent, full_class, await create_child(parent, "Léo"))

    await cancel_reservation(student, full_class)

    [content] = await list_notification_contents(parent)
    assert (content["kind"], content["child"]["name"]) == ("waitlist_promoted", "Léo")


async def test_released_spot_goes_to_the_waitlist(context, student, second_student, full_class):
    await join_waitlist(second_student, full_class)

    await release_spots(context, student)

    assert await list_statuses(second_student, full_class) == [("booked", None)]


async def test_releasing_a_parent_includes_their_children(context, parent, open_class):
    await reserve_spot(parent, open_class, await create_child(parent))

    await release_spots(context, parent)

    assert await list_statuses(parent, open_class) == []


async def test_releasing_a_child_keeps_the_parents_spot(context, parent, open_class):
    child = await create_child(parent)
    await reserve_spot(parent, open_class, child)
    await reserve_spot(parent, open_class)

    await release_spots(context, parent, child)

    [reservation] = (await get_class(parent, open_class))["reservations"]
    assert reservation["childId"] is None


async def test_release_keeps_past_bookings(context, student, full_class, clock):
    clock.move_to(CLASS_START)

    await release_spots(context, student)

    assert await list_statuses(student, full_class) == [("booked", None)]
