from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode, NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.blocks.access import UserIdOperand, build_not_blocked_filter
from underhook.features.chat.models import Conversation, Message, Participant


def select_conversations(member: Member) -> Select[Conversation]:
    """Select the conversations of `member` in their gym, joined to their Participant row."""
    return (
        select(Conversation)
        .join(Participant)
        .where(Participant.user_id == member.id, Conversation.gym_id == member.gym_id)
    )


def build_visible_message_filter(viewer_id: UserIdOperand) -> ColumnElement[bool]:
    return build_not_blocked_filter(viewer_id=viewer_id, author_id=Message.sender_id)


async def load_conversation(
    session: AsyncSession, member: Member, conversation_id: UUID
) -> Conversation:
    conversation = await session.scalar(
        select_conversations(member).where(Conversation.id == conversation_id)
    )
    if conversation is None:
        raise NotFoundError("Conversation", conversation_id)
    return conversation


async def lock_conversation(
    session: AsyncSession, member: Member, conversation_id: UUID
) -> Conversation:
    """Serialize writes. Participation is read after the lock, to see a concurrent removal."""
    await session.execute(
        select(Conversation.id)
        .where(Conversation.id == conversation_id, Conversation.gym_id == member.gym_id)
        .with_for_update(key_share=True)
    )
    return await load_conversation(session, member, conversation_id)


async def load_message(
    session: AsyncSession, member: Member, conversation: Conversation, message_id: UUID
) -> Message:
    """Load a message of `conversation` that `member` can see."""
    message = await session.scalar(
        select(Message).where(
            Message.id == message_id,
            Message.conversation_id == conversation.id,
            build_visible_message_filter(member.id),
        )
    )
    if message is None:
        raise NotFoundError("Message", message_id)
    return message


def can_remove_participants(member: Member, conversation: Conversation) -> bool:
    return conversation.is_group and (member.is_coach or member.id == conversation.creator_id)


def require_group(conversation: Conversation) -> None:
    if not conversation.is_group:
        message = f"Conversation {conversation.id} is not a group"
        raise ApiError(422, ErrorCode.INVALID_REQUEST, message)
