from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from underhook.core.clock import get_utc_now
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.settings import Settings
from underhook.core.text import build_search_filter, normalize_search_text
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.classroom.access import load_visible_classroom, lock_own_classroom
from underhook.features.classroom.defaults import create_missing_classrooms
from underhook.features.classroom.items import find_last_unfinished_item
from underhook.features.classroom.labels import list_labels
from underhook.features.classroom.models import Classroom, ClassroomVisit
from underhook.features.classroom.schemas import (
    ClassroomAccess,
    ClassroomRequest,
    ClassroomResponse,
    ClassroomSummary,
    CoachPickerEntry,
    CoachPickerResponse,
    KindTotal,
    LabelKind,
)
from underhook.features.library.access import build_playable_filter
from underhook.features.library.models import Video, VideoKind
from underhook.features.media.models import Media, MediaPurpose, MediaStatus
from underhook.features.media.service import attach_media
from underhook.features.media.signing import sign_image_url
from underhook.features.subscriptions.access_requests import (
    count_access_requests,
    has_requested_access,
)
from underhook.features.subscriptions.models import Subscription
from underhook.features.subscriptions.service import load_subscription_by_coach_id


def get_access(
    classroom: Classroom, user_id: UUID, subscription: Subscription | None
) -> ClassroomAccess:
    if classroom.coach_id == user_id:
        return ClassroomAccess.OWNER
    if subscription is None:
        return ClassroomAccess.NONE
    return ClassroomAccess.ACTIVE if subscription.is_current else ClassroomAccess.EXPIRED


def build_summary(
    settings: Settings,
    classroom: Classroom,
    user_id: UUID,
    subscription_by_coach_id: dict[UUID, Subscription],
) -> ClassroomSummary:
    subscription = subscription_by_coach_id.get(classroom.coach_id)
    return ClassroomSummary(
        coach=PersonResponse.model_validate(classroom.coach),
        title=classroom.title,
        description=classroom.description,
        cover_id=classroom.cover_id,
        cover_url=sign_image_url(settings, classroom.cover_id) if classroom.cover_id else None,
        access=get_access(classroom, user_id, subscription),
        access_ends_at=subscription.expires_at if subscription else None,
    )


async def list_classrooms(
    session: AsyncSession, settings: Settings, member: Member
) -> CoachPickerResponse:
    """List the classroom of the member's gym, then those with a current or ended subscription."""
    subscription_by_coach_id = await load_subscription_by_coach_id(session, member.id)
    coach_ids = {member.coach_id, *subscription_by_coach_id}
    await create_missing_classrooms(session, coach_ids)
    new_item_count = select(func.count(Video.id)).where(
        Video.coach_id == Classroom.coach_id,
        Video.coach_id != member.id,
        Video.classroom_added_at > ClassroomVisit.visited_at,
        build_playable_filter(),
    )
    result = await session.execute(
        select(Classroom, ClassroomVisit.visited_at, new_item_count.scalar_subquery())
        .join(Classroom.coach)
        .outerjoin(
            ClassroomVisit,
            (ClassroomVisit.coach_id == Classroom.coach_id) & (ClassroomVisit.user_id == member.id),
        )
        .where(Classroom.coach_id.in_(coach_ids))
        .order_by(Classroom.coach_id != member.coach_id, User.search_text)
        .options(contains_eager(Classroom.coach))
    )
    rows = result.all()
    items = [
        CoachPickerEntry(
            **dict(build_summary(settings, classroom, member.id, subscription_by_coach_id)),
            new_item_count=item_count,
        )
        for classroom, _, item_count in rows
    ]
    visits = [(visited_at, classroom.coach_id) for classroom, visited_at, _ in rows if visited_at]
    return CoachPickerResponse(items=items, last_coach_id=max(visits)[1] if visits else None)


async def search_directory(
    session: AsyncSession, settings: Settings, user_id: UUID, search: str, page: PageRequest
) -> Page[ClassroomSummary]:
    statement = (
        select(Classroom)
        .join(Classroom.coach)
        .where(
            Classroom.is_listed,
            Classroom.coach_id != user_id,
            build_search_filter(Classroom.search_text + " " + User.search_text, search),
        )
        .options(contains_eager(Classroom.coach))
    )
    classrooms, next_cursor = await fetch_page(
        session, statement, page, [Classroom.search_text, Classroom.coach_id]
    )
    subscription_by_coach_id = await load_subscription_by_coach_id(session, user_id)
    items = [
        build_summary(settings, classroom, user_id, subscription_by_coach_id)
        for classroom in classrooms
    ]
    return Page(items=items, next_cursor=next_cursor)


async def calculate_totals(session: AsyncSession, coach_id: UUID) -> list[KindTotal]:
    rows = await session.execute(
        select(
            Video.kind,
            func.count().label("item_count"),
            func.coalesce(func.sum(Media.duration_sec), 0).label("duration_sec"),
        )
        .outerjoin(Video.media)
        .where(
            Video.coach_id == coach_id,
            Video.classroom_added_at.is_not(None),
            Video.media_id.is_(None) | (Media.status == MediaStatus.READY),
        )
        .group_by(Video.kind)
    )
    totals = [KindTotal.model_validate(row) for row in rows]
    return sorted(totals, key=lambda total: list(VideoKind).index(total.kind))


async def get_classroom(
    session: AsyncSession, settings: Settings, member: Member, coach_id: UUID
) -> ClassroomResponse:
    classroom = await load_visible_classroom(session, member, coach_id)
    subscription_by_coach_id = await load_subscription_by_coach_id(session, member.id)
    is_owner = coach_id == member.id
    request_count = await count_access_requests(session, coach_id) if is_owner else 0
    return ClassroomResponse(
        **dict(build_summary(settings, classroom, member.id, subscription_by_coach_id)),
        is_listed=classroom.is_listed,
        tabs=await list_labels(session, coach_id, LabelKind.TABS),
        categories=await list_labels(session, coach_id, LabelKind.CATEGORIES),
        totals=await calculate_totals(session, coach_id),
        continue_watching=await find_last_unfinished_item(session, settings, member.id, coach_id),
        has_requested_access=await has_requested_access(session, member.id, coach_id),
        access_request_count=request_count,
    )


async def record_visit(session: AsyncSession, member: Member, coach_id: UUID) -> None:
    await load_visible_classroom(session, member, coach_id)
    values = {"visited_at": get_utc_now()}
    await session.execute(
        insert(ClassroomVisit)
        .values(user_id=member.id, coach_id=coach_id, **values)
        .on_conflict_do_update(constraint="pk_classroom_visits", set_=values)
    )


async def update_classroom(
    session: AsyncSession, coach_id: UUID, request: ClassroomRequest
) -> None:
    classroom = await lock_own_classroom(session, coach_id)
    if request.cover_id:
        await attach_media(session, coach_id, request.cover_id, MediaPurpose.COVER)
    classroom.title = request.title
    classroom.description = request.description
    classroom.cover_id = request.cover_id
    classroom.is_listed = request.is_listed
    classroom.search_text = normalize_search_text(request.title)
