from sqlalchemy import select

from dev.seed.gyms import SeedGym
from underhook.core.context import AppContext
from underhook.core.enums import System
from underhook.features.assistant.schemas import AssistantRequest, AssistantSession
from underhook.features.assistant.service import answer_question
from underhook.features.feedback.advice import generate_advice
from underhook.features.model_access.service import set_model_consent
from underhook.features.training.models import TrainingLog

SESSION_COUNT = 30
ADVISED_LOG_COUNT = 5


async def seed_assistant(context: AppContext, seed: SeedGym) -> None:
    """Opens its own transactions, because it calls the fake model."""
    student = seed.students[0]
    async with context.database.begin_transaction() as session:
        await set_model_consent(session, student.id, has_consented=True)
        logs = list(
            await session.scalars(
                select(TrainingLog)
                .where(TrainingLog.user_id == student.id)
                .order_by(TrainingLog.date.desc())
                .limit(SESSION_COUNT)
            )
        )
    for log in logs[:ADVISED_LOG_COUNT]:
        await generate_advice(context, log.id)
    request = AssistantRequest(
        question="Why do I keep getting stuck in side control?",
        sessions=[AssistantSession.model_validate(log) for log in logs],
        focus=System.GUARD_RETENTION,
        mentioned_systems=[System.SIDE_CONTROL],
    )
    await answer_question(context, student.id, request)
