"""Conversations as one participant sees them, with the last message and the unread count."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, bindparam, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from underhook.core.errors import NotFoundError
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.text import build_search_filter
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.blocks.access import build_not_blocked_filter
from underhook.features.chat import access
from underhook.features.chat.delivery import build_responses, select_messages
from underhook.features.chat.models import Conversation, Message, Participant
from underhook.features.chat.schemas import MAX_UNREAD_COUNT, ConversationResponse, SendRestriction

# These expressions correlate to a Conversation joined to the viewer's Participant row.
PEER_ID = case(
    (Conversation.first_user_id == Participant.user_id, Conversation.second_user_id),
    else_=Conversation.first_user_id,
)
IS_VISIBLE_MESSAGE = and_(
    Message.conversation_id == Participant.conversation_id,
    access.build_visible_message_filter(Participant.user_id),
)
LAST_MESSAGE_ID = (
    select(Message.id)
    .where(IS_VISIBLE_MESSAGE)
    .order_by(Message.sequence.desc())
    .limit(1)
    .correlate(Participant)
    .scalar_subquery()
)
UNREAD_MESSAGES = (
    select(Message.id)
    .where(
        IS_VISIBLE_MESSAGE,
        Message.sequence > Participant.last_read_sequence,
        Message.body.is_not(None),
    )
    # The ordering makes PostgreSQL use the index instead of scanning until the limit is reached.
    .order_by(Message.sequence)
    .limit(MAX_UNREAD_COUNT)
    .correlate(Participant)
    .subquery()
)
UNREAD_COUNT = select(func.count()).select_from(UNREAD_MESSAGES).scalar_subquery()

PeerParticipant = aliased(Participant)
IS_PEER_AVAILABLE = exists().where(
    PeerParticipant.conversation_id == Conversation.id,
    PeerParticipant.user_id == PEER_ID,
    build_not_blocked_filter(viewer_id=PeerParticipant.user_id, author_id=Participant.user_id),
)
IS_PEER_BLOCKED = ~build_not_blocked_filter(viewer_id=Participant.user_id, author_id=PEER_ID)
SEND_RESTRICTION = case(
    (IS_PEER_BLOCKED, SendRestriction.BLOCKED.value),
    (PEER_ID.is_not(None) & ~IS_PEER_AVAILABLE, SendRestriction.UNAVAILABLE.value),
)

DETAILS_STATEMENT = (
    select(Conversation, Participant, User, LAST_MESSAGE_ID.label("last_message_id"))
    .add_columns(UNREAD_COUNT.label("unread_count"), SEND_RESTRICTION.label("send_restriction"))
    .select_from(Conversation)
    .join(Participant)
    .outerjoin(User, User.id == PEER_ID)
    .where(
        Participant.conversation_id.in_(bindparam("conversation_ids")),
        Conversation.gym_id == bindparam("gym_id"),
        Participant.user_id == bindparam("viewer_id"),
    )
    .order_by(Conversation.last_activity_at.desc(), Conversation.id.desc())
)


async def describe_conversations(
    session: AsyncSession, member: Member, conversation_ids: Sequence[UUID]
) -> list[ConversationResponse]:
    """Return those of `conversation_ids` that `member` participates in, most recent first."""
    result = await session.execute(
        DETAILS_STATEMENT,
        {"conversation_ids": conversation_ids, "gym_id": member.gym_id, "viewer_id": member.id},
    )
    rows = result.all()
    last_messages = await session.scalars(
        select_messages().where(Message.id.in_([row.last_message_id for row in rows]))
    )
    message_by_id = {
        message.id: message for message in await build_responses(session, member.id, last_messages)
    }
    return [
        ConversationResponse(
            id=row.Conversation.id,
            name=row.Conversation.name,
            peer=row.User,
            last_message=message_by_id.get(row.last_message_id),
            last_activity_at=row.Conversation.last_activity_at,
            last_read_sequence=row.Participant.last_read_sequence,
            unread_count=row.unread_count,
            is_muted=row.Participant.is_muted,
            can_remove_participants=access.can_remove_participants(member, row.Conversation),
            send_restriction=row.send_restriction,
        )
        for row in rows
    ]


async def get_conversation(
    session: AsyncSession, member: Member, conversation_id: UUID
) -> ConversationResponse:
    conversations = await describe_conversations(session, member, [conversation_id])
    if not conversations:
        raise NotFoundError("Conversation", conversation_id)
    return conversations[0]


async def list_conversations(
    session: AsyncSession, member: Member, search: str, page: PageRequest
) -> Page[ConversationResponse]:
    """List every group, and the direct conversations that have a message."""
    statement = (
        access.select_conversations(member)
        .with_only_columns(Conversation.id)
        .where(Conversation.first_user_id.is_(None) | (Conversation.last_sequence > 0))
    )
    if search:
        title = func.coalesce(User.search_text, Conversation.search_text)
        statement = statement.outerjoin(User, User.id == PEER_ID).where(
            build_search_filter(title, search)
        )
    conversation_ids, next_cursor = await fetch_page(
        session, statement, page, [Conversation.last_activity_at, Conversation.id], descending=True
    )
    items = await describe_conversations(session, member, conversation_ids)
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_messages(session: AsyncSession, member: Member) -> int:
    """Count the unread messages of all conversations that are not muted."""
    unread_counts = await session.scalars(
        access.select_conversations(member)
        .with_only_columns(UNREAD_COUNT, maintain_column_froms=True)
        .where(~Participant.is_muted, Conversation.last_sequence > Participant.last_read_sequence)
        .order_by(Conversation.last_activity_at.desc())
        .limit(MAX_UNREAD_COUNT)
    )
    return min(sum(unread_counts), MAX_UNREAD_COUNT)
