from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.codes import generate_shareable_code
from underhook.core.errors import ApiError, ErrorCode
from underhook.core.locks import acquire_advisory_lock
from underhook.features.accounts.models import Gym, User
from underhook.features.accounts.rate_limits import (
    RateLimit,
    enforce_rate_limit,
    record_rate_limit_event,
)
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.games.access import is_partner
from underhook.features.games.models import Game, PartnerCode, PartnerLink
from underhook.features.games.schemas import PartnerResponse
from underhook.features.notifications.contents import PartnerLinkedContent
from underhook.features.notifications.service import notify_users

FAILURES_PER_COACH = RateLimit("partner_code_failures_per_coach", 10, timedelta(hours=1))
FAILURES_PER_ADDRESS = RateLimit("partner_code_failures_per_address", 100, timedelta(hours=1))
MAX_PARTNER_COUNT = 50


async def lock_partnerships(session: AsyncSession, *coach_ids: UUID) -> None:
    for coach_id in sorted(coach_ids):
        await acquire_advisory_lock(session, f"partners:{coach_id}")


async def get_or_create_code(session: AsyncSession, coach_id: UUID) -> str:
    await lock_partnerships(session, coach_id)
    partner_code = await session.get(PartnerCode, coach_id)
    if partner_code is None:
        partner_code = PartnerCode(coach_id=coach_id, code=generate_shareable_code())
        session.add(partner_code)
    return partner_code.code


async def find_code_owner_id(
    session: AsyncSession, coach_id: UUID, code: str, client_address: str
) -> UUID | None:
    """Return None for an unknown code. Raising would roll back the failure counters."""
    await enforce_rate_limit(session, FAILURES_PER_COACH, str(coach_id))
    await enforce_rate_limit(session, FAILURES_PER_ADDRESS, client_address)
    owner_id = await session.scalar(select(PartnerCode.coach_id).where(PartnerCode.code == code))
    if owner_id is None:
        record_rate_limit_event(session, FAILURES_PER_COACH, str(coach_id))
        record_rate_limit_event(session, FAILURES_PER_ADDRESS, client_address)
    return owner_id


async def require_partner_capacity(session: AsyncSession, coach_id: UUID) -> None:
    result = await session.execute(select(func.count()).where(PartnerLink.coach_id == coach_id))
    if result.scalar_one() >= MAX_PARTNER_COUNT:
        message = f"Coach {coach_id} already has {MAX_PARTNER_COUNT} partners"
        raise ApiError(409, ErrorCode.LIST_FULL, message)


async def link_partner(session: AsyncSession, coach_id: UUID, partner_id: UUID) -> None:
    if partner_id == coach_id:
        raise ApiError(409, ErrorCode.PARTNER_CODE_OWN, "code belongs to the caller")
    await lock_partnerships(session, coach_id, partner_id)
    if await is_partner(session, coach_id, partner_id):
        return
    await require_partner_capacity(session, coach_id)
    await require_partner_capacity(session, partner_id)
    session.add(PartnerLink(coach_id=coach_id, partner_id=partner_id))
    session.add(PartnerLink(coach_id=partner_id, partner_id=coach_id))
    notify_users(session, [partner_id], PartnerLinkedContent(), actor_id=coach_id)


async def unlink_partner(session: AsyncSession, coach_id: UUID, partner_id: UUID) -> None:
    """Remove the link and revoke both codes, so that neither coach can relink alone."""
    coach_ids = [coach_id, partner_id]
    await lock_partnerships(session, *coach_ids)
    if not await is_partner(session, coach_id, partner_id):
        return
    await session.execute(
        delete(PartnerLink).where(
            PartnerLink.coach_id.in_(coach_ids), PartnerLink.partner_id.in_(coach_ids)
        )
    )
    await session.execute(delete(PartnerCode).where(PartnerCode.coach_id.in_(coach_ids)))


async def list_partners(session: AsyncSession, coach_id: UUID) -> list[PartnerResponse]:
    game_count = select(func.count()).where(Game.owner_coach_id == User.id, ~Game.is_archived)
    result = await session.execute(
        select(User, Gym.name, game_count.scalar_subquery())
        .select_from(User)
        .join(PartnerLink, PartnerLink.partner_id == User.id)
        .join(Gym, Gym.owner_coach_id == User.id)
        .where(PartnerLink.coach_id == coach_id)
        .order_by(User.search_text, User.id)
    )
    return [
        PartnerResponse(coach=PersonResponse.model_validate(user), gym_name=name, game_count=count)
        for user, name, count in result
    ]
