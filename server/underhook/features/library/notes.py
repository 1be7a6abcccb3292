from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode
from underhook.features.accounts.service import lock_user
from underhook.features.library.access import find_own_note, load_openable_video
from underhook.features.library.models import VideoNote
from underhook.features.library.schemas import VideoNoteRequest

MAX_NOTES_PER_VIDEO = 300


async def list_notes(session: AsyncSession, user_id: UUID, video_id: UUID) -> list[VideoNote]:
    await load_openable_video(session, user_id, video_id)
    return list(
        await session.scalars(
            select(VideoNote)
            .where(VideoNote.user_id == user_id, VideoNote.video_id == video_id)
            .order_by(VideoNote.position_sec, VideoNote.created_at)
        )
    )


async def save_note(
    session: AsyncSession, user_id: UUID, note_id: UUID, request: VideoNoteRequest
) -> VideoNote:
    await lock_user(session, user_id)
    note = await find_own_note(session, user_id, note_id)
    if note is None:
        if len(await list_notes(session, user_id, request.video_id)) >= MAX_NOTES_PER_VIDEO:
            message = f"A video holds at most {MAX_NOTES_PER_VIDEO} notes per user"
            raise ApiError(409, ErrorCode.LIST_FULL, message)
        note = VideoNote(id=note_id, user_id=user_id, video_id=request.video_id)
    note.position_sec = request.position_sec
    note.text = request.text
    session.add(note)
    return note


async def delete_note(session: AsyncSession, user_id: UUID, note_id: UUID) -> None:
    await lock_user(session, user_id)
    if note := await find_own_note(session, user_id, note_id):
        await session.delete(note)
