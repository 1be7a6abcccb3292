"""Ledger writes. Callers pass a `user` that they loaded with `lock_user`."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.enums import System
from underhook.features.accounts.models import User
from underhook.features.xp_ledger.gym_xp import preserve_leaderboard_unlock
from underhook.features.xp_ledger.models import SkillLevel, XpEntry, XpSourceType


@dataclass(frozen=True)
class Award:
    xp: int
    skill_points: Mapping[System, int]
    earned_on: date


async def set_award(
    session: AsyncSession, user: User, source_type: XpSourceType, source_id: UUID, award: Award
) -> None:
    """Record `award` as the only payment of this source, replacing an earlier one."""
    await remove_award(session, user, source_type, source_id)
    entry = XpEntry(
        user_id=user.id,
        source_type=source_type,
        source_id=source_id,
        xp=award.xp,
        skill_points=dict(award.skill_points),
        earned_on=award.earned_on,
    )
    session.add(entry)
    await adjust_totals(session, user, entry, sign=1)


async def remove_award(
    session: AsyncSession, user: User, source_type: XpSourceType, source_id: UUID
) -> None:
    entry = await session.get(XpEntry, (user.id, source_type, source_id))
    if entry is None:
        return
    if user.gym_id:
        await preserve_leaderboard_unlock(session, user.gym_id)
    await session.delete(entry)
    await adjust_totals(session, user, entry, sign=-1)


async def adjust_totals(session: AsyncSession, user: User, entry: XpEntry, sign: int) -> None:
    skills = await session.scalars(select(SkillLevel).where(SkillLevel.user_id == user.id))
    skill_by_system: dict[str, SkillLevel] = {skill.system: skill for skill in skills}
    for system, points in entry.skill_points.items():
        skill = skill_by_system.get(system) or SkillLevel(user_id=user.id, system=system, points=0)
        skill.points += sign * points
        session.add(skill)
    user.xp += sign * entry.xp
