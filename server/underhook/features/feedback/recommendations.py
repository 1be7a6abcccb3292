from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_week_start
from underhook.core.enums import System
from underhook.features.feedback.schemas import RecommendationReason
from underhook.features.focus.models import FocusAssignment
from underhook.features.materials.search import Material, find_materials_by_system
from underhook.features.training.models import TrainingLog

MAX_STRUGGLE_COUNT = 3
CANDIDATES_PER_TYPE = 3


@dataclass(frozen=True)
class Topic:
    reason: RecommendationReason
    system: System
    materials: list[Material]


def select_reasons(
    log: TrainingLog, focus_system: System | None
) -> dict[System, RecommendationReason]:
    """Select the log's struggles and its week's focus or, with neither, what went well."""
    reasons = dict.fromkeys(log.struggled_with[:MAX_STRUGGLE_COUNT], RecommendationReason.STRUGGLE)
    if focus_system:
        reasons.setdefault(focus_system, RecommendationReason.FOCUS)
    return reasons or dict.fromkeys(log.went_well[:1], RecommendationReason.STRENGTH)


def select_materials(
    log: TrainingLog, system: System, candidates: list[Material]
) -> list[Material]:
    """Select one material of each type. The log id varies the choice between sessions."""
    matches = (material for material in candidates if material.system == system)
    groups = [list(group) for _, group in groupby(matches, key=lambda material: material.type)]
    return [group[log.id.int % len(group)] for group in groups]


async def get_topics_by_log(
    session: AsyncSession, user_id: UUID, logs: Sequence[TrainingLog]
) -> dict[UUID, list[Topic]]:
    focus_rows = await session.execute(
        select(FocusAssignment.week_start, FocusAssignment.system).where(
            FocusAssignment.student_id == user_id,
            FocusAssignment.week_start.in_({get_week_start(log.date) for log in logs}),
        )
    )
    focus_by_week = {row.week_start: row.system for row in focus_rows}
    reasons_by_log = {
        log: select_reasons(log, focus_by_week.get(get_week_start(log.date))) for log in logs
    }
    systems = {system for reasons in reasons_by_log.values() for system in reasons}
    candidates = await find_materials_by_system(session, user_id, systems, CANDIDATES_PER_TYPE)
    return {
        log.id: [
            Topic(reason, system, select_materials(log, system, candidates))
            for system, reason in reasons.items()
        ]
        for log, reasons in reasons_by_log.items()
    }
