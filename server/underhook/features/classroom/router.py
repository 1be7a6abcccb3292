from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from underhook.core.context import Context, Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import ItemList, SearchQuery
from underhook.features.accounts.access import CurrentMember
from underhook.features.classroom import items, service
from underhook.features.classroom.access import load_accessible_classroom, load_visible_classroom
from underhook.features.classroom.schemas import (
    ClassroomItemResponse,
    ClassroomResponse,
    ClassroomSummary,
    CoachPickerResponse,
    ItemPlacementResponse,
)
from underhook.features.library.models import VideoKind
from underhook.features.library.schemas import VideoSummary
from underhook.features.subscriptions.access_requests import request_access

router = APIRouter(tags=["classroom"])

CoachIdPath = Annotated[UUID, Path(alias="coachId")]


@router.get("/classrooms")
async def list_classrooms(
    context: Context, session: Transaction, member: CurrentMember
) -> CoachPickerResponse:
    return await service.list_classrooms(session, context.settings, member)


@router.get("/classroom-directory")
async def search_classroom_directory(
    context: Context,
    session: Transaction,
    member: CurrentMember,
    page: PageQuery,
    search: SearchQuery = "",
) -> Page[ClassroomSummary]:
    return await service.search_directory(session, context.settings, member.id, search, page)


@router.get("/classrooms/{coachId}")
async def get_classroom(
    context: Context, session: Transaction, member: CurrentMember, coach_id: CoachIdPath
) -> ClassroomResponse:
    return await service.get_classroom(session, context.settings, member, coach_id)


@router.get("/classrooms/{coachId}/items")
async def list_classroom_items(
    context: Context,
    session: Transaction,
    member: CurrentMember,
    coach_id: CoachIdPath,
    page: PageQuery,
    tab_id: Annotated[UUID | None, Query(alias="tabId")] = None,
    kind: VideoKind | None = None,
    search: SearchQuery = "",
) -> Page[ClassroomItemResponse]:
    await load_accessible_classroom(session, member, coach_id)
    item_filter = items.ItemFilter(coach_id, tab_id, kind, search)
    return await items.list_items(session, context.settings, member.id, item_filter, page)


@router.get("/classrooms/{coachId}/previews")
async def list_classroom_previews(
    context: Context, session: Transaction, member: CurrentMember, coach_id: CoachIdPath
) -> ItemList[VideoSummary]:
    await load_visible_classroom(session, member, coach_id)
    return ItemList(items=await items.list_previews(session, context.settings, member.id, coach_id))


@router.put("/classrooms/{coachId}/visit", status_code=204)
async def record_classroom_visit(
    session: Transaction, member: CurrentMember, coach_id: CoachIdPath
) -> None:
    await service.record_visit(session, member, coach_id)


@router.put("/classrooms/{coachId}/access-request", status_code=204)
async def request_classroom_access(
    session: Transaction, member: CurrentMember, coach_id: CoachIdPath
) -> None:
    await load_visible_classroom(session, member, coach_id)
    await request_access(session, member.id, coach_id)


@router.get("/videos/{id}/placement")
async def get_video_placement(
    context: Context, session: Transaction, member: CurrentMember, id: UUID
) -> ItemPlacementResponse:
    return await items.get_item_placement(session, context.settings, member.id, id)
