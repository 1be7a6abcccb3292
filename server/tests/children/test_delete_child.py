import asyncio

from tests.support.account_data import list_tables_containing
from tests.support.api import parse_json
from tests.support.children import create_child, delete_child, put_child_rank
from tests.support.notifications import list_notification_contents
from tests.support.schedule import (
    create_class,
    get_class,
    join_waitlist,
    mark_attendance,
    reserve_spot,
)


async def test_no_row_refers_to_a_deleted_child(context, coach, parent, child):
    class_session = await create_class(coach)
    parse_json(await reserve_spot(parent, class_session, child))
    parse_json(await mark_attendance(coach, class_session, [child["id"]]))
    parse_json(await put_child_rank(coach, child))

    await delete_child(parent, child)

    assert await list_tables_containing(context, child["id"]) == []


async def test_notifications_about_a_sibling_remain(coach, parent, child):
    await put_child_rank(coach, child)
    await put_child_rank(coach, await create_child(parent, "Zoé"))

    await delete_child(parent, child)

    contents = await list_notification_contents(parent)
    assert [content["child"]["name"] for content in contents] == ["Zoé"]


async def test_spot_goes_to_the_first_on_the_waitlist(coach, student, parent, child):
    class_session = await create_class(coach, capacity=1)
    await reserve_spot(parent, class_session, child)
    await join_waitlist(student, class_session)

    await delete_child(parent, child)

    [reservation] = (await get_class(student, class_session))["reservations"]
    assert reservation["status"] == "booked"


async def test_repeated_deletion_succeeds(parent, child):
    responses = await asyncio.gather(delete_child(parent, child), delete_child(parent, child))

    assert [response.status_code for response in responses] == [204, 204]


async def test_booking_concurrent_with_deletion_causes_no_server_error(coach, parent, child):
    class_session = await create_class(coach)

    responses = await asyncio.gather(
        delete_child(parent, child), reserve_spot(parent, class_session, child)
    )

    assert [response.is_server_error for response in responses] == [False, False]
