from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from underhook.core.errors import ForbiddenError
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.settings import Settings
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.rate_limits import (
    RateLimit,
    enforce_rate_limit,
    record_rate_limit_event,
)
from underhook.features.media.service import build_media_response
from underhook.features.moderation.access import find_assigned_report
from underhook.features.moderation.escalations import escalate_report
from underhook.features.moderation.models import Report, ReportKind
from underhook.features.moderation.schemas import ReportRequest, ReportResolution, ReportResponse
from underhook.features.moderation.subjects import copy_subject, remove_subject
from underhook.features.notifications.contents import ReportReceivedContent
from underhook.features.notifications.service import mark_handled_notifications_read, notify_users

REPORTS_PER_USER = RateLimit("reports_per_user", 20, timedelta(hours=1))

logger = structlog.get_logger()


async def create_report(
    session: AsyncSession, settings: Settings, member: Member, request: ReportRequest
) -> None:
    """Add a report to a coach's queue. Repeating one that is still open changes nothing."""
    snapshot = await copy_subject(session, member, request.kind, request.subject_id)
    if snapshot.author_id == member.id:
        raise ForbiddenError(f"User {member.id} is the author of {request.subject_id}")
    await enforce_rate_limit(session, REPORTS_PER_USER, str(member.id))
    report = await session.scalar(
        insert(Report)
        .values(reporter_id=member.id, **request.model_dump(), **asdict(snapshot))
        .on_conflict_do_nothing()
        .returning(Report)
    )
    if report is None:
        return
    record_rate_limit_event(session, REPORTS_PER_USER, str(member.id))
    if snapshot.coach_id != member.id:
        notify_users(session, [snapshot.coach_id], ReportReceivedContent())
    if report.is_about_coach and settings.operator_email:
        await escalate_report(session, settings, report)
    logger.info(
        "content_reported",
        report_id=str(report.id),
        kind=request.kind.value,
        reason=request.reason.value,
        is_about_coach=report.is_about_coach,
    )


def build_report_response(settings: Settings, report: Report) -> ReportResponse:
    response = ReportResponse.model_validate(report)
    if report.is_about_coach:
        response.reporter = None
    if report.media:
        response.media = build_media_response(settings, report.media)
    return response


async def list_reports(
    session: AsyncSession, settings: Settings, coach: Member, page: PageRequest
) -> Page[ReportResponse]:
    statement = (
        select(Report)
        .where(Report.coach_id == coach.id)
        .options(joinedload(Report.reporter), joinedload(Report.author), joinedload(Report.media))
    )
    reports, next_cursor = await fetch_page(
        session, statement, page, [Report.created_at, Report.id]
    )
    items = [build_report_response(settings, report) for report in reports]
    return Page(items=items, next_cursor=next_cursor)


async def count_open_reports(session: AsyncSession, coach: Member) -> int:
    result = await session.execute(select(func.count()).where(Report.coach_id == coach.id))
    return result.scalar_one()


async def resolve_report(
    session: AsyncSession, coach: Member, report_id: UUID, resolution: ReportResolution
) -> None:
    """Apply `resolution`, and close every report of the same content."""
    report = await find_assigned_report(session, coach, report_id)
    if report is None:
        return
    if resolution == ReportResolution.REMOVE:
        await remove_subject(session, coach, report)
    statement = delete(Report).filter_by(
        coach_id=coach.id, kind=report.kind, subject_id=report.subject_id
    )
    if report.kind == ReportKind.ASSISTANT_ANSWER:
        # An exchange id is unique only per user.
        statement = statement.filter_by(reporter_id=report.reporter_id)
    await session.execute(statement)
    if await count_open_reports(session, coach) == 0:
        await mark_handled_notifications_read(session, coach.id, ReportReceivedContent)
