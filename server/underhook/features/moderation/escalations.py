"""Mails the operator each report about content that its moderating coach wrote."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.context import AppContext
from underhook.core.services import Mail
from underhook.core.settings import Settings
from underhook.features.accounts.models import Gym, User
from underhook.features.media.signing import sign_stream_url
from underhook.features.moderation.models import Escalation, Report
from underhook.jobs.models import JobKind
from underhook.jobs.queue import JobDefinition, enqueue_job

RETENTION_PERIOD = timedelta(days=30)
MAIL_SUBJECT = "Underhook: a report about a coach"

logger = structlog.get_logger()


def describe_user(user: User) -> str:
    return f"{user.id}, {user.email}, {user.display_name}"


def quote_text(text: str) -> list[str]:
    """Prefix each line, so that user text cannot imitate a field of the mail."""
    return [f"> {line}" for line in text.splitlines()]


async def build_mail_body(session: AsyncSession, settings: Settings, report: Report) -> str:
    gym = (await session.scalars(select(Gym).filter_by(owner_coach_id=report.coach_id))).one()
    lines = [
        "A member reported content that a coach wrote. The coach can dismiss it in the app.",
        "",
        f"Report: {report.id}",
        f"Reason: {report.reason}",
        f"Gym: {gym.id}, {gym.name}",
        f"Coach: {describe_user(await session.get_one(User, report.coach_id))}",
        f"Reporter: {describe_user(await session.get_one(User, report.reporter_id))}",
        "",
        "Note:",
        *quote_text(report.note),
        "",
        f"Content ({report.kind} {report.subject_id}):",
        *quote_text(report.text),
    ]
    if report.media_id:
        clip_path = sign_stream_url(settings, report.media_id, RETENTION_PERIOD)
        lines += ["", f"Clip (a path on the API, for {RETENTION_PERIOD.days} days):", clip_path]
    return "\n".join(lines)


async def escalate_report(session: AsyncSession, settings: Settings, report: Report) -> None:
    session.add(
        Escalation(
            id=report.id,
            reporter_id=report.reporter_id,
            coach_id=report.coach_id,
            media_id=report.media_id,
            mail_body=await build_mail_body(session, settings, report),
            expires_at=get_utc_now() + RETENTION_PERIOD,
        )
    )
    enqueue_job(session, JobKind.MAIL_ESCALATION, report.id)


async def mail_escalation(context: AppContext, escalation_id: UUID) -> None:
    async with context.database.begin_transaction() as session:
        escalation = await session.get(Escalation, escalation_id)
    recipient = context.settings.operator_email
    if escalation and recipient:
        await context.services.mailer.send_mail(Mail(recipient, MAIL_SUBJECT, escalation.mail_body))


async def log_undelivered_escalation(
    _context: AppContext, _session: AsyncSession, escalation_id: UUID
) -> None:
    logger.error("escalation_undelivered", escalation_id=str(escalation_id))


async def delete_expired_escalations(context: AppContext) -> None:
    async with context.database.begin_transaction() as session:
        await session.execute(delete(Escalation).where(Escalation.expires_at <= get_utc_now()))


# The doubling retry delay spreads the attempts over 17 hours.
MAIL_ESCALATION_JOB = JobDefinition(
    JobKind.MAIL_ESCALATION, mail_escalation, log_undelivered_escalation, max_attempts=12
)
