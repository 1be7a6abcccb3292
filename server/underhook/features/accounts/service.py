from datetime import date
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.context import AppContext
from underhook.core.enums import AdultBelt, Locale
from underhook.core.errors import ForbiddenError, NotFoundError
from underhook.core.text import normalize_search_text
from underhook.features.accounts.models import (
    ActiveView,
    AuthSession,
    DepartureReason,
    Gym,
    RateLimitEvent,
    Role,
    SignInCode,
    User,
)
from underhook.features.accounts.schemas import (
    GymResponse,
    MeResponse,
    UpdateMeRequest,
    UserResponse,
)

DEFAULT_VIEW_BY_ROLE = {
    Role.STUDENT: ActiveView.STUDENT,
    Role.COACH: ActiveView.GYM,
    Role.PARENT: ActiveView.FAMILY,
}


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return (await session.scalars(select(User).where(User.email == email))).one_or_none()


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    user = await find_user_by_email(session, email)
    if user is None:
        user = User(email=email)
        session.add(user)
        await session.flush()
    return user


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Serialize writes to one user. FOR NO KEY UPDATE does not block rows that reference it."""
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise NotFoundError("User", user_id)
    return user


def set_display_name(user: User, display_name: str) -> None:
    user.display_name = display_name
    user.search_text = normalize_search_text(display_name)


def set_rank(user: User, belt: AdultBelt | None, stripes: int) -> None:
    user.belt = belt
    user.stripes = stripes if belt else 0


def set_photo(user: User, photo_id: UUID | None) -> None:
    user.photo_id = photo_id


def set_membership(user: User, gym_id: UUID, role: Role) -> None:
    user.gym_id = gym_id
    user.joined_gym_at = get_utc_now()
    user.former_gym_name = None
    user.departure_reason = None
    user.role = role
    user.active_view = DEFAULT_VIEW_BY_ROLE[role]


def clear_membership(user: User, gym: Gym, reason: DepartureReason) -> None:
    user.gym_id = None
    user.joined_gym_at = None
    user.former_gym_name = gym.name
    user.departure_reason = reason


def set_streak(user: User, streak_days: int, last_training_date: date | None) -> None:
    user.streak_days = streak_days
    user.last_training_date = last_training_date


def build_gym_response(gym: Gym, viewer_id: UUID) -> GymResponse:
    response = GymResponse.model_validate(gym)
    if viewer_id != gym.owner_coach_id:
        response.invite_code = None
    return response


async def get_me(session: AsyncSession, user_id: UUID) -> MeResponse:
    result = await session.execute(
        select(User, Gym).outerjoin(Gym, Gym.id == User.gym_id).where(User.id == user_id)
    )
    user, gym = result.one()
    return MeResponse(
        **UserResponse.model_validate(user).model_dump(),
        gym=build_gym_response(gym, user.id) if gym else None,
    )


async def update_me(session: AsyncSession, user_id: UUID, changes: UpdateMeRequest) -> None:
    user = await lock_user(session, user_id)
    if changes.locale == Locale.FR_CA and user.role != Role.COACH:
        raise ForbiddenError(f"locale {changes.locale} is not available to role {user.role}")
    if changes.active_view not in (None, ActiveView.STUDENT, DEFAULT_VIEW_BY_ROLE[user.role]):
        raise ForbiddenError(f"activeView {changes.active_view} is not a view of role {user.role}")

    set_display_name(user, changes.display_name or user.display_name)
    set_rank(
        user,
        changes.belt if "belt" in changes.model_fields_set else user.belt,
        user.stripes if changes.stripes is None else changes.stripes,
    )
    user.locale = changes.locale or user.locale
    user.active_view = changes.active_view or user.active_view
    user.weekly_goal = changes.weekly_goal or user.weekly_goal


async def delete_user(session: AsyncSession, user: User) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user.id))


async def delete_expired_auth_records(context: AppContext) -> None:
    now = get_utc_now()
    async with context.database.begin_transaction() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        await session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
        await session.execute(delete(RateLimitEvent).where(RateLimitEvent.expires_at <= now))
