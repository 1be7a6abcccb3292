from uuid import UUID

from pydantic import Field

from underhook.core.schemas import ApiModel
from underhook.features.media.models import MediaFailure, MediaPurpose, MediaStatus

MAX_DECLARED_BYTES = 2**50


class StartUploadRequest(ApiModel):
    purpose: MediaPurpose
    size_bytes: int = Field(ge=1, le=MAX_DECLARED_BYTES)


class MediaResponse(ApiModel):
    id: UUID
    status: MediaStatus
    received_bytes: int
    processing_pct: int
    failure: MediaFailure | None
    duration_sec: int | None
    width: int | None
    height: int | None
    image_url: str | None = Field(
        default=None, description="The image or the video's poster, relative to the API's address"
    )


class StreamResponse(ApiModel):
    url: str = Field(description="Relative to the API's address, or absolute for a linked video")
    expires_in_sec: int | None


class PhotoAccessResponse(ApiModel):
    url_prefix: str = Field(description="Followed by a `photoId`, it is the URL of that photo")


class SetPhotoRequest(ApiModel):
    photo_id: UUID | None
