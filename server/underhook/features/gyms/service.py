from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.codes import generate_shareable_code
from underhook.core.errors import ApiError, ErrorCode
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.text import build_search_filter
from underhook.features.accounts import service as accounts
from underhook.features.accounts.models import Gym, Role, User
from underhook.features.accounts.rate_limits import (
    RateLimit,
    enforce_rate_limit,
    record_rate_limit_event,
)
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.gyms.schemas import (
    CreateGymRequest,
    JoinGymRequest,
    OnboardingProfile,
    UpdateGymRequest,
)
from underhook.features.notifications.contents import MemberJoinedContent
from underhook.features.notifications.service import notify_users

FAILURES_PER_USER = RateLimit("invite_failures_per_user", 10, timedelta(hours=1))
FAILURES_PER_ADDRESS = RateLimit("invite_failures_per_address", 750, timedelta(hours=1))


def add_member(user: User, gym: Gym, role: Role, profile: OnboardingProfile) -> None:
    accounts.set_display_name(user, profile.display_name)
    if "belt" in profile.model_fields_set:
        accounts.set_rank(user, profile.belt, profile.stripes)
    accounts.set_membership(user, gym.id, role)


def require_no_gym(user: User) -> None:
    if user.gym_id is not None:
        raise ApiError(409, ErrorCode.ALREADY_IN_GYM, f"User already belongs to gym {user.gym_id}")


async def create_gym(session: AsyncSession, user_id: UUID, request: CreateGymRequest) -> Gym:
    """Create a gym with the user as its coach. A repeated request returns the same gym."""
    user = await accounts.lock_user(session, user_id)
    owned_gym = await session.scalar(select(Gym).where(Gym.owner_coach_id == user.id))
    if owned_gym and owned_gym.name == request.name:
        return owned_gym
    require_no_gym(user)

    gym = Gym(
        name=request.name,
        time_zone=request.time_zone,
        owner_coach_id=user.id,
        invite_code=generate_shareable_code(),
    )
    session.add(gym)
    await session.flush()
    add_member(user, gym, Role.COACH, request)
    user.locale = request.locale
    return gym


async def find_gym_by_invite_code(
    session: AsyncSession, user_id: UUID, invite_code: str, client_address: str
) -> Gym | None:
    """Return None for an unknown code. Raising would roll back the failure counters."""
    await enforce_rate_limit(session, FAILURES_PER_USER, str(user_id))
    await enforce_rate_limit(session, FAILURES_PER_ADDRESS, client_address)
    gym = await session.scalar(select(Gym).where(Gym.invite_code == invite_code))
    if gym is None:
        record_rate_limit_event(session, FAILURES_PER_USER, str(user_id))
        record_rate_limit_event(session, FAILURES_PER_ADDRESS, client_address)
    return gym


async def join_gym(session: AsyncSession, user_id: UUID, gym: Gym, request: JoinGymRequest) -> None:
    user = await accounts.lock_user(session, user_id)
    if user.gym_id == gym.id:
        return
    require_no_gym(user)
    add_member(user, gym, request.role, request)
    notify_users(session, [gym.owner_coach_id], MemberJoinedContent(), actor_id=user.id)


async def update_gym(session: AsyncSession, gym_id: UUID, changes: UpdateGymRequest) -> Gym:
    gym = await session.get_one(Gym, gym_id)
    gym.name = changes.name or gym.name
    gym.time_zone = changes.time_zone or gym.time_zone
    if changes.show_belt_progress is not None:
        gym.show_belt_progress = changes.show_belt_progress
    return gym


async def replace_invite_code(session: AsyncSession, gym_id: UUID) -> Gym:
    gym = await session.get_one(Gym, gym_id)
    gym.invite_code = generate_shareable_code()
    return gym


async def list_members(
    session: AsyncSession, gym_id: UUID, search: str, page: PageRequest
) -> Page[PersonResponse]:
    statement = select(User).where(
        User.gym_id == gym_id, build_search_filter(User.search_text, search)
    )
    users, next_cursor = await fetch_page(session, statement, page, [User.search_text, User.id])
    items = [PersonResponse.model_validate(user) for user in users]
    return Page(items=items, next_cursor=next_cursor)
