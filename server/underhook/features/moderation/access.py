from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.media.models import Media
from underhook.features.moderation.models import Report


async def find_assigned_report(
    session: AsyncSession, coach: Member, report_id: UUID
) -> Report | None:
    """Return None if `report_id` is not open. Raise 404 if it is in another coach's queue."""
    report = await session.get(Report, report_id)
    if report and report.coach_id != coach.id:
        raise NotFoundError("Report", report_id)
    return report


async def load_reported_media(session: AsyncSession, coach: Member, report_id: UUID) -> Media:
    report = await find_assigned_report(session, coach, report_id)
    if report is None or report.media_id is None:
        raise NotFoundError("Media of report", report_id)
    return await session.get_one(Media, report.media_id)
