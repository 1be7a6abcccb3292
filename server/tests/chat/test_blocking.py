import pytest

from tests.support.api import parse_error, parse_json
from tests.support.chat import (
    build_message,
    create_conversation,
    get_unread_count,
    list_bodies,
    store_message,
)


@pytest.fixture(autouse=True)
async def block_teammate(student, teammate, group, direct):
    """The student blocks the teammate after `group` and `direct` are created."""
    parse_json(await student.put(f"/blocked-members/{teammate.id}"))


async def test_repeated_block_is_listed_once(student, teammate):
    parse_json(await student.put(f"/blocked-members/{teammate.id}"))

    assert [item["id"] for item in await student.get_items("/blocked-members")] == [teammate.id]


async def test_blocking_oneself_is_refused(student):
    response = await student.put(f"/blocked-members/{student.id}")

    assert parse_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("is_blocker", [True, False])
async def test_direct_message_is_refused(connect_socket, student, teammate, direct, is_blocker):
    sender = await connect_socket(student if is_blocker else teammate)

    acknowledgement = await sender.emit_event("message:send", build_message(direct))

    assert acknowledgement["error"]["code"] == "recipient_unavailable"


async def test_only_the_blocker_is_told_of_the_block(student, teammate, direct):
    views = [await client.get_json(direct["path"]) for client in (student, teammate)]

    assert [view["sendRestriction"] for view in views] == ["blocked", "unavailable"]


async def test_group_message_is_hidden_from_the_blocker_only(
    context, coach, student, teammate, group
):
    await store_message(context, teammate, group, "Hello")

    assert (await list_bodies(student, group), await list_bodies(coach, group)) == ([], ["Hello"])


async def test_group_message_is_not_emitted_to_the_blocker(
    connect_socket, context, student, teammate, group
):
    connection = await connect_socket(student)

    await store_message(context, teammate, group)

    assert await connection.list_payloads("message:new") == []


async def test_hidden_message_is_not_unread(context, student, teammate, group):
    await store_message(context, teammate, group)

    assert await get_unread_count(student) == 0


async def test_hidden_message_is_not_the_last_message(context, coach, student, teammate, group):
    await store_message(context, coach, group, "Visible")

    await store_message(context, teammate, group, "Hidden")

    assert (await student.get_json(group["path"]))["lastMessage"]["body"] == "Visible"


async def test_blocked_member_cannot_add_the_blocker_to_a_group(coach, student, teammate):
    new_group = await create_conversation(teammate, student, coach, name="Open mat")

    assert parse_error(await student.get(new_group["path"])) == (404, "not_found")


async def test_unblocking_shows_hidden_messages(context, student, teammate, group):
    await store_message(context, teammate, group, "Hello")

    await student.delete(f"/blocked-members/{teammate.id}")

    assert await list_bodies(student, group) == ["Hello"]


async def test_reply_reaches_the_blocker_without_the_quote(
    connect_socket, context, coach, student, teammate, group
):
    connection = await connect_socket(student)
    hidden_path = await store_message(context, teammate, group)

    await store_message(context, coach, group, reply_to_path=hidden_path)

    [reply] = await connection.list_payloads("message:new")
    assert reply["replyTo"] is None


async def test_reaction_is_hidden_from_the_blocker(context, student, teammate, group):
    path = await store_message(context, student, group)

    parse_json(await teammate.put(f"{path}/reaction", json={"kind": "laugh"}))

    [message] = await student.get_items(f"{group['path']}/messages")
    assert message["reactions"] == []
