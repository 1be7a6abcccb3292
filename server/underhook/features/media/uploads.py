"""Resumable uploads. No transaction is open while a part is received, written or inspected."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.context import AppContext
from underhook.core.errors import ApiError, ErrorCode, NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import Gym
from underhook.features.media.access import lock_own_media, require_purpose_allowed
from underhook.features.media.conversion.images import convert_image
from underhook.features.media.conversion.output import (
    OutputInfo,
    UnreadableMediaError,
    read_output_info,
)
from underhook.features.media.conversion.probing import VideoInfo, probe_video
from underhook.features.media.file_names import SOURCE_NAME
from underhook.features.media.limits import enforce_upload_limits
from underhook.features.media.models import Media, MediaPurpose, MediaStatus
from underhook.features.media.processing import enqueue_conversion, mark_ready
from underhook.features.media.schemas import StartUploadRequest

DRAFT_RETENTION = timedelta(days=3)
MAX_IMAGE_EDGE_BY_PURPOSE = {MediaPurpose.AVATAR: 512, MediaPurpose.COVER: 1600}


@dataclass(frozen=True)
class UploadPart:
    offset: int
    size_bytes: int
    content: BinaryIO

    @property
    def end_offset(self) -> int:
        return self.offset + self.size_bytes


async def start_upload(
    context: AppContext, member: Member, media_id: UUID, request: StartUploadRequest
) -> Media:
    """Reserve storage for a new upload, or return the current state of an existing one."""
    require_purpose_allowed(member, request.purpose)
    async with context.database.begin_transaction() as session:
        await session.get(Gym, member.gym_id, with_for_update={"key_share": True})
        if await session.get(Media, media_id):
            return await lock_own_media(session, member.id, media_id)
        await enforce_upload_limits(session, context.settings, member, request)
        media = Media(
            id=media_id,
            owner_id=member.id,
            gym_id=member.gym_id,
            purpose=request.purpose,
            size_bytes=request.size_bytes,
            retained_until=get_utc_now() + DRAFT_RETENTION,
        )
        session.add(media)
        await session.flush()
        await context.services.media_storage.create_file(media_id, SOURCE_NAME)
    return media


async def cancel_upload(session: AsyncSession, owner_id: UUID, media_id: UUID) -> None:
    """Release the item for garbage collection. An item that a row references stays."""
    media = await lock_own_media(session, owner_id, media_id)
    media.retained_until = None


async def load_upload(context: AppContext, owner_id: UUID, media_id: UUID) -> Media:
    async with context.database.begin_transaction() as session:
        return await lock_own_media(session, owner_id, media_id)


async def store_part(context: AppContext, owner_id: UUID, media: Media, part: UploadPart) -> Media:
    """Write `part`, and finish the upload if it is the last. A repeated part changes nothing."""
    if media.status != MediaStatus.UPLOADING or part.end_offset <= media.received_bytes:
        return media
    if part.offset > media.received_bytes or part.end_offset > media.size_bytes:
        message = (
            f"Part {part.offset}-{part.end_offset} does not continue an upload at "
            f"{media.received_bytes} of {media.size_bytes} bytes"
        )
        raise ApiError(409, ErrorCode.MEDIA_OFFSET_MISMATCH, message)

    storage = context.services.media_storage
    try:
        await storage.write_part(media.id, SOURCE_NAME, part.offset, part.content)
        is_last_part = part.end_offset == media.size_bytes
        inspection = await inspect_source(context, owner_id, media) if is_last_part else None
    except FileNotFoundError as error:
        # A concurrent request has finished or cancelled the upload.
        media = await load_upload(context, owner_id, media.id)
        if media.status == MediaStatus.UPLOADING:
            raise NotFoundError("Source file of media", media.id) from error
        return media

    async with context.database.begin_transaction() as session:
        media = await lock_own_media(session, owner_id, media.id)
        if media.status == MediaStatus.UPLOADING:
            record_part(session, media, part, inspection)
    if media.status == MediaStatus.READY:
        await storage.delete_file(media.id, SOURCE_NAME)
    return media


async def inspect_source(
    context: AppContext, owner_id: UUID, media: Media
) -> VideoInfo | OutputInfo:
    """Probe a complete video, or convert a complete image. Refuse any other content."""
    directory = context.services.media_storage.get_directory(media.id)
    try:
        if media.purpose.is_video:
            return await asyncio.to_thread(probe_video, directory / SOURCE_NAME)
        await asyncio.to_thread(convert_image, directory, MAX_IMAGE_EDGE_BY_PURPOSE[media.purpose])
        return await asyncio.to_thread(read_output_info, directory)
    except UnreadableMediaError as error:
        async with context.database.begin_transaction() as session:
            await cancel_upload(session, owner_id, media.id)
        is_video = media.purpose.is_video
        code = ErrorCode.MEDIA_NOT_A_VIDEO if is_video else ErrorCode.MEDIA_NOT_AN_IMAGE
        raise ApiError(422, code, str(error)) from error


def record_part(
    session: AsyncSession, media: Media, part: UploadPart, inspection: VideoInfo | OutputInfo | None
) -> None:
    media.received_bytes = max(media.received_bytes, part.end_offset)
    if media.retained_until:
        media.retained_until = get_utc_now() + DRAFT_RETENTION
    if isinstance(inspection, VideoInfo):
        enqueue_conversion(session, media, inspection)
    elif isinstance(inspection, OutputInfo):
        mark_ready(media, inspection)
