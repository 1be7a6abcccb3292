from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from underhook.core.context import Context, Transaction
from underhook.core.enums import System
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import ItemList, SearchQuery
from underhook.features.accounts.access import CurrentCaller, CurrentCoach, CurrentMember
from underhook.features.library import notes, service, watch_progress
from underhook.features.library.access import load_openable_video
from underhook.features.library.models import VideoKind
from underhook.features.library.schemas import (
    VideoNoteRequest,
    VideoNoteResponse,
    VideoRequest,
    VideoResponse,
    VideoSummary,
    WatchedRequest,
    WatchProgressRequest,
)
from underhook.features.media.schemas import StreamResponse
from underhook.features.media.service import build_stream_response

router = APIRouter(tags=["videos"])


@router.get("/videos")
async def list_videos(
    context: Context,
    session: Transaction,
    member: CurrentMember,
    page: PageQuery,
    search: SearchQuery = "",
    system: System | None = None,
    kind: VideoKind | None = None,
    coach_id: Annotated[UUID | None, Query(alias="coachId")] = None,
) -> Page[VideoSummary]:
    video_filter = service.VideoFilter(search, system, kind, coach_id)
    return await service.list_videos(session, context.settings, member, video_filter, page)


@router.get("/videos/{id}")
async def get_video(
    context: Context, session: Transaction, caller: CurrentCaller, id: UUID
) -> VideoResponse:
    return await service.get_video(session, context.settings, caller.id, id)


@router.put("/videos/{id}")
async def save_video(
    context: Context, session: Transaction, coach: CurrentCoach, id: UUID, body: VideoRequest
) -> VideoResponse:
    await service.save_video(session, coach.id, id, body)
    return await service.get_video(session, context.settings, coach.id, id)


@router.delete("/videos/{id}", status_code=204)
async def delete_video(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    await service.delete_video(session, coach.id, id)


@router.get("/videos/{id}/stream")
async def get_video_stream(
    context: Context, session: Transaction, caller: CurrentCaller, id: UUID
) -> StreamResponse:
    video = await load_openable_video(session, caller.id, id)
    if video.media:
        return build_stream_response(context.settings, video.media)
    return StreamResponse(url=video.link_url, expires_in_sec=None)


@router.put("/videos/{id}/progress", status_code=204)
async def save_watch_progress(
    session: Transaction, caller: CurrentCaller, id: UUID, body: WatchProgressRequest
) -> None:
    await watch_progress.save_watch_progress(session, caller.id, id, body)


@router.put("/videos/{id}/watched", status_code=204)
async def set_video_watched(
    session: Transaction, caller: CurrentCaller, id: UUID, body: WatchedRequest
) -> None:
    await watch_progress.set_watched(session, caller.id, id, body.is_watched)


@router.get("/videos/{id}/notes")
async def list_video_notes(
    session: Transaction, caller: CurrentCaller, id: UUID
) -> ItemList[VideoNoteResponse]:
    own_notes = await notes.list_notes(session, caller.id, id)
    return ItemList(items=[VideoNoteResponse.model_validate(note) for note in own_notes])


@router.put("/video-notes/{id}")
async def save_video_note(
    session: Transaction, caller: CurrentCaller, id: UUID, body: VideoNoteRequest
) -> VideoNoteResponse:
    return VideoNoteResponse.model_validate(await notes.save_note(session, caller.id, id, body))


@router.delete("/video-notes/{id}", status_code=204)
async def delete_video_note(session: Transaction, caller: CurrentCaller, id: UUID) -> None:
    await notes.delete_note(session, caller.id, id)
