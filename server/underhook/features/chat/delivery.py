"""Conversion of messages to what each participant may see, for responses and socket events."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from underhook.features.blocks.service import load_blocked_ids
from underhook.features.chat.models import Conversation, Message, Reaction
from underhook.features.chat.participants import list_participant_ids
from underhook.features.chat.schemas import MessageResponse
from underhook.features.realtime.events import ServerEvent, queue_event


def select_messages() -> Select[Message]:
    """Select messages with the relationships that MessageResponse reads."""
    return select(Message).options(
        joinedload(Message.sender, innerjoin=True),
        selectinload(Message.reply_to).joinedload(Message.sender, innerjoin=True),
        selectinload(Message.reactions).joinedload(Reaction.user, innerjoin=True),
    )


def build_filtered_response(message: Message, blocked_ids: Collection[UUID]) -> MessageResponse:
    """Omit the quoted message and the reactions whose authors are in `blocked_ids`."""
    response = MessageResponse.model_validate(message)
    response.reactions = [item for item in response.reactions if item.user.id not in blocked_ids]
    if response.reply_to and response.reply_to.sender.id in blocked_ids:
        response.reply_to = None
    return response


async def build_responses(
    session: AsyncSession, viewer_id: UUID, messages: Iterable[Message]
) -> list[MessageResponse]:
    blocked_ids = (await load_blocked_ids(session, [viewer_id]))[viewer_id]
    return [build_filtered_response(message, blocked_ids) for message in messages]


async def build_response(
    session: AsyncSession, viewer_id: UUID, message: Message
) -> MessageResponse:
    [response] = await build_responses(session, viewer_id, [message])
    return response


async def publish_message(
    session: AsyncSession,
    conversation: Conversation,
    message: Message,
    event: ServerEvent[MessageResponse],
) -> None:
    """Reload `message` with its relationships, and queue `event` for those who can see it."""
    result = await session.scalars(
        select_messages().where(Message.id == message.id).execution_options(populate_existing=True)
    )
    message = result.one()
    participant_ids = await list_participant_ids(session, conversation)
    # Participants with the same blocks share one payload, so most messages need one event.
    recipient_ids_by_blocked_ids = defaultdict(list)
    for user_id, blocked_ids in (await load_blocked_ids(session, participant_ids)).items():
        if message.sender_id not in blocked_ids:
            recipient_ids_by_blocked_ids[blocked_ids].append(user_id)
    for blocked_ids, recipient_ids in recipient_ids_by_blocked_ids.items():
        queue_event(session, recipient_ids, event, build_filtered_response(message, blocked_ids))
