import asyncio
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select

from tests.support.api import parse_error, parse_json
from tests.support.chat import create_conversation, get_unread_count, list_bodies, store_message
from underhook.features.chat.models import Conversation
from underhook.features.chat.participants import remove_user_from_conversations


async def list_ids(client, **params):
    return [item["id"] for item in await client.get_items("/conversations", **params)]


async def remove_from_conversations(context, client):
    gym_id = (await client.get_json("/me"))["gym"]["id"]
    async with context.database.begin_transaction() as session:
        await remove_user_from_conversations(session, UUID(gym_id), UUID(client.id))


async def test_two_people_opening_at_once_share_one_direct_conversation(coach, student):
    first, second = await asyncio.gather(
        create_conversation(coach, student), create_conversation(student, coach)
    )

    assert first["id"] == second["id"]


async def test_direct_conversation_names_the_other_person(teammate, direct):
    assert (await teammate.get_json(direct["path"]))["peer"]["displayName"] == "Alex Martin"


async def test_conversation_with_only_the_caller_is_refused(student):
    response = await student.post("/conversations", json={"memberIds": [student.id]})

    assert parse_error(response) == (422, "invalid_request")


async def test_repeated_request_creates_one_group(coach, student):
    fields = {"name": "Team", "requestId": str(uuid4())}

    await asyncio.gather(*(create_conversation(coach, student, **fields) for _ in range(2)))

    assert len(await list_ids(student)) == 1


async def test_request_id_of_another_group_grants_no_access(api, coach, group):
    outsider = await api.create_member(coach, "Sam Lee")
    body = {"memberIds": [coach.id], "name": "Team", "requestId": group["id"]}

    assert parse_error(await outsider.post("/conversations", json=body)) == (404, "not_found")


async def test_member_of_another_gym_cannot_be_added(api, coach, group):
    body = {"memberIds": [(await api.create_coach("Diego Silva")).id]}

    response = await coach.post(f"{group['path']}/participants", json=body)

    assert parse_error(response) == (404, "not_found")


async def test_direct_conversation_takes_no_third_participant(coach, student, direct):
    response = await student.post(f"{direct['path']}/participants", json={"memberIds": [coach.id]})

    assert parse_error(response) == (422, "invalid_request")


async def test_full_group_takes_no_participant(api, coach, group, monkeypatch):
    monkeypatch.setattr("underhook.features.chat.participants.MAX_PARTICIPANT_COUNT", 3)
    body = {"memberIds": [(await api.create_member(coach, "Sam Lee")).id]}

    response = await coach.post(f"{group['path']}/participants", json=body)

    assert parse_error(response) == (409, "group_full")


@pytest.mark.usefixtures("direct")
async def test_direct_conversation_without_messages_is_not_listed(teammate):
    assert await list_ids(teammate) == []


async def test_list_starts_with_the_latest_activity(context, student, direct, group):
    await store_message(context, student, direct)

    assert await list_ids(student) == [direct["id"], group["id"]]


async def test_list_shows_the_last_message_and_the_unread_count(context, coach, student, group):
    await store_message(context, coach, group, "First")
    await store_message(context, coach, group, "Second")

    [item] = await student.get_items("/conversations")

    assert (item["lastMessage"]["body"], item["unreadCount"]) == ("Second", 2)


@pytest.mark.usefixtures("group")
async def test_search_matches_the_peer_without_accents(context, student, direct):
    await store_message(context, student, direct)

    assert await list_ids(student, search="eleonore") == [direct["id"]]


async def test_search_matches_a_renamed_group(student, group):
    parse_json(await student.patch(group["path"], json={"name": "Équipe"}))

    assert await list_ids(student, search="equipe") == [group["id"]]


@pytest.mark.parametrize(("sequences", "expected"), [([1], 2), ([2, 1], 1), ([99], 1)])
async def test_read_position_only_advances_over_existing_messages(
    context, coach, student, group, sequences, expected
):
    await store_message(context, coach, group)
    await store_message(context, coach, group)

    for sequence in sequences:
        parse_json(await student.post(f"{group['path']}/read", json={"sequence": sequence}))
    await store_message(context, coach, group)

    assert await get_unread_count(student) == expected


async def test_own_message_is_not_unread(context, student, group):
    await store_message(context, student, group)

    assert await get_unread_count(student) == 0


async def test_muting_clears_only_the_callers_badge(context, coach, student, teammate, group):
    await store_message(context, coach, group)

    parse_json(await student.patch(group["path"], json={"isMuted": True}))

    assert (await get_unread_count(student), await get_unread_count(teammate)) == (0, 1)


async def test_added_member_gets_the_history_as_read(api, context, coach, student, group):
    await store_message(context, coach, group, "Earlier")
    newcomer = await api.create_member(coach, "Sam Lee")

    await student.post(f"{group['path']}/participants", json={"memberIds": [newcomer.id]})

    assert (await list_bodies(newcomer, group), await get_unread_count(newcomer)) == (
        ["Earlier"],
        0,
    )


async def test_ordinary_participant_cannot_remove_another(student, teammate, group):
    response = await student.delete(f"{group['path']}/participants/{teammate.id}")

    assert parse_error(response) == (403, "forbidden")


async def test_leaving_ends_access_to_the_history(student, group):
    parse_json(await student.delete(f"{group['path']}/participants/{student.id}"))

    assert parse_error(await student.get(f"{group['path']}/messages")) == (404, "not_found")


async def test_group_is_deleted_with_its_last_participant(context, coach, student):
    group = await create_conversation(coach, student, name="Team")

    await coach.delete(f"{group['path']}/participants/{coach.id}")
    await student.delete(f"{group['path']}/participants/{student.id}")

    async with context.database.begin_transaction() as session:
        assert await session.scalar(select(func.count(Conversation.id))) == 0


@pytest.mark.usefixtures("group")
async def test_removal_from_a_gym_ends_every_participation(context, student, direct):
    await store_message(context, student, direct)

    await remove_from_conversations(context, student)

    assert await list_ids(student) == []


async def test_direct_conversation_is_read_only_after_the_peer_is_removed(
    context, student, teammate, direct
):
    await remove_from_conversations(context, student)

    assert (await teammate.get_json(direct["path"]))["sendRestriction"] == "unavailable"
