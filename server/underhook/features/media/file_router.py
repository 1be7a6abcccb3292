"""Media files. A signed token in the path authorizes them, since players send no headers."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from underhook.core.context import AppContext, Context, Transaction
from underhook.core.errors import NotFoundError
from underhook.features.media import signing
from underhook.features.media.file_names import IMAGE_NAME, STREAM_NAME_PATTERN
from underhook.features.media.models import Media, MediaPurpose

# Clients receive these URLs in responses and never build them, so they are not API operations.
public_router = APIRouter(prefix="/files", include_in_schema=False)

Token = Annotated[str, Path(pattern=signing.TOKEN_PATTERN)]

MEDIA_TYPE_BY_SUFFIX = {
    ".jpg": "image/jpeg",
    ".m3u8": "application/vnd.apple.mpegurl",
    ".m4s": "video/mp4",
    ".mp4": "video/mp4",
}
FILE_HEADERS = {"Cache-Control": "private, max-age=3600", "X-Content-Type-Options": "nosniff"}


async def build_file_response(context: AppContext, media_id: UUID, name: str) -> FileResponse:
    path = context.services.media_storage.get_directory(media_id) / name
    try:
        stat_result = await asyncio.to_thread(path.stat)
    except FileNotFoundError as error:
        raise NotFoundError(f"File {name} of media", media_id) from error
    media_type = MEDIA_TYPE_BY_SUFFIX[path.suffix]
    return FileResponse(path, headers=FILE_HEADERS, media_type=media_type, stat_result=stat_result)


@public_router.api_route("/streams/{token}/{id}/{name}", methods=["GET", "HEAD"])
async def get_stream_file(
    context: Context,
    token: Token,
    id: UUID,
    name: Annotated[str, Path(pattern=STREAM_NAME_PATTERN)],
) -> FileResponse:
    signing.verify_token(context.settings, signing.build_stream_scope(id), token)
    return await build_file_response(context, id, name)


@public_router.api_route("/images/{token}/{id}", methods=["GET", "HEAD"])
async def get_image_file(context: Context, token: Token, id: UUID) -> FileResponse:
    signing.verify_token(context.settings, signing.build_image_scope(id), token)
    return await build_file_response(context, id, IMAGE_NAME)


@public_router.api_route("/photos/{token}/{id}", methods=["GET", "HEAD"])
async def get_photo_file(
    context: Context, session: Transaction, token: Token, id: UUID
) -> FileResponse:
    signing.verify_token(context.settings, signing.PHOTOS_SCOPE, token)
    media = await session.get(Media, id)
    if media is None or media.purpose != MediaPurpose.AVATAR:
        raise NotFoundError("Photo", id)
    return await build_file_response(context, id, IMAGE_NAME)
