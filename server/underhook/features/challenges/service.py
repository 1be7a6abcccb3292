from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.settings import Settings
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.accounts.service import lock_user
from underhook.features.challenges.access import (
    find_own_challenge,
    get_current_week_start,
    load_visible_challenge,
    select_visible_challenges,
    select_visible_entries,
)
from underhook.features.challenges.entries import build_entry_response
from underhook.features.challenges.models import Challenge, ChallengeEntry
from underhook.features.challenges.schemas import (
    ChallengeDetailResponse,
    ChallengeFields,
    ChallengeRequest,
    ChallengeResponse,
    ChallengeStatus,
)
from underhook.features.library.access import find_locked_video_ids, load_own_video
from underhook.features.library.summaries import load_video_summaries
from underhook.features.notifications.contents import ChallengePostedContent
from underhook.features.notifications.service import notify_users


def get_status(week_start: date, current_week_start: date) -> ChallengeStatus:
    if week_start == current_week_start:
        return ChallengeStatus.OPEN
    return ChallengeStatus.UPCOMING if week_start > current_week_start else ChallengeStatus.ENDED


async def load_responses(
    session: AsyncSession, settings: Settings, member: Member, challenges: Sequence[Challenge]
) -> list[ChallengeResponse]:
    video_ids = {challenge.video_id for challenge in challenges if challenge.video_id}
    video_by_id = await load_video_summaries(session, settings, member.id, video_ids)
    locked_video_ids = await find_locked_video_ids(session, member.id, video_ids)
    own_entries = await session.scalars(
        select_visible_entries(member).where(
            ChallengeEntry.user_id == member.id,
            ChallengeEntry.challenge_id.in_([challenge.id for challenge in challenges]),
        )
    )
    entry_by_challenge_id = {
        entry.challenge_id: build_entry_response(settings, entry) for entry in own_entries
    }
    return [
        ChallengeResponse(
            **dict(ChallengeFields.model_validate(challenge)),
            status=get_status(challenge.week_start, get_current_week_start(member)),
            video=video_by_id.get(challenge.video_id) if challenge.video_id else None,
            is_video_locked=challenge.video_id in locked_video_ids,
            own_entry=entry_by_challenge_id.get(challenge.id),
        )
        for challenge in challenges
    ]


async def find_week_challenge(
    session: AsyncSession, member: Member, week_start: date
) -> Challenge | None:
    statement = select_visible_challenges(member).where(Challenge.week_start == week_start)
    return (await session.scalars(statement)).one_or_none()


async def find_current_challenge(
    session: AsyncSession, settings: Settings, member: Member
) -> ChallengeResponse | None:
    challenge = await find_week_challenge(session, member, get_current_week_start(member))
    if challenge is None:
        return None
    [response] = await load_responses(session, settings, member, [challenge])
    return response


async def get_challenge(
    session: AsyncSession, settings: Settings, member: Member, challenge_id: UUID
) -> ChallengeDetailResponse:
    challenge = await load_visible_challenge(session, member, challenge_id)
    [response] = await load_responses(session, settings, member, [challenge])
    entries = select_visible_entries(member).where(ChallengeEntry.challenge_id == challenge_id)
    entry_count = await session.scalar(select(func.count()).select_from(entries.subquery()))
    return ChallengeDetailResponse(**dict(response), entry_count=entry_count)


async def list_challenges(
    session: AsyncSession, settings: Settings, member: Member, page: PageRequest
) -> Page[ChallengeResponse]:
    challenges, next_cursor = await fetch_page(
        session, select_visible_challenges(member), page, [Challenge.week_start], descending=True
    )
    items = await load_responses(session, settings, member, challenges)
    return Page(items=items, next_cursor=next_cursor)


async def require_available_week(session: AsyncSession, coach: Member, week_start: date) -> None:
    if week_start < get_current_week_start(coach):
        raise ApiError(409, ErrorCode.CHALLENGE_CLOSED, f"weekStart {week_start} is a past week")
    if await find_week_challenge(session, coach, week_start):
        message = f"weekStart {week_start} already has a challenge"
        raise ApiError(409, ErrorCode.CHALLENGE_WEEK_TAKEN, message)


async def save_challenge(
    session: AsyncSession, coach: Member, challenge_id: UUID, request: ChallengeRequest
) -> Challenge:
    """Create or replace a challenge. Its week is fixed at creation."""
    await lock_user(session, coach.id)
    challenge = await find_own_challenge(session, coach, challenge_id)
    await load_own_video(session, coach.id, request.video_id)
    if challenge is None:
        await require_available_week(session, coach, request.week_start)
        challenge = Challenge(id=challenge_id, gym_id=coach.gym_id, week_start=request.week_start)
        if request.week_start == get_current_week_start(coach):
            member_ids = await session.scalars(select(User.id).where(User.gym_id == coach.gym_id))
            content = ChallengePostedContent(challenge_id=challenge_id, title=request.title)
            notify_users(session, member_ids, content, actor_id=coach.id)
    elif request.week_start != challenge.week_start:
        message = f"weekStart of challenge {challenge_id} must stay {challenge.week_start}"
        raise ApiError(422, ErrorCode.INVALID_REQUEST, message)
    challenge.title = request.title
    challenge.instructions = request.instructions
    challenge.video_id = request.video_id
    challenge.points = request.points
    session.add(challenge)
    return challenge


async def delete_challenge(session: AsyncSession, coach: Member, challenge_id: UUID) -> None:
    """Delete a challenge with its entries. Their authors keep the XP."""
    await lock_user(session, coach.id)
    if challenge := await find_own_challenge(session, coach, challenge_id):
        await session.delete(challenge)
