"""Which tab a video is in, and in which order."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import NotFoundError
from underhook.features.classroom.access import load_label, lock_own_classroom
from underhook.features.classroom.models import ClassroomItem, ClassroomTab
from underhook.features.classroom.schemas import ItemPlacementRequest
from underhook.features.library.access import load_own_video
from underhook.features.library.service import set_in_classroom


async def get_next_sort_index(session: AsyncSession, tab_id: UUID) -> int:
    last_index = await session.scalar(
        select(func.max(ClassroomItem.sort_index)).where(ClassroomItem.tab_id == tab_id)
    )
    return 0 if last_index is None else last_index + 1


async def shift_items_from(session: AsyncSession, tab_id: UUID, video_id: UUID) -> int:
    """Move the item of `video_id` and all later ones down by one. Return the freed sort index."""
    item = await session.get(ClassroomItem, video_id)
    if item is None or item.tab_id != tab_id:
        raise NotFoundError("Classroom item", video_id)
    sort_index = item.sort_index
    await session.execute(
        update(ClassroomItem)
        .where(ClassroomItem.tab_id == tab_id, ClassroomItem.sort_index >= sort_index)
        .values(sort_index=ClassroomItem.sort_index + 1)
    )
    return sort_index


async def save_item(
    session: AsyncSession, coach_id: UUID, video_id: UUID, request: ItemPlacementRequest
) -> None:
    """Add a video to the classroom, move it to another tab, or reorder it."""
    await lock_own_classroom(session, coach_id)
    video = await load_own_video(session, coach_id, video_id)
    tab = await load_label(session, ClassroomTab, coach_id, request.tab_id)
    item = await session.get(ClassroomItem, video_id) or ClassroomItem(video_id=video_id)
    if request.before_video_id:
        item.sort_index = await shift_items_from(session, tab.id, request.before_video_id)
    elif item.tab_id != tab.id:
        item.sort_index = await get_next_sort_index(session, tab.id)
    item.tab_id = tab.id
    session.add(item)
    set_in_classroom(video, True)


async def remove_item(session: AsyncSession, coach_id: UUID, video_id: UUID) -> None:
    """Take a video out of the classroom. It stays in the library."""
    await lock_own_classroom(session, coach_id)
    set_in_classroom(await load_own_video(session, coach_id, video_id), False)
    await session.execute(delete(ClassroomItem).where(ClassroomItem.video_id == video_id))


async def move_all_items(session: AsyncSession, source_tab_id: UUID, target_tab_id: UUID) -> None:
    index_offset = await get_next_sort_index(session, target_tab_id)
    await session.execute(
        update(ClassroomItem)
        .where(ClassroomItem.tab_id == source_tab_id)
        .values(tab_id=target_tab_id, sort_index=ClassroomItem.sort_index + index_offset)
    )
