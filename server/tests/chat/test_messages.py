import asyncio
from dataclasses import replace

import pytest

from tests.support.api import parse_error, parse_json
from tests.support.chat import build_message, get_unread_count, list_bodies, store_message
from underhook.core.errors import NotFoundError
from underhook.features.chat import messages


async def list_received_bodies(connection, event_name="message:new"):
    return [message["body"] for message in await connection.list_payloads(event_name)]


async def test_participant_receives_a_message(connect_socket, coach, student, group):
    sender, recipient = await connect_socket(coach), await connect_socket(student)

    await sender.emit_event("message:send", build_message(group, " Who needs a ride?\n"))

    assert await list_received_bodies(recipient) == ["Who needs a ride?"]


async def test_non_participant_receives_nothing(connect_socket, context, coach, student, direct):
    outsider = await connect_socket(coach)
    await outsider.emit_event("conversation:join", {"conversationId": direct["id"]})

    await store_message(context, student, direct)

    assert await list_received_bodies(outsider) == []


async def test_removed_participant_stops_receiving(connect_socket, context, coach, student, group):
    connection = await connect_socket(student)
    await store_message(context, coach, group, "Before")

    parse_json(await coach.delete(f"{group['path']}/participants/{student.id}"))
    await store_message(context, coach, group, "After")

    assert await list_received_bodies(connection) == ["Before"]


async def test_removed_participant_receives_an_update(connect_socket, coach, student, group):
    connection = await connect_socket(student)

    await coach.delete(f"{group['path']}/participants/{student.id}")

    updates = await connection.list_payloads("conversation:updated")
    assert updates == [{"conversationId": group["id"]}]


async def test_message_sent_twice_at_once_is_delivered_once(connect_socket, coach, student, group):
    senders = [await connect_socket(coach), await connect_socket(coach)]
    recipient = await connect_socket(student)
    message = build_message(group, "Once")

    acknowledgements = await asyncio.gather(
        *(sender.emit_event("message:send", message) for sender in senders)
    )

    assert [item["result"]["sequence"] for item in acknowledgements] == [1, 1]
    assert await list_received_bodies(recipient) == ["Once"]


async def test_id_from_another_conversation_is_refused(
    connect_socket, coach, student, group, direct
):
    private_message = build_message(direct, "Private")
    await (await connect_socket(student)).emit_event("message:send", private_message)
    connection = await connect_socket(coach)

    acknowledgement = await connection.emit_event(
        "message:send", build_message(group) | {"id": private_message["id"]}
    )

    assert (acknowledgement["status"], acknowledgement["result"]) == (404, None)


async def test_messages_of_one_connection_keep_their_order(connect_socket, coach, group):
    sender = await connect_socket(coach)

    await asyncio.gather(
        *(sender.emit_event("message:send", build_message(group, body)) for body in "abcd")
    )

    assert await list_bodies(coach, group) == ["d", "c", "b", "a"]


@pytest.mark.parametrize(
    "body", [" \u200b\n", "x" * 4001, None, "\ud83d"], ids=["blank", "long", "null", "surrogate"]
)
async def test_invalid_body_is_refused(connect_socket, coach, group, body):
    sender = await connect_socket(coach)

    acknowledgement = await sender.emit_event("message:send", build_message(group, body))

    assert list(acknowledgement["error"]["fieldErrors"]) == ["body"]


async def test_sending_is_rate_limited(connect_socket, coach, group, monkeypatch):
    limit = replace(messages.MESSAGES_PER_USER, max_count=1)
    monkeypatch.setattr(messages, "MESSAGES_PER_USER", limit)
    sender = await connect_socket(coach)
    await sender.emit_event("message:send", build_message(group))

    acknowledgement = await sender.emit_event("message:send", build_message(group))

    assert acknowledgement["error"]["code"] == "rate_limited"


async def test_join_returns_the_last_sequence(connect_socket, context, coach, student, group):
    await store_message(context, coach, group)
    connection = await connect_socket(student)

    acknowledgement = await connection.emit_event(
        "conversation:join", {"conversationId": group["id"]}
    )

    assert acknowledgement["result"] == {"lastSequence": 1}


async def test_new_message_does_not_shift_the_next_page(context, coach, group):
    path = f"{group['path']}/messages"
    await store_message(context, coach, group, "First")
    await store_message(context, coach, group, "Second")
    first_page = await coach.get_json(path, limit=1)

    await store_message(context, coach, group, "Third")

    [message] = await coach.get_items(path, cursor=first_page["nextCursor"])
    assert message["body"] == "First"


async def test_deletion_reaches_participants(connect_socket, context, coach, student, group):
    path = await store_message(context, coach, group)
    recipient = await connect_socket(student)

    await coach.delete(path)

    assert await list_received_bodies(recipient, "message:updated") == [None]


async def test_late_retry_does_not_restore_a_deleted_message(connect_socket, coach, group):
    sender, message = await connect_socket(coach), build_message(group)
    await sender.emit_event("message:send", message)
    await coach.delete(f"{group['path']}/messages/{message['id']}")

    await sender.emit_event("message:send", message)

    assert await list_bodies(coach, group) == [None]


async def test_deleted_message_is_not_unread(context, coach, student, group):
    await coach.delete(await store_message(context, coach, group))

    assert await get_unread_count(student) == 0


async def test_only_the_sender_deletes_a_message(context, coach, student, group):
    path = await store_message(context, student, group)

    assert parse_error(await coach.delete(path)) == (403, "forbidden")


@pytest.mark.parametrize(
    ("kind", "expected"), [("fire", ["fire"]), ("heart", ["heart"]), (None, [])]
)
async def test_second_reaction_replaces_the_first(context, coach, student, group, kind, expected):
    path = await store_message(context, coach, group)
    await student.put(f"{path}/reaction", json={"kind": "fire"})

    message = parse_json(await student.put(f"{path}/reaction", json={"kind": kind}))

    assert [reaction["kind"] for reaction in message["reactions"]] == expected


async def test_deletion_removes_reactions(context, coach, student, group):
    path = await store_message(context, coach, group)
    await student.put(f"{path}/reaction", json={"kind": "fire"})

    assert parse_json(await coach.delete(path))["reactions"] == []


async def test_reply_quotes_the_original(context, coach, student, group):
    await store_message(
        context, student, group, "Me", await store_message(context, coach, group, "Ride?")
    )

    [reply, _] = await coach.get_items(f"{group['path']}/messages")

    assert reply["replyTo"]["body"] == "Ride?"


async def test_deletion_removes_the_text_from_replies(context, coach, student, group):
    path = await store_message(context, coach, group)
    await store_message(context, student, group, reply_to_path=path)

    await coach.delete(path)

    [reply] = await student.get_items(f"{group['path']}/messages", limit=1)
    assert reply["replyTo"]["body"] is None


async def test_reply_cannot_quote_another_conversation(context, coach, student, group, direct):
    private_path = await store_message(context, student, direct)

    with pytest.raises(NotFoundError):
        await store_message(context, coach, group, reply_to_path=private_path)
