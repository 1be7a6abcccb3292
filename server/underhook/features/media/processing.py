"""The jobs that turn an uploaded video into HLS."""

import asyncio
import sys
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

import underhook
from underhook.core.context import AppContext
from underhook.features.media.conversion import command
from underhook.features.media.conversion.output import OutputInfo, read_output_info
from underhook.features.media.conversion.probing import VideoInfo
from underhook.features.media.file_names import SOURCE_NAME
from underhook.features.media.models import Media, MediaFailure, MediaStatus
from underhook.jobs.models import JobKind
from underhook.jobs.queue import JobDefinition, enqueue_job

IMPORT_ROOT_DIRECTORY = Path(underhook.__file__).parents[1]
MAX_SHORT_ENCODE_SEC = 180


class NotProcessingError(Exception):
    """The media was deleted, or an earlier attempt finished its conversion."""


def enqueue_conversion(session: AsyncSession, media: Media, video: VideoInfo) -> None:
    """Long encodes have their own job kind, so that they delay no clip or stream copy."""
    media.status = MediaStatus.PROCESSING
    media.duration_sec = round(video.duration_sec) or None
    is_quick = video.can_copy_video or 0 < video.duration_sec <= MAX_SHORT_ENCODE_SEC
    enqueue_job(session, JobKind.CONVERT_VIDEO if is_quick else JobKind.ENCODE_LONG_VIDEO, media.id)


def mark_ready(media: Media, output: OutputInfo) -> None:
    media.status = MediaStatus.READY
    media.processing_pct = 100
    media.size_bytes = output.size_bytes
    media.duration_sec = output.duration_sec
    media.width = output.width
    media.height = output.height


async def lock_processing_media(session: AsyncSession, media_id: UUID) -> Media | None:
    result = await session.scalars(
        select(Media)
        .where(Media.id == media_id, Media.status == MediaStatus.PROCESSING)
        .with_for_update(key_share=True)
    )
    return result.one_or_none()


async def fail_conversion(
    context: AppContext,
    session: AsyncSession,
    media_id: UUID,
    failure: MediaFailure = MediaFailure.SERVER_ERROR,
) -> None:
    """Keep the row, which reports `failure`, and delete the source and any partial output."""
    if media := await lock_processing_media(session, media_id):
        media.status = MediaStatus.FAILED
        media.failure = failure
        await context.services.media_storage.delete_directory(media_id)


async def record_progress(context: AppContext, media_id: UUID, processing_pct: int) -> None:
    async with context.database.begin_transaction() as session:
        media = await lock_processing_media(session, media_id)
        if media is None:
            raise NotProcessingError(f"Media {media_id} is no longer waiting for conversion")
        media.processing_pct = processing_pct


async def run_converter(context: AppContext, media_id: UUID, directory: Path) -> int:
    """Return the exit code of a child process, which isolates codec crashes and CPU load."""
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", command.__name__, str(directory)),
        cwd=IMPORT_ROOT_DIRECTORY,
        stdout=asyncio.subprocess.PIPE,
    )
    assert process.stdout is not None
    try:
        async for line in process.stdout:
            await record_progress(context, media_id, int(line))
        return await process.wait()
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()


async def convert_source(context: AppContext, media_id: UUID) -> None:
    directory = context.services.media_storage.get_directory(media_id)
    await record_progress(context, media_id, 0)
    exit_code = await run_converter(context, media_id, directory)
    if exit_code == 0:
        output = await asyncio.to_thread(read_output_info, directory)
        async with context.database.begin_transaction() as session:
            if media := await lock_processing_media(session, media_id):
                mark_ready(media, output)
    elif exit_code == command.DAMAGED_FILE_EXIT_CODE:
        async with context.database.begin_transaction() as session:
            await fail_conversion(context, session, media_id, MediaFailure.DAMAGED_FILE)
    else:
        raise ChildProcessError(f"Converter of media {media_id} exited with code {exit_code}")


async def process_video(context: AppContext, media_id: UUID) -> None:
    with suppress(NotProcessingError):
        await convert_source(context, media_id)
    await context.services.media_storage.delete_file(media_id, SOURCE_NAME)


CONVERT_VIDEO_JOB = JobDefinition(
    JobKind.CONVERT_VIDEO, process_video, fail_conversion, concurrency=2
)
ENCODE_LONG_VIDEO_JOB = JobDefinition(JobKind.ENCODE_LONG_VIDEO, process_video, fail_conversion)
