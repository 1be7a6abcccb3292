from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from underhook.core.context import Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import ItemList, SearchQuery
from underhook.features.accounts.access import CurrentMember
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.chat import access, conversations, inbox, messages, participants
from underhook.features.chat.schemas import (
    AddParticipantsRequest,
    ConversationReference,
    ConversationResponse,
    CreateConversationRequest,
    JoinConversationResponse,
    MarkConversationReadRequest,
    MessageResponse,
    SendMessageRequest,
    SetReactionRequest,
    UnreadMessageCountResponse,
    UpdateConversationRequest,
)
from underhook.features.realtime.events import ClientEvent

router = APIRouter(prefix="/conversations", tags=["conversations"])
messages_router = APIRouter(prefix="/conversations/{id}/messages", tags=["messages"])

CONVERSATION_JOIN = ClientEvent(
    "conversation:join",
    ConversationReference,
    JoinConversationResponse,
    conversations.join_conversation,
)
MESSAGE_SEND = ClientEvent(
    "message:send", SendMessageRequest, MessageResponse, messages.send_message
)

MessageIdPath = Annotated[UUID, Path(alias="messageId")]
UserIdPath = Annotated[UUID, Path(alias="userId")]


@router.get("")
async def list_conversations(
    session: Transaction, member: CurrentMember, page: PageQuery, search: SearchQuery = ""
) -> Page[ConversationResponse]:
    return await inbox.list_conversations(session, member, search, page)


@router.post("", status_code=201)
async def create_conversation(
    session: Transaction, member: CurrentMember, body: CreateConversationRequest
) -> ConversationResponse:
    conversation = await conversations.create_conversation(session, member, body)
    return await inbox.get_conversation(session, member, conversation.id)


@router.get("/unread-count")
async def count_unread_messages(
    session: Transaction, member: CurrentMember
) -> UnreadMessageCountResponse:
    unread_count = await inbox.count_unread_messages(session, member)
    return UnreadMessageCountResponse(unread_count=unread_count)


@router.get("/{id}")
async def get_conversation(
    session: Transaction, member: CurrentMember, id: UUID
) -> ConversationResponse:
    return await inbox.get_conversation(session, member, id)


@router.patch("/{id}", status_code=204)
async def update_conversation(
    session: Transaction, member: CurrentMember, id: UUID, body: UpdateConversationRequest
) -> None:
    await conversations.update_conversation(session, member, id, body)


@router.post("/{id}/read", status_code=204)
async def mark_conversation_read(
    session: Transaction, member: CurrentMember, id: UUID, body: MarkConversationReadRequest
) -> None:
    await conversations.mark_conversation_read(session, member, id, body.sequence)


@router.get("/{id}/participants")
async def list_participants(
    session: Transaction, member: CurrentMember, id: UUID
) -> ItemList[PersonResponse]:
    conversation = await access.load_conversation(session, member, id)
    users = await participants.list_participants(session, conversation)
    return ItemList(items=[PersonResponse.model_validate(user) for user in users])


@router.post("/{id}/participants", status_code=204)
async def add_participants(
    session: Transaction, member: CurrentMember, id: UUID, body: AddParticipantsRequest
) -> None:
    group = await access.lock_conversation(session, member, id)
    await participants.add_participants(session, member, group, body.member_ids)


@router.delete("/{id}/participants/{userId}", status_code=204)
async def remove_participant(
    session: Transaction, member: CurrentMember, id: UUID, user_id: UserIdPath
) -> None:
    group = await access.lock_conversation(session, member, id)
    await participants.remove_participant(session, member, group, user_id)


@messages_router.get("")
async def list_messages(
    session: Transaction, member: CurrentMember, id: UUID, page: PageQuery
) -> Page[MessageResponse]:
    """List messages from newest to oldest."""
    return await messages.list_messages(session, member, id, page)


@messages_router.delete("/{messageId}")
async def delete_message(
    session: Transaction, member: CurrentMember, id: UUID, message_id: MessageIdPath
) -> MessageResponse:
    return await messages.delete_message(session, member, id, message_id)


@messages_router.put("/{messageId}/reaction")
async def set_message_reaction(
    session: Transaction,
    member: CurrentMember,
    id: UUID,
    message_id: MessageIdPath,
    body: SetReactionRequest,
) -> MessageResponse:
    return await messages.set_reaction(session, member, id, message_id, body.kind)
