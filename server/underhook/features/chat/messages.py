from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.errors import ApiError, ErrorCode, ForbiddenError, NotFoundError
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.accounts.rate_limits import RateLimit, consume_rate_limit
from underhook.features.blocks.access import build_not_blocked_filter
from underhook.features.chat import access
from underhook.features.chat.conversations import advance_read_position
from underhook.features.chat.delivery import (
    build_response,
    build_responses,
    publish_message,
    select_messages,
)
from underhook.features.chat.events import MESSAGE_NEW, MESSAGE_UPDATED
from underhook.features.chat.models import Conversation, Message, Reaction, ReactionKind
from underhook.features.chat.participants import list_participant_ids
from underhook.features.chat.schemas import MessageResponse, SendMessageRequest

MESSAGES_PER_USER = RateLimit("messages_per_user", 60, timedelta(minutes=1))


async def list_messages(
    session: AsyncSession, member: Member, conversation_id: UUID, page: PageRequest
) -> Page[MessageResponse]:
    await access.load_conversation(session, member, conversation_id)
    statement = select_messages().where(
        Message.conversation_id == conversation_id, access.build_visible_message_filter(member.id)
    )
    messages, next_cursor = await fetch_page(
        session, statement, page, [Message.sequence], descending=True
    )
    items = await build_responses(session, member.id, messages)
    return Page(items=items, next_cursor=next_cursor)


async def send_message(
    session: AsyncSession, member: Member, request: SendMessageRequest
) -> MessageResponse:
    """Store and deliver a message. A repeated `id` returns the stored one and emits nothing."""
    conversation = await access.lock_conversation(session, member, request.conversation_id)
    if stored := await session.scalar(select_messages().where(Message.id == request.id)):
        if (stored.sender_id, stored.conversation_id) != (member.id, conversation.id):
            raise NotFoundError("Message", request.id)
        return await build_response(session, member.id, stored)

    if request.reply_to_id:
        await access.load_message(session, member, conversation, request.reply_to_id)
    await require_available_recipient(session, member, conversation)
    await consume_rate_limit(session, MESSAGES_PER_USER, str(member.id))
    conversation.last_sequence += 1
    conversation.last_activity_at = get_utc_now()
    message = Message(
        id=request.id,
        conversation_id=conversation.id,
        sequence=conversation.last_sequence,
        sender_id=member.id,
        body=request.body,
        reply_to_id=request.reply_to_id,
        created_at=conversation.last_activity_at,
    )
    session.add(message)
    await advance_read_position(session, conversation, member.id, message.sequence)
    await publish_message(session, conversation, message, MESSAGE_NEW)
    return await build_response(session, member.id, message)


async def delete_message(
    session: AsyncSession, member: Member, conversation_id: UUID, message_id: UUID
) -> MessageResponse:
    conversation = await access.lock_conversation(session, member, conversation_id)
    message = await access.load_message(session, member, conversation, message_id)
    if message.sender_id != member.id:
        raise ForbiddenError(f"User {member.id} is not the sender of message {message_id}")
    await erase_message(session, conversation, message)
    return await build_response(session, member.id, message)


async def erase_message(
    session: AsyncSession, conversation: Conversation, message: Message
) -> None:
    """Remove the text and the reactions of `message`. The caller authorizes this."""
    message.body = None
    message.revision += 1
    await session.execute(delete(Reaction).where(Reaction.message_id == message.id))
    await publish_message(session, conversation, message, MESSAGE_UPDATED)


async def erase_message_by_id(session: AsyncSession, message_id: UUID) -> None:
    """Erase a message, if it exists, for a moderator who need not be a participant."""
    conversation = await session.scalar(
        select(Conversation)
        .join(Message)
        .where(Message.id == message_id)
        .with_for_update(key_share=True, of=Conversation)
    )
    message = await session.get(Message, message_id)
    if conversation and message:
        await erase_message(session, conversation, message)


async def set_reaction(
    session: AsyncSession,
    member: Member,
    conversation_id: UUID,
    message_id: UUID,
    kind: ReactionKind | None,
) -> MessageResponse:
    """Replace the reaction of `member`, or remove it if `kind` is None."""
    conversation = await access.lock_conversation(session, member, conversation_id)
    message = await access.load_message(session, member, conversation, message_id)
    if message.body is None:
        raise NotFoundError("Message", message_id)
    await session.execute(
        delete(Reaction).where(Reaction.message_id == message.id, Reaction.user_id == member.id)
    )
    if kind:
        await require_available_recipient(session, member, conversation)
        session.add(Reaction(message_id=message.id, user_id=member.id, kind=kind))
    message.revision += 1
    await publish_message(session, conversation, message, MESSAGE_UPDATED)
    return await build_response(session, member.id, message)


async def require_available_recipient(
    session: AsyncSession, member: Member, conversation: Conversation
) -> None:
    """Refuse a direct conversation whose peer has left, or in which either user is blocked."""
    if conversation.is_group:
        return
    peer_ids = await list_participant_ids(
        session,
        conversation,
        User.id != member.id,
        build_not_blocked_filter(viewer_id=User.id, author_id=member.id),
        build_not_blocked_filter(viewer_id=member.id, author_id=User.id),
    )
    if not peer_ids:
        message = f"Conversation {conversation.id} has no recipient for user {member.id}"
        raise ApiError(403, ErrorCode.RECIPIENT_UNAVAILABLE, message)
