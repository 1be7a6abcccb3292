from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode, ForbiddenError
from underhook.features.accounts.access import load_gym_users
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.blocks.access import build_not_blocked_filter
from underhook.features.chat import access
from underhook.features.chat.events import CONVERSATION_UPDATED
from underhook.features.chat.models import Conversation, Participant
from underhook.features.chat.schemas import MAX_PARTICIPANT_COUNT, ConversationReference
from underhook.features.realtime.events import queue_event


def select_participants(conversation: Conversation) -> Select[User]:
    return (
        select(User)
        .join(Participant, Participant.user_id == User.id)
        .where(Participant.conversation_id == conversation.id, User.gym_id == conversation.gym_id)
    )


async def list_participants(session: AsyncSession, conversation: Conversation) -> list[User]:
    statement = select_participants(conversation).order_by(User.search_text, User.id)
    return list(await session.scalars(statement))


async def list_participant_ids(
    session: AsyncSession, conversation: Conversation, *filters: ColumnElement[bool]
) -> list[UUID]:
    statement = select_participants(conversation).with_only_columns(User.id).where(*filters)
    return list(await session.scalars(statement))


def queue_conversation_update(
    session: AsyncSession, user_ids: Iterable[UUID], conversation_id: UUID
) -> None:
    payload = ConversationReference(conversation_id=conversation_id)
    queue_event(session, user_ids, CONVERSATION_UPDATED, payload)


async def insert_participants(
    session: AsyncSession, conversation: Conversation, user_ids: Iterable[UUID]
) -> None:
    """Add the users that are missing. Earlier messages do not count as unread for them."""
    rows = [
        {
            "conversation_id": conversation.id,
            "user_id": user_id,
            "last_read_sequence": conversation.last_sequence,
        }
        for user_id in user_ids
    ]
    if rows:
        await session.execute(insert(Participant).on_conflict_do_nothing(), rows)


async def add_participants(
    session: AsyncSession, member: Member, group: Conversation, user_ids: Collection[UUID]
) -> None:
    """Add `user_ids` to the locked `group`, except the users who have blocked `member`."""
    access.require_group(group)
    await load_gym_users(session, member, user_ids)
    allowed_ids = await session.scalars(
        select(User.id).where(
            User.id.in_(user_ids), build_not_blocked_filter(viewer_id=User.id, author_id=member.id)
        )
    )
    await insert_participants(session, group, allowed_ids)
    participant_ids = await list_participant_ids(session, group)
    if len(participant_ids) > MAX_PARTICIPANT_COUNT:
        message = f"Conversation {group.id} would exceed {MAX_PARTICIPANT_COUNT} participants"
        raise ApiError(409, ErrorCode.GROUP_FULL, message)
    queue_conversation_update(session, participant_ids, group.id)


async def remove_participant(
    session: AsyncSession, member: Member, group: Conversation, user_id: UUID
) -> None:
    """Remove `user_id` from the locked `group`. Passing the id of `member` leaves the group."""
    access.require_group(group)
    if user_id != member.id and not access.can_remove_participants(member, group):
        raise ForbiddenError(f"User {member.id} is neither the coach nor the creator of {group.id}")
    await delete_participations(session, user_id, [group.id])


async def remove_user_from_conversations(
    session: AsyncSession, gym_id: UUID, user_id: UUID
) -> None:
    """End every participation of `user_id` in `gym_id`. The user's messages stay."""
    conversation_ids = await session.scalars(
        select(Conversation.id)
        .join(Participant)
        .where(Conversation.gym_id == gym_id, Participant.user_id == user_id)
        .order_by(Conversation.id)
        .with_for_update(key_share=True, of=Conversation)
    )
    await delete_participations(session, user_id, list(conversation_ids))


async def delete_participations(
    session: AsyncSession, user_id: UUID, conversation_ids: Collection[UUID]
) -> None:
    """Remove `user_id` from locked conversations, and delete those that become empty."""
    is_affected = Participant.conversation_id.in_(conversation_ids)
    rows = await session.execute(
        select(Participant.conversation_id, func.array_agg(Participant.user_id))
        .where(is_affected)
        .group_by(Participant.conversation_id)
    )
    for conversation_id, participant_ids in rows:
        queue_conversation_update(session, participant_ids, conversation_id)
    await session.execute(delete(Participant).where(is_affected, Participant.user_id == user_id))
    await session.execute(
        delete(Conversation).where(
            Conversation.id.in_(conversation_ids),
            ~exists().where(Participant.conversation_id == Conversation.id),
        )
    )
