from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.pagination import Page, PageRequest, SortColumn, fetch_page
from underhook.core.settings import Settings
from underhook.core.text import build_search_filter, normalize_search_text
from underhook.features.classroom.models import ClassroomItem, ClassroomTab
from underhook.features.classroom.schemas import ClassroomItemResponse, ItemPlacementResponse
from underhook.features.library.access import build_openable_video_filter, load_openable_video
from underhook.features.library.models import Video, VideoKind, WatchProgress
from underhook.features.library.schemas import Chapter, VideoSummary
from underhook.features.library.summaries import list_video_summaries
from underhook.features.media.schemas import MediaResponse
from underhook.features.subscriptions.access import build_access_filter

ITEM_ORDER: list[SortColumn] = [
    ClassroomTab.sort_index,
    ClassroomItem.sort_index,
    ClassroomItem.video_id,
]
MAX_PREVIEW_COUNT = 20
MAX_MATCHED_CHAPTER_COUNT = 3


@dataclass(frozen=True)
class ItemFilter:
    coach_id: UUID
    tab_id: UUID | None = None
    kind: VideoKind | None = None
    search: str = ""


def select_items(user_id: UUID, coach_id: UUID) -> Select[Video]:
    return (
        select(Video)
        .join(ClassroomItem, ClassroomItem.video_id == Video.id)
        .join(ClassroomTab, ClassroomTab.id == ClassroomItem.tab_id)
        .where(ClassroomTab.coach_id == coach_id, build_openable_video_filter(user_id))
    )


async def fetch_summaries(
    session: AsyncSession, settings: Settings, user_id: UUID, statement: Select[Video]
) -> list[VideoSummary]:
    video_ids = [video.id for video in await session.scalars(statement)]
    return await list_video_summaries(session, settings, user_id, video_ids)


def find_matching_chapters(video: Video, media: MediaResponse | None, search: str) -> list[Chapter]:
    words = normalize_search_text(search).split()
    matches = [
        Chapter.model_validate(chapter)
        for chapter in video.list_playable_chapters(media.duration_sec if media else None)
        if words and all(word in normalize_search_text(chapter["title"]) for word in words)
    ]
    return matches[:MAX_MATCHED_CHAPTER_COUNT]


async def list_items(
    session: AsyncSession,
    settings: Settings,
    user_id: UUID,
    item_filter: ItemFilter,
    page: PageRequest,
) -> Page[ClassroomItemResponse]:
    statement = select_items(user_id, item_filter.coach_id).where(
        build_search_filter(Video.search_text, item_filter.search)
    )
    if item_filter.tab_id:
        statement = statement.where(ClassroomItem.tab_id == item_filter.tab_id)
    if item_filter.kind:
        statement = statement.where(Video.kind == item_filter.kind)
    # Within one tab, the items' own index supplies the order without a sort.
    sort_columns = ITEM_ORDER[1:] if item_filter.tab_id else ITEM_ORDER
    videos, next_cursor = await fetch_page(session, statement, page, sort_columns)

    video_by_id = {video.id: video for video in videos}
    items = []
    for summary in await list_video_summaries(session, settings, user_id, list(video_by_id)):
        chapters = find_matching_chapters(
            video_by_id[summary.id], summary.media, item_filter.search
        )
        items.append(ClassroomItemResponse(**dict(summary), matched_chapters=chapters))
    return Page(items=items, next_cursor=next_cursor)


async def list_previews(
    session: AsyncSession, settings: Settings, user_id: UUID, coach_id: UUID
) -> list[VideoSummary]:
    statement = select_items(user_id, coach_id).where(Video.is_free_preview).order_by(*ITEM_ORDER)
    return await fetch_summaries(session, settings, user_id, statement.limit(MAX_PREVIEW_COUNT))


async def find_last_unfinished_item(
    session: AsyncSession, settings: Settings, user_id: UUID, coach_id: UUID
) -> VideoSummary | None:
    statement = (
        select_items(user_id, coach_id)
        .join(WatchProgress, WatchProgress.video_id == Video.id)
        .where(WatchProgress.user_id == user_id, WatchProgress.position_sec > 0)
        .order_by(WatchProgress.recorded_at.desc())
    )
    summaries = await fetch_summaries(session, settings, user_id, statement.limit(1))
    return summaries[0] if summaries else None


async def get_item_placement(
    session: AsyncSession, settings: Settings, user_id: UUID, video_id: UUID
) -> ItemPlacementResponse:
    video = await load_openable_video(session, user_id, video_id)
    result = await session.execute(
        select(ClassroomTab.id, *ITEM_ORDER)
        .join_from(ClassroomTab, ClassroomItem)
        .where(
            ClassroomItem.video_id == video_id, build_access_filter(user_id, ClassroomTab.coach_id)
        )
    )
    row = result.one_or_none()
    if row is None:
        return ItemPlacementResponse(tab_id=None, next_item=None)

    tab_id, *sort_key = row
    statement = (
        select_items(user_id, video.coach_id)
        .where(tuple_(*ITEM_ORDER) > tuple(sort_key))
        .order_by(*ITEM_ORDER)
    )
    summaries = await fetch_summaries(session, settings, user_id, statement.limit(1))
    return ItemPlacementResponse(tab_id=tab_id, next_item=summaries[0] if summaries else None)
