from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query, Request
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from underhook.core.context import Context, Transaction
from underhook.core.errors import ApiError, ErrorCode
from underhook.features.accounts.access import CurrentCaller, CurrentMember
from underhook.features.media import service, uploads
from underhook.features.media.access import lock_own_media, require_purpose_allowed
from underhook.features.media.limits import MAX_UPLOAD_BODY_BYTES
from underhook.features.media.models import MediaPurpose
from underhook.features.media.schemas import (
    MAX_DECLARED_BYTES,
    MediaResponse,
    PhotoAccessResponse,
    SetPhotoRequest,
    StartUploadRequest,
)
from underhook.features.media.signing import sign_photo_url_prefix

router = APIRouter(tags=["media"])

# Declared by hand because FastAPI stores an UploadFile parameter before it authenticates.
FILE_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
FILE_FORM_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {"multipart/form-data": {"schema": FILE_FORM_SCHEMA}},
    }
}


@asynccontextmanager
async def receive_part(request: Request, offset: int) -> AsyncIterator[uploads.UploadPart]:
    try:
        async with request.form(max_files=1, max_fields=10) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile) or not file.size:
                raise ApiError(422, ErrorCode.INVALID_REQUEST, "file is missing or empty")
            yield uploads.UploadPart(offset, file.size, file.file)
    except ClientDisconnect as error:
        raise ApiError(400, ErrorCode.INVALID_REQUEST, "Request body is incomplete") from error


@router.post(
    "/media", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES, openapi_extra=FILE_FORM_OPENAPI
)
async def upload_media(
    context: Context,
    member: CurrentMember,
    request: Request,
    purpose: MediaPurpose,
    id: UUID | None = None,
) -> MediaResponse:
    """Upload a file of up to 20 MB in one request. Repeating an `id` stores nothing more."""
    require_purpose_allowed(member, purpose)
    async with receive_part(request, offset=0) as part:
        start_request = StartUploadRequest(purpose=purpose, size_bytes=part.size_bytes)
        media = await uploads.start_upload(context, member, id or uuid4(), start_request)
        media = await uploads.store_part(context, member.id, media, part)
    return service.build_media_response(context.settings, media)


@router.put("/media/{id}")
async def start_upload(
    context: Context, member: CurrentMember, id: UUID, body: StartUploadRequest
) -> MediaResponse:
    """Start or resume an upload in parts. The next part begins at `receivedBytes`."""
    media = await uploads.start_upload(context, member, id, body)
    return service.build_media_response(context.settings, media)


@router.post(
    "/media/{id}/parts", max_body_size=MAX_UPLOAD_BODY_BYTES, openapi_extra=FILE_FORM_OPENAPI
)
async def upload_media_part(
    context: Context,
    member: CurrentMember,
    request: Request,
    id: UUID,
    offset: Annotated[int, Query(ge=0, le=MAX_DECLARED_BYTES)],
) -> MediaResponse:
    media = await uploads.load_upload(context, member.id, id)
    async with receive_part(request, offset) as part:
        media = await uploads.store_part(context, member.id, media, part)
    return service.build_media_response(context.settings, media)


@router.get("/media/{id}")
async def get_media(
    context: Context, session: Transaction, caller: CurrentCaller, id: UUID
) -> MediaResponse:
    media = await lock_own_media(session, caller.id, id)
    return service.build_media_response(context.settings, media)


@router.delete("/media/{id}", status_code=204)
async def cancel_upload(session: Transaction, caller: CurrentCaller, id: UUID) -> None:
    await uploads.cancel_upload(session, caller.id, id)


@router.get("/photo-access")
async def get_photo_access(context: Context) -> PhotoAccessResponse:
    return PhotoAccessResponse(url_prefix=sign_photo_url_prefix(context.settings))


@router.put("/me/photo", status_code=204)
async def set_profile_photo(
    session: Transaction, caller: CurrentCaller, body: SetPhotoRequest
) -> None:
    await service.set_profile_photo(session, caller.id, body.photo_id)
