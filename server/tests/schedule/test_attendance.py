from tests.support.api import parse_error, parse_json
from tests.support.children import create_child, create_parent
from tests.support.notifications import list_notification_kinds
from tests.support.schedule import (
    CLASS_START,
    create_class,
    create_classes,
    get_class,
    get_roster,
    join_waitlist,
    mark_attendance,
    reserve_spot,
)


def list_marks(entries):
    return [(entry["attendee"]["displayName"], entry["attendanceStatus"]) for entry in entries]


async def remove_only_booking(coach, class_session):
    [entry] = (await get_roster(coach, class_session))["booked"]
    path = f"/classes/{class_session['id']}/reservations/{entry['reservationId']}"
    parse_json(await coach.delete(path))


async def test_roster_lists_the_waitlist_in_order(coach, second_student, parent, full_class):
    await join_waitlist(second_student, full_class)
    await join_waitlist(parent, full_class, await create_child(parent, "Léo"))

    roster = await get_roster(coach, full_class)

    assert list_marks(roster["waitlist"]) == [("Sam Lee", None), ("Léo", None)]


async def test_later_mark_replaces_the_earlier_one(coach, student, full_class):
    await mark_attendance(coach, full_class, [student.id], "present")
    await mark_attendance(coach, full_class, [student.id], "absent")

    roster = await get_roster(coach, full_class)

    assert list_marks(roster["booked"]) == [("Alex Martin", "absent")]


async def test_child_is_marked_apart_from_the_parent(coach, parent, open_class):
    child = await create_child(parent, "Léo")
    await reserve_spot(parent, open_class)
    await reserve_spot(parent, open_class, child)

    await mark_attendance(coach, open_class, [child["id"]])

    roster = await get_roster(coach, open_class)
    assert list_marks(roster["booked"]) == [("Léo", "present"), ("Marie Tremblay", None)]


async def test_walk_in_joins_a_full_class_that_has_begun(coach, second_student, full_class, clock):
    clock.move_to(CLASS_START)

    await mark_attendance(coach, full_class, [second_student.id])

    roster = await get_roster(coach, full_class)
    assert list_marks(roster["walkIns"]) == [("Sam Lee", "present")]
    assert roster["classSession"]["bookedCount"] == 1


async def test_null_status_removes_a_walk_in(coach, student, open_class):
    await mark_attendance(coach, open_class, [student.id])

    await mark_attendance(coach, open_class, [student.id], None)

    assert (await get_roster(coach, open_class))["walkIns"] == []


async def test_member_of_another_gym_cannot_be_a_walk_in(api, coach, open_class):
    outsider = await api.create_coach("Diego Silva")

    response = await mark_attendance(coach, open_class, [outsider.id])

    assert parse_error(response) == (404, "not_found")


async def test_child_of_another_gym_cannot_be_a_walk_in(api, coach, open_class):
    child = await create_child(await create_parent(api, await api.create_coach("Diego Silva")))

    response = await mark_attendance(coach, open_class, [child["id"]])

    assert parse_error(response) == (404, "not_found")


async def test_attendance_is_refused_before_the_day(coach, student):
    thursday_class = await create_class(coach, weekdays=[3])

    response = await mark_attendance(coach, thursday_class, [student.id])

    assert parse_error(response) == (409, "attendance_not_open")


async def test_member_sees_only_their_own_presence(coach, student, second_student, open_class):
    await mark_attendance(coach, open_class, [student.id, second_student.id])

    assert (await get_class(student, open_class))["presentAttendeeIds"] == [student.id]


async def test_removed_booking_goes_to_the_waitlist(coach, second_student, full_class):
    await join_waitlist(second_student, full_class)

    await remove_only_booking(coach, full_class)

    assert list_marks((await get_roster(coach, full_class))["booked"]) == [("Sam Lee", None)]


async def test_removed_absentee_does_not_become_a_walk_in(coach, student, full_class):
    await mark_attendance(coach, full_class, [student.id], "absent")

    await remove_only_booking(coach, full_class)

    assert (await get_roster(coach, full_class))["walkIns"] == []


async def test_removed_member_is_notified(coach, student, full_class):
    await remove_only_booking(coach, full_class)

    assert await list_notification_kinds(student) == ["booking_removed"]


async def test_removal_after_the_start_promotes_nobody(coach, second_student, full_class, clock):
    await join_waitlist(second_student, full_class)
    clock.move_to(CLASS_START)

    await remove_only_booking(coach, full_class)

    assert (await get_roster(coach, full_class))["booked"] == []


async def test_parent_pages_a_childs_attendance_newest_first(coach, parent, clock):
    child = await create_child(parent)
    first, second, *_ = await create_classes(coach)
    clock.move_to(second["startsAt"])
    await mark_attendance(coach, first, [child["id"], parent.id], "present")
    await mark_attendance(coach, second, [child["id"]], "absent")
    path = f"/attendees/{child['id']}/attendance"

    first_page = await parent.get_json(path, limit=1)
    later_items = await parent.get_items(path, cursor=first_page["nextCursor"])

    assert [item["status"] for item in first_page["items"] + later_items] == ["absent", "present"]
