from tests.support.chat import create_conversation, store_message
from tests.support.classroom import grant_access, request_access
from tests.support.coaching import put_reply, save_check_in
from tests.support.reports import create_report, resolve_oldest_report


async def list_unread_kinds(client):
    """Leave out `member_joined`, which every test gym has."""
    notifications = await client.get_items("/notifications")
    kinds = [item["content"]["kind"] for item in notifications if item["readAt"] is None]
    return [kind for kind in kinds if kind != "member_joined"]


async def report_message(context, author, reporter):
    conversation = await create_conversation(author, reporter)
    message_path = await store_message(context, author, conversation, "Just quit")
    await create_report(reporter, "message", message_path.split("/")[-1])


async def test_reply_marks_only_that_members_check_in_as_read(api, coach, student):
    await save_check_in(await api.create_member(coach, "Sam Lee"))

    await put_reply(coach, await save_check_in(student))

    assert await list_unread_kinds(coach) == ["check_in_received"]


async def test_grant_marks_the_access_request_as_read(coach, student):
    await request_access(student, coach)

    await grant_access(coach, student)

    assert await list_unread_kinds(coach) == []


async def test_emptying_the_queue_marks_the_reports_as_read(context, coach, student):
    await report_message(context, coach, student)

    await resolve_oldest_report(coach, "dismiss")

    assert await list_unread_kinds(coach) == []


async def test_reports_stay_unread_while_one_is_open(context, coach, student):
    await report_message(context, coach, student)
    await report_message(context, coach, student)

    await resolve_oldest_report(coach, "dismiss")

    assert "report_received" in await list_unread_kinds(coach)
