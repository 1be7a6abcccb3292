from tests.support.account_data import get_membership_path, join_gym, leave_gym
from tests.support.api import parse_error, parse_json
from tests.support.challenges import create_challenge
from tests.support.children import create_child, create_parent
from tests.support.coaching import put_reply, save_check_in
from tests.support.notifications import list_notification_kinds
from tests.support.training import save_logs_on


async def get_departure(client):
    me = await client.get_json("/me")
    return me["formerGymName"], me["departureReason"]


async def test_logs_and_xp_follow_to_the_next_gym(api, student):
    await save_logs_on(student, "2027-01-12", "2027-01-13")

    await leave_gym(student)
    await join_gym(student, await api.create_coach("Diego Silva"))

    summary = await student.get_json("/me/summary")
    assert (summary["logCount"], summary["xp"]) == (2, 20)


async def test_leaving_is_recorded(student):
    await leave_gym(student)

    assert await get_departure(student) == ("Northside BJJ", "left")


async def test_removal_is_recorded(coach, student):
    parse_json(await coach.delete(f"/members/{student.id}"))

    assert await get_departure(student) == ("Northside BJJ", "removed")


async def test_joining_clears_the_departure(coach, student):
    await leave_gym(student)

    await join_gym(student, coach)

    assert await get_departure(student) == (None, None)


async def test_notifications_of_the_former_gym_are_deleted(coach, student):
    await create_challenge(coach)

    await leave_gym(student)

    assert await list_notification_kinds(student) == []


async def test_late_retry_does_not_leave_the_next_gym(api, student):
    former_path = await get_membership_path(student)
    await leave_gym(student)
    await join_gym(student, await api.create_coach("Diego Silva", name="Harbour Grappling"))

    parse_json(await student.delete(former_path))

    assert (await student.get_json("/me"))["gym"]["name"] == "Harbour Grappling"


async def test_coach_cannot_leave(coach):
    response = await coach.delete(await get_membership_path(coach))

    assert parse_error(response) == (403, "forbidden")


async def test_inbox_omits_check_ins_of_a_former_member(coach, student):
    await save_check_in(student)

    await leave_gym(student)

    assert await coach.get_items("/check-ins/inbox") == []


async def test_coach_cannot_reply_to_a_former_member(coach, student):
    check_in = await save_check_in(student)
    await leave_gym(student)

    response = await put_reply(coach, check_in)

    assert parse_error(response) == (404, "not_found")


async def test_children_are_hidden_from_a_gym_joined_as_a_student(api, coach):
    parent = await create_parent(api, coach)
    await create_child(parent)
    next_coach = await api.create_coach("Diego Silva")

    await leave_gym(parent)
    await join_gym(parent, next_coach)

    assert await next_coach.get_items("/gym/children") == []
