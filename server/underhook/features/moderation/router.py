from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Context, Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.features.accounts.access import CurrentCoach, CurrentMember
from underhook.features.media.schemas import StreamResponse
from underhook.features.media.service import build_stream_response
from underhook.features.moderation import service
from underhook.features.moderation.access import load_reported_media
from underhook.features.moderation.schemas import (
    ReportRequest,
    ReportResponse,
    ResolveReportRequest,
)

router = APIRouter(prefix="/reports", tags=["reports"])


@router.post("", status_code=204)
async def create_report(
    context: Context, session: Transaction, member: CurrentMember, body: ReportRequest
) -> None:
    await service.create_report(session, context.settings, member, body)


@router.get("")
async def list_reports(
    context: Context, session: Transaction, coach: CurrentCoach, page: PageQuery
) -> Page[ReportResponse]:
    return await service.list_reports(session, context.settings, coach, page)


@router.get("/{id}/stream")
async def get_report_stream(
    context: Context, session: Transaction, coach: CurrentCoach, id: UUID
) -> StreamResponse:
    return build_stream_response(context.settings, await load_reported_media(session, coach, id))


@router.post("/{id}/resolution", status_code=204)
async def resolve_report(
    session: Transaction, coach: CurrentCoach, id: UUID, body: ResolveReportRequest
) -> None:
    await service.resolve_report(session, coach, id, body.resolution)
