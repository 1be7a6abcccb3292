"""The job that writes advice on one log."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from underhook.core.context import AppContext
from underhook.core.services import PromptMessage
from underhook.features.accounts.models import User
from underhook.features.feedback.models import Feedback
from underhook.features.feedback.recommendations import get_topics_by_log
from underhook.features.feedback.service import get_advice_by_log
from underhook.features.focus.service import find_focus
from underhook.features.materials.prompts import describe_material
from underhook.features.model_access.generation import build_prompt, generate_text
from underhook.features.model_access.service import authorize_model_call, has_model_consent
from underhook.features.training.models import TrainingLog
from underhook.jobs.models import JobKind
from underhook.jobs.queue import JobDefinition

MAX_LOG_NOTES_LENGTH = 2000
MAX_ROLL_NOTES_LENGTH = 200

TASK = """\
In under 90 words, give the student two or three concrete things to work on after "session". \
Name materials by their title, in bold. Write in the language "locale"."""


async def build_advice_prompt(session: AsyncSession, log: TrainingLog) -> list[PromptMessage]:
    topics = (await get_topics_by_log(session, log.user_id, [log]))[log.id]
    focus = await find_focus(session, log.user_id, log.date)
    data = {
        "locale": (await session.get_one(User, log.user_id)).locale,
        "session": {
            "durationMin": log.duration_min,
            "attire": log.attire,
            "wentWell": log.went_well,
            "struggledWith": log.struggled_with,
            "notes": log.notes[:MAX_LOG_NOTES_LENGTH],
            "rolls": [
                {"result": roll.result, "notes": roll.notes[:MAX_ROLL_NOTES_LENGTH]}
                for roll in log.rolls
            ],
        },
        "focus": focus.area if focus else None,
        "materials": [
            describe_material(material) for topic in topics for material in topic.materials
        ],
    }
    return build_prompt(TASK, data, history=[])


async def store_advice(session: AsyncSession, log: TrainingLog, text: str | None) -> None:
    """Store `text`, unless `log` has been edited or deleted since it was loaded."""
    unchanged_log_id = await session.scalar(
        select(TrainingLog.id)
        .where(TrainingLog.id == log.id, TrainingLog.edited_at == log.edited_at)
        .with_for_update()
    )
    if unchanged_log_id:
        await session.merge(Feedback(log_id=log.id, log_edited_at=log.edited_at, text=text))


async def generate_advice(context: AppContext, log_id: UUID) -> None:
    async with context.database.begin_transaction() as session:
        log = await session.get(TrainingLog, log_id, options=[selectinload(TrainingLog.rolls)])
        if log is None or not await has_model_consent(session, log.user_id):
            return
        has_advice = (await get_advice_by_log(session, [log_id])).get(log_id)
        if has_advice or context.services.language_model is None:
            return
        await authorize_model_call(session, log.user_id)
        prompt = await build_advice_prompt(session, log)

    text = await generate_text(context.services.language_model, prompt)
    async with context.database.begin_transaction() as session:
        await store_advice(session, log, text)


async def mark_advice_failed(_context: AppContext, session: AsyncSession, log_id: UUID) -> None:
    log = await session.get(TrainingLog, log_id)
    if log and not await get_advice_by_log(session, [log_id]):
        await store_advice(session, log, text=None)


GENERATE_ADVICE_JOB = JobDefinition(
    kind=JobKind.GENERATE_ADVICE,
    run=generate_advice,
    handle_final_failure=mark_advice_failed,
    concurrency=4,
)
