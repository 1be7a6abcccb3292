from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_local_date
from underhook.core.errors import ApiError, ErrorCode, ForbiddenError
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.settings import Settings
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.service import lock_user
from underhook.features.challenges.access import (
    get_current_week_start,
    load_visible_challenge,
    select_visible_entries,
)
from underhook.features.challenges.models import ChallengeEntry
from underhook.features.challenges.schemas import ChallengeEntryRequest, ChallengeEntryResponse
from underhook.features.media.models import MediaPurpose
from underhook.features.media.service import attach_media, build_media_response
from underhook.features.notifications.contents import ChallengeEntryRemovedContent
from underhook.features.notifications.service import notify_users
from underhook.features.xp_ledger.models import XpSourceType
from underhook.features.xp_ledger.service import Award, remove_award, set_award


def build_entry_response(settings: Settings, entry: ChallengeEntry) -> ChallengeEntryResponse:
    response = ChallengeEntryResponse.model_validate(entry)
    response.media = build_media_response(settings, entry.media)
    return response


async def list_entries(
    session: AsyncSession, settings: Settings, member: Member, challenge_id: UUID, page: PageRequest
) -> Page[ChallengeEntryResponse]:
    await load_visible_challenge(session, member, challenge_id)
    statement = select_visible_entries(member).where(ChallengeEntry.challenge_id == challenge_id)
    entries, next_cursor = await fetch_page(
        session, statement, page, [ChallengeEntry.created_at, ChallengeEntry.id], descending=True
    )
    items = [build_entry_response(settings, entry) for entry in entries]
    return Page(items=items, next_cursor=next_cursor)


async def save_entry(
    session: AsyncSession, member: Member, challenge_id: UUID, request: ChallengeEntryRequest
) -> ChallengeEntry:
    """Post the member's entry and pay the points, or replace its video and caption."""
    user = await lock_user(session, member.id)
    challenge = await load_visible_challenge(session, member, challenge_id, block_deletion=True)
    if challenge.week_start != get_current_week_start(member):
        message = f"Challenge {challenge_id} takes entries in the week of {challenge.week_start}"
        raise ApiError(409, ErrorCode.CHALLENGE_CLOSED, message)
    media = await attach_media(session, member.id, request.media_id, MediaPurpose.CLIP)
    entry = await session.scalar(
        select(ChallengeEntry).filter_by(challenge_id=challenge_id, user_id=member.id)
    )
    if entry is None:
        award = Award(challenge.points, {}, get_local_date(member.time_zone))
        await set_award(session, user, XpSourceType.CHALLENGE, challenge_id, award)
        entry = ChallengeEntry(challenge_id=challenge_id, earned_xp=challenge.points)
    entry.author = user
    entry.media = media
    entry.caption = request.caption
    session.add(entry)
    await session.flush()
    return entry


async def delete_entry(session: AsyncSession, member: Member, entry_id: UUID) -> None:
    """Delete an entry with its XP, as its author or as the gym's coach."""
    entry = await session.get(ChallengeEntry, entry_id)
    if entry is None:
        return
    challenge = await load_visible_challenge(session, member, entry.challenge_id)
    if entry.user_id != member.id and not member.is_coach:
        raise ForbiddenError(f"Only the author or the coach may delete entry {entry_id}")
    author = await lock_user(session, entry.user_id)
    deleted_id = await session.scalar(
        delete(ChallengeEntry).where(ChallengeEntry.id == entry_id).returning(ChallengeEntry.id)
    )
    if deleted_id:
        await remove_award(session, author, XpSourceType.CHALLENGE, challenge.id)
        content = ChallengeEntryRemovedContent(challenge_id=challenge.id, title=challenge.title)
        notify_users(session, [author.id], content, actor_id=member.id)
