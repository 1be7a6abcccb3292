from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode
from underhook.core.text import normalize_search_text
from underhook.features.accounts.access import load_gym_user
from underhook.features.accounts.authentication import Member
from underhook.features.chat import access, participants
from underhook.features.chat.models import Conversation, Participant
from underhook.features.chat.schemas import (
    ConversationReference,
    CreateConversationRequest,
    JoinConversationResponse,
    UpdateConversationRequest,
)


async def create_conversation(
    session: AsyncSession, member: Member, request: CreateConversationRequest
) -> Conversation:
    other_ids = set(request.member_ids) - {member.id}
    if not other_ids:
        message = "memberIds must include a user other than the caller"
        raise ApiError(422, ErrorCode.INVALID_REQUEST, message, {"memberIds": message})
    if len(other_ids) == 1 and request.name is None:
        return await open_direct_conversation(session, member, other_ids.pop())
    return await create_group(session, member, request)


async def open_direct_conversation(
    session: AsyncSession, member: Member, peer_id: UUID
) -> Conversation:
    """Return the only direct conversation of `member` and `peer_id`, creating it if needed."""
    await load_gym_user(session, member, peer_id)
    user_ids = sorted([member.id, peer_id])
    key = {"gym_id": member.gym_id, "first_user_id": user_ids[0], "second_user_id": user_ids[1]}
    await session.execute(insert(Conversation).values(key).on_conflict_do_nothing())
    result = await session.scalars(
        select(Conversation).filter_by(**key).with_for_update(key_share=True)
    )
    conversation = result.one()
    await participants.insert_participants(session, conversation, user_ids)
    return conversation


async def create_group(
    session: AsyncSession, member: Member, request: CreateConversationRequest
) -> Conversation:
    group_id = request.request_id or uuid4()
    group = await session.scalar(
        insert(Conversation)
        .values(
            id=group_id,
            gym_id=member.gym_id,
            creator_id=member.id,
            name=request.name,
            search_text=normalize_search_text(request.name or ""),
        )
        .on_conflict_do_nothing()
        .returning(Conversation)
    )
    if group is None:
        return await access.load_conversation(session, member, group_id)
    await participants.add_participants(session, member, group, {member.id, *request.member_ids})
    return group


async def update_conversation(
    session: AsyncSession, member: Member, conversation_id: UUID, changes: UpdateConversationRequest
) -> None:
    conversation = await access.lock_conversation(session, member, conversation_id)
    affected_ids = [member.id]
    if changes.is_muted is not None:
        participant = await session.get_one(Participant, (conversation.id, member.id))
        participant.is_muted = changes.is_muted
    if changes.name is not None:
        access.require_group(conversation)
        conversation.name = changes.name
        conversation.search_text = normalize_search_text(changes.name)
        affected_ids = await participants.list_participant_ids(session, conversation)
    participants.queue_conversation_update(session, affected_ids, conversation.id)


async def advance_read_position(
    session: AsyncSession, conversation: Conversation, user_id: UUID, sequence: int
) -> None:
    """The position never moves back, nor past the conversation's last message."""
    bounded_sequence = min(sequence, conversation.last_sequence)
    await session.execute(
        update(Participant)
        .where(Participant.conversation_id == conversation.id, Participant.user_id == user_id)
        .values(last_read_sequence=func.greatest(Participant.last_read_sequence, bounded_sequence))
    )


async def mark_conversation_read(
    session: AsyncSession, member: Member, conversation_id: UUID, sequence: int
) -> None:
    conversation = await access.load_conversation(session, member, conversation_id)
    await advance_read_position(session, conversation, member.id, sequence)
    participants.queue_conversation_update(session, [member.id], conversation.id)


async def join_conversation(
    session: AsyncSession, member: Member, request: ConversationReference
) -> JoinConversationResponse:
    """Check participation, and tell the client whether its history is complete."""
    conversation = await access.load_conversation(session, member, request.conversation_id)
    return JoinConversationResponse(last_sequence=conversation.last_sequence)
