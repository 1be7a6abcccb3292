"""Copies and removes each kind of content that can be reported."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.assistant.models import AssistantExchange
from underhook.features.assistant.service import delete_exchange
from underhook.features.challenges.access import load_visible_entry
from underhook.features.challenges.entries import delete_entry
from underhook.features.chat.access import build_visible_message_filter, select_conversations
from underhook.features.chat.messages import erase_message_by_id
from underhook.features.chat.models import Conversation, Message
from underhook.features.discussions.access import load_visible_post
from underhook.features.discussions.service import delete_post
from underhook.features.feedback.access import load_own_log
from underhook.features.feedback.service import delete_advice, get_advice_by_log
from underhook.features.moderation.models import Report, ReportKind


@dataclass(frozen=True)
class Snapshot:
    """A copy of the content, and the coach who moderates it."""

    coach_id: UUID
    text: str
    author_id: UUID | None = None
    media_id: UUID | None = None


async def copy_post(
    session: AsyncSession, member: Member, kind: ReportKind, post_id: UUID
) -> Snapshot:
    post = await load_visible_post(session, member, post_id)
    if kind != (ReportKind.REPLY if post.parent_post_id else ReportKind.POST):
        raise NotFoundError(f"Post of kind {kind} with id", post_id)
    return Snapshot(post.coach_id, post.body, post.author_id, post.media_id)


async def copy_message(session: AsyncSession, member: Member, message_id: UUID) -> Snapshot:
    conversation_ids = select_conversations(member).with_only_columns(Conversation.id)
    message = await session.scalar(
        select(Message).where(
            Message.id == message_id,
            Message.conversation_id.in_(conversation_ids),
            build_visible_message_filter(member.id),
        )
    )
    if message is None or message.body is None:
        raise NotFoundError("Message", message_id)
    return Snapshot(member.coach_id, message.body, message.sender_id)


async def copy_entry(session: AsyncSession, member: Member, entry_id: UUID) -> Snapshot:
    entry = await load_visible_entry(session, member, entry_id)
    return Snapshot(member.coach_id, entry.caption, entry.user_id, entry.media_id)


async def copy_answer(session: AsyncSession, member: Member, exchange_id: UUID) -> Snapshot:
    exchange = await session.get(AssistantExchange, (member.id, exchange_id))
    if exchange is None:
        raise NotFoundError("Assistant exchange", exchange_id)
    return Snapshot(member.coach_id, exchange.answer)


async def copy_advice(session: AsyncSession, member: Member, log_id: UUID) -> Snapshot:
    await load_own_log(session, member.id, log_id)
    advice = (await get_advice_by_log(session, [log_id])).get(log_id)
    if advice is None:
        raise NotFoundError("Advice on training log", log_id)
    return Snapshot(member.coach_id, advice)


async def copy_subject(
    session: AsyncSession, member: Member, kind: ReportKind, subject_id: UUID
) -> Snapshot:
    """Copy content that `member` can see. Other content raises 403 or 404."""
    match kind:
        case ReportKind.POST | ReportKind.REPLY:
            return await copy_post(session, member, kind, subject_id)
        case ReportKind.MESSAGE:
            return await copy_message(session, member, subject_id)
        case ReportKind.CHALLENGE_ENTRY:
            return await copy_entry(session, member, subject_id)
        case ReportKind.ASSISTANT_ANSWER:
            return await copy_answer(session, member, subject_id)
        case ReportKind.ADVICE:
            return await copy_advice(session, member, subject_id)


async def remove_subject(session: AsyncSession, coach: Member, report: Report) -> None:
    """Remove the reported content, if it still exists."""
    match report.kind:
        case ReportKind.POST | ReportKind.REPLY:
            await delete_post(session, coach, report.subject_id)
        case ReportKind.MESSAGE:
            await erase_message_by_id(session, report.subject_id)
        case ReportKind.CHALLENGE_ENTRY:
            await delete_entry(session, coach, report.subject_id)
        case ReportKind.ASSISTANT_ANSWER:
            await delete_exchange(session, report.reporter_id, report.subject_id)
        case ReportKind.ADVICE:
            await delete_advice(session, report.subject_id)
