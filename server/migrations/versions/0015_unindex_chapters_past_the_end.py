"""Unindex chapters past the end"""

import sqlalchemy as sa
from alembic import op

from underhook.core.text import normalize_search_text

revision = "0015"
down_revision = "0014"

SELECT_UPLOADED_VIDEOS = sa.text(
    "SELECT videos.id, title, chapters, duration_sec FROM videos"
    " JOIN media ON media.id = media_id WHERE duration_sec IS NOT NULL"
)
UPDATE_SEARCH_TEXT = sa.text("UPDATE videos SET search_text = :text WHERE id = :id")


def upgrade() -> None:
    connection = op.get_bind()
    for video_id, title, chapters, duration_sec in connection.execute(SELECT_UPLOADED_VIDEOS).all():
        titles = [chapter["title"] for chapter in chapters if chapter["start_sec"] < duration_sec]
        text = normalize_search_text(" ".join([title, *titles]))
        connection.execute(UPDATE_SEARCH_TEXT, {"id": video_id, "text": text})
