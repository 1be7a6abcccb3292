from contextlib import suppress
from uuid import UUID

from underhook.features.notifications.contents import MemberJoinedContent
from underhook.features.notifications.service import notify_users

EVENT_NAME = "notification:new"


async def test_notification_emits_an_event(api, connect_socket, coach):
    connection = await connect_socket(coach)

    await api.create_member(coach)

    assert await connection.list_payloads(EVENT_NAME) == [{"kind": "member_joined"}]


async def test_no_event_is_emitted_before_the_commit(connect_socket, context, coach):
    connection = await connect_socket(coach)

    async with context.database.begin_transaction() as session:
        notify_users(session, [UUID(coach.id)], MemberJoinedContent())
        await session.flush()

        assert await connection.list_payloads(EVENT_NAME) == []


async def test_rollback_drops_the_event(connect_socket, context, coach):
    connection = await connect_socket(coach)

    with suppress(RuntimeError):
        async with context.database.begin_transaction() as session:
            notify_users(session, [UUID(coach.id)], MemberJoinedContent())
            raise RuntimeError

    assert await connection.list_payloads(EVENT_NAME) == []


async def test_revoked_token_stops_receiving(api, connect_socket, coach):
    revoked = await connect_socket(coach)
    other_device = await connect_socket(await api.sign_in(coach.email))

    await coach.post("/auth/sign-out")
    await api.create_member(coach)

    assert await revoked.list_payloads(EVENT_NAME) == []
    assert await other_device.list_payloads(EVENT_NAME) == [{"kind": "member_joined"}]


async def test_event_for_a_signed_out_user_reaches_nobody(api, connect_socket, coach, student):
    connection = await connect_socket(student)
    await coach.post("/auth/sign-out")

    await api.create_member(coach)

    assert await connection.list_payloads(EVENT_NAME) == []


async def test_revoked_token_cannot_emit(connect_socket, coach):
    connection = await connect_socket(coach)

    await coach.post("/auth/sign-out")

    assert (await connection.emit_event("message:send", {}))["status"] == 401


async def test_revoked_token_cannot_connect(connect_socket, coach):
    await coach.post("/auth/sign-out")

    assert (await connect_socket(coach)).refusal["code"] == "unauthenticated"
