from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode
from underhook.core.settings import Settings
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.rate_limits import RateLimit, consume_rate_limit
from underhook.features.media.models import Media, MediaPurpose
from underhook.features.media.schemas import StartUploadRequest

MEGABYTE = 1024**2
GIGABYTE = 1024**3
MAX_IMAGE_BYTES = 20 * MEGABYTE
MAX_MEMBER_VIDEO_BYTES = 500 * MEGABYTE
MAX_COACH_VIDEO_BYTES = 8 * GIGABYTE
# One request holds the largest image, or one part of a video, with its multipart framing.
MAX_UPLOAD_BODY_BYTES = MAX_IMAGE_BYTES + MEGABYTE

UPLOADS_PER_MEMBER = RateLimit("uploads_per_member", 30, timedelta(days=1))


def get_max_size_bytes(member: Member, purpose: MediaPurpose) -> int:
    if not purpose.is_video:
        return MAX_IMAGE_BYTES
    return MAX_COACH_VIDEO_BYTES if member.is_coach else MAX_MEMBER_VIDEO_BYTES


async def enforce_upload_limits(
    session: AsyncSession, settings: Settings, member: Member, request: StartUploadRequest
) -> None:
    """Refuse a new upload before any of it is stored. The caller holds the gym's row lock."""
    max_size_bytes = get_max_size_bytes(member, request.purpose)
    if request.size_bytes > max_size_bytes:
        message = f"sizeBytes {request.size_bytes} exceeds {max_size_bytes}"
        raise ApiError(413, ErrorCode.MEDIA_TOO_LARGE, message)

    used_bytes = await session.scalar(
        select(func.sum(Media.size_bytes)).where(Media.gym_id == member.gym_id)
    )
    if int(used_bytes or 0) + request.size_bytes > settings.gym_storage_quota_gb * GIGABYTE:
        message = f"Gym {member.gym_id} would exceed {settings.gym_storage_quota_gb} GB"
        raise ApiError(413, ErrorCode.MEDIA_QUOTA_EXCEEDED, message)

    if not member.is_coach:
        await consume_rate_limit(session, UPLOADS_PER_MEMBER, str(member.id))
