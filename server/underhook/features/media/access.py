from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ForbiddenError, NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.media.models import Media, MediaPurpose

COACH_PURPOSES = (MediaPurpose.LIBRARY_VIDEO, MediaPurpose.COVER)


def require_purpose_allowed(member: Member, purpose: MediaPurpose) -> None:
    if purpose in COACH_PURPOSES and not member.is_coach:
        raise ForbiddenError(f"purpose {purpose} is available only to coaches")


async def lock_own_media(session: AsyncSession, owner_id: UUID, media_id: UUID) -> Media:
    media = await session.get(Media, media_id, with_for_update={"key_share": True})
    if media is None or media.owner_id != owner_id:
        raise NotFoundError("Media", media_id)
    return media
