from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.settings import Settings
from underhook.features.account_data.schemas import DataExportResponse
from underhook.features.account_data.sections.coaching import COACHING_SECTIONS
from underhook.features.account_data.sections.community import COMMUNITY_SECTIONS
from underhook.features.account_data.sections.personal import PERSONAL_SECTIONS
from underhook.features.media.models import Media, MediaStatus
from underhook.features.media.signing import sign_image_url, sign_stream_url

STATEMENT_BY_SECTION = PERSONAL_SECTIONS | COMMUNITY_SECTIONS | COACHING_SECTIONS
STREAM_URL_LIFETIME = timedelta(days=1)

# A test requires every table to be either read by the export or listed here.
EXCLUSION_REASON_BY_TABLE = {
    "auth_sessions": "Credentials",
    "sign_in_codes": "Credentials",
    "partner_codes": "Credentials",
    "rate_limit_events": "Hashed counters",
    "jobs": "Work queue",
    "escalations": "The operator's copies of reports, which identify both parties",
    "changed_days": "Work queue",
    "training_log_tombstones": "Ids of deleted logs",
    "leaderboard_unlocks": "Derived from the XP of the gym's members",
    "game_usages": "Derived from class_games and training_log_games",
    "post_mentions": "Derived from the text of posts",
    "summaries": "Derived from other users' logs",
    "summary_participants": "Derived from training_logs",
}


def sign_media_path(settings: Settings, media: Media) -> str:
    if media.duration_sec is None:
        return sign_image_url(settings, media.id)
    return sign_stream_url(settings, media.id, STREAM_URL_LIFETIME)


async def list_uploads(
    session: AsyncSession, settings: Settings, user_id: UUID, base_url: str
) -> list[dict[str, Any]]:
    uploads = await session.scalars(
        select(Media)
        .filter_by(owner_id=user_id, status=MediaStatus.READY)
        .order_by(Media.created_at)
    )
    return [
        {
            "createdAt": media.created_at,
            "purpose": media.purpose,
            "temporaryUrl": base_url.rstrip("/") + sign_media_path(settings, media),
        }
        for media in uploads
    ]


async def export_data(
    session: AsyncSession, settings: Settings, user_id: UUID, base_url: str
) -> DataExportResponse:
    rows_by_section = {}
    for name, statement in STATEMENT_BY_SECTION.items():
        first_column = statement.selected_columns[0]
        result = await session.execute(statement.order_by(first_column), {"user_id": user_id})
        keys = [to_camel(key) for key in result.keys()]  # noqa: SIM118  (a Result is not a dict)
        rows_by_section[name] = [dict(zip(keys, row, strict=True)) for row in result]
    rows_by_section["uploads"] = await list_uploads(session, settings, user_id, base_url)
    return DataExportResponse(
        exported_at=get_utc_now(),
        sections={name: rows for name, rows in rows_by_section.items() if rows},
    )
