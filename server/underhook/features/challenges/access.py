from datetime import date
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from underhook.core.clock import get_local_date, get_week_start
from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.blocks.access import build_not_blocked_filter
from underhook.features.challenges.models import Challenge, ChallengeEntry


def get_current_week_start(member: Member) -> date:
    return get_week_start(get_local_date(member.time_zone))


def select_visible_challenges(member: Member) -> Select[Challenge]:
    """Select the gym's challenges. Only the coach sees those of future weeks."""
    statement = select(Challenge).where(Challenge.gym_id == member.gym_id)
    if member.is_coach:
        return statement
    return statement.where(Challenge.week_start <= get_current_week_start(member))


async def load_visible_challenge(
    session: AsyncSession, member: Member, challenge_id: UUID, *, block_deletion: bool = False
) -> Challenge:
    statement = select_visible_challenges(member).where(Challenge.id == challenge_id)
    if block_deletion:
        statement = statement.with_for_update(read=True, key_share=True)
    challenge = await session.scalar(statement)
    if challenge is None:
        raise NotFoundError("Challenge", challenge_id)
    return challenge


async def find_own_challenge(
    session: AsyncSession, coach: Member, challenge_id: UUID
) -> Challenge | None:
    """Return None if `challenge_id` is unused. Raise 404 if it belongs to another gym."""
    challenge = await session.get(Challenge, challenge_id)
    if challenge and challenge.gym_id != coach.gym_id:
        raise NotFoundError("Challenge", challenge_id)
    return challenge


def select_visible_entries(member: Member) -> Select[ChallengeEntry]:
    """Select the gym's entries, except those of former members and of blocked members."""
    return (
        select(ChallengeEntry)
        .join(Challenge)
        .join(ChallengeEntry.author)
        .where(
            Challenge.gym_id == member.gym_id,
            User.gym_id == member.gym_id,
            build_not_blocked_filter(viewer_id=member.id, author_id=ChallengeEntry.user_id),
        )
        .options(contains_eager(ChallengeEntry.author), joinedload(ChallengeEntry.media))
    )


async def load_visible_entry(
    session: AsyncSession, member: Member, entry_id: UUID
) -> ChallengeEntry:
    entry = await session.scalar(
        select_visible_entries(member).where(ChallengeEntry.id == entry_id)
    )
    if entry is None:
        raise NotFoundError("Challenge entry", entry_id)
    return entry
