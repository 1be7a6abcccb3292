"""What other features use to reference, describe and play media."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode, NotFoundError
from underhook.core.settings import Settings
from underhook.features.accounts.service import lock_user, set_photo
from underhook.features.media.access import lock_own_media
from underhook.features.media.models import Media, MediaPurpose, MediaStatus
from underhook.features.media.schemas import MediaResponse, StreamResponse
from underhook.features.media.signing import sign_image_url, sign_stream_url

MIN_STREAM_LIFETIME = timedelta(hours=1)
MIN_PLAYBACK_RATE = 0.5


async def attach_media(
    session: AsyncSession, owner_id: UUID, media_id: UUID, purpose: MediaPurpose
) -> Media:
    """Authorize a finished upload for a row that references it in the same transaction.

    From then on the item lives exactly as long as some foreign key references it.
    """
    media = await lock_own_media(session, owner_id, media_id)
    if media.purpose != purpose:
        raise NotFoundError(f"Media with purpose {purpose} and id", media_id)
    if media.status == MediaStatus.UPLOADING:
        raise ApiError(409, ErrorCode.MEDIA_NOT_READY, f"Media {media_id} is still uploading")
    media.retained_until = None
    return media


def build_media_response(settings: Settings, media: Media) -> MediaResponse:
    """Describe `media` with a signed image URL. The caller has checked access."""
    response = MediaResponse.model_validate(media)
    if media.status == MediaStatus.READY:
        response.image_url = sign_image_url(settings, media.id)
    return response


def build_stream_response(settings: Settings, media: Media) -> StreamResponse:
    """Sign a URL that outlasts one viewing at the slowest speed. The caller has checked access."""
    if media.status != MediaStatus.READY or media.duration_sec is None:
        raise ApiError(409, ErrorCode.MEDIA_NOT_READY, f"Media {media.id} is {media.status}")
    lifetime = MIN_STREAM_LIFETIME + timedelta(seconds=media.duration_sec / MIN_PLAYBACK_RATE)
    return StreamResponse(
        url=sign_stream_url(settings, media.id, lifetime),
        expires_in_sec=int(lifetime.total_seconds()),
    )


async def set_profile_photo(session: AsyncSession, user_id: UUID, photo_id: UUID | None) -> None:
    user = await lock_user(session, user_id)
    if photo_id:
        await attach_media(session, user_id, photo_id, MediaPurpose.AVATAR)
    set_photo(user, photo_id)
