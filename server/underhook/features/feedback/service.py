from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.settings import Settings
from underhook.features.feedback.models import Feedback
from underhook.features.feedback.recommendations import Topic, get_topics_by_log
from underhook.features.feedback.schemas import AdviceStatus, FeedbackResponse, Recommendation
from underhook.features.materials.cards import load_material_cards
from underhook.features.materials.schemas import MaterialResponse
from underhook.features.model_access.service import require_model_consent
from underhook.features.training.models import TrainingLog
from underhook.jobs.models import Job, JobKind
from underhook.jobs.queue import enqueue_job


async def get_advice_by_log(
    session: AsyncSession, log_ids: Collection[UUID]
) -> dict[UUID, str | None]:
    """Return the advice on the current version of each log. None means that it failed."""
    rows = await session.execute(
        select(Feedback.log_id, Feedback.text)
        .join(TrainingLog)
        .where(Feedback.log_id.in_(log_ids), Feedback.log_edited_at == TrainingLog.edited_at)
    )
    return {row.log_id: row.text for row in rows}


async def list_generating_log_ids(session: AsyncSession, log_ids: Collection[UUID]) -> list[UUID]:
    statement = select(Job.subject_id).where(
        Job.kind == JobKind.GENERATE_ADVICE, Job.subject_id.in_(log_ids)
    )
    return list(await session.scalars(statement))


def get_advice_status(
    log_id: UUID, advice_by_log: dict[UUID, str | None], generating_ids: list[UUID]
) -> AdviceStatus:
    if advice_by_log.get(log_id):
        return AdviceStatus.READY
    if log_id in generating_ids:
        return AdviceStatus.GENERATING
    return AdviceStatus.FAILED if log_id in advice_by_log else AdviceStatus.NOT_REQUESTED


def build_recommendation(topic: Topic, cards: dict[UUID, MaterialResponse]) -> Recommendation:
    materials = [cards[material.id] for material in topic.materials if material.id in cards]
    return Recommendation(reason=topic.reason, system=topic.system, materials=materials)


async def build_feedback(
    session: AsyncSession, settings: Settings, user_id: UUID, logs: Sequence[TrainingLog]
) -> list[FeedbackResponse]:
    log_ids = [log.id for log in logs]
    # Jobs are read first: one that finishes between these reads has already stored its advice.
    generating_ids = await list_generating_log_ids(session, log_ids)
    advice_by_log = await get_advice_by_log(session, log_ids)
    topics_by_log = await get_topics_by_log(session, user_id, logs)
    all_topics = [topic for topics in topics_by_log.values() for topic in topics]
    material_ids = {material.id for topic in all_topics for material in topic.materials}
    cards = await load_material_cards(session, settings, user_id, material_ids)
    return [
        FeedbackResponse(
            id=log.id,
            date=log.date,
            recommendations=[build_recommendation(topic, cards) for topic in topics_by_log[log.id]],
            advice_status=get_advice_status(log.id, advice_by_log, generating_ids),
            advice=advice_by_log.get(log.id),
        )
        for log in logs
    ]


async def list_feedback(
    session: AsyncSession, settings: Settings, user_id: UUID, page: PageRequest
) -> Page[FeedbackResponse]:
    logs, next_cursor = await fetch_page(
        session,
        select(TrainingLog).where(TrainingLog.user_id == user_id),
        page,
        [TrainingLog.date, TrainingLog.created_at, TrainingLog.id],
        descending=True,
    )
    items = await build_feedback(session, settings, user_id, logs)
    return Page(items=items, next_cursor=next_cursor)


async def request_advice(session: AsyncSession, log: TrainingLog) -> None:
    await require_model_consent(session, log.user_id)
    if not await list_generating_log_ids(session, [log.id]):
        enqueue_job(session, JobKind.GENERATE_ADVICE, log.id)


async def delete_advice(session: AsyncSession, log_id: UUID) -> None:
    await session.execute(delete(Feedback).where(Feedback.log_id == log_id))
