from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from underhook.core.context import Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import ItemList, SearchQuery
from underhook.features.accounts.access import CurrentCoach, load_gym_user
from underhook.features.dashboard import roster, service
from underhook.features.dashboard.schemas import (
    DashboardResponse,
    RankRequest,
    RosterSort,
    StudentDetailResponse,
    StudentResponse,
)
from underhook.features.training.history import HistoryFilter, list_logs
from underhook.features.training.schemas import TrainingLogResponse

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(session: Transaction, coach: CurrentCoach) -> DashboardResponse:
    return await service.get_dashboard(session, coach)


@router.get("/students")
async def list_students(
    session: Transaction,
    coach: CurrentCoach,
    page: PageQuery,
    search: SearchQuery = "",
    sort: RosterSort = RosterSort.NAME,
    cohort_id: Annotated[UUID | None, Query(alias="cohortId")] = None,
    inactive_only: Annotated[bool, Query(alias="inactiveOnly")] = False,
) -> Page[StudentResponse]:
    roster_filter = roster.RosterFilter(search, cohort_id, inactive_only)
    condition = roster.build_roster_filter(coach, roster_filter)
    return await roster.list_students(session, coach, condition, sort, page)


@router.get("/student-ids")
async def list_student_ids(session: Transaction, coach: CurrentCoach) -> ItemList[UUID]:
    return ItemList(items=await roster.list_student_ids(session, coach))


@router.get("/students/{id}")
async def get_student(session: Transaction, coach: CurrentCoach, id: UUID) -> StudentDetailResponse:
    return await service.get_student_detail(session, coach, id)


@router.get("/students/{id}/training-logs")
async def list_student_logs(
    session: Transaction, coach: CurrentCoach, id: UUID, page: PageQuery
) -> Page[TrainingLogResponse]:
    student = await load_gym_user(session, coach, id)
    return await list_logs(session, coach, HistoryFilter(student.id), page)


@router.put("/students/{id}/rank", status_code=204)
async def set_student_rank(
    session: Transaction, coach: CurrentCoach, id: UUID, body: RankRequest
) -> None:
    await service.set_student_rank(session, coach, id, body)
