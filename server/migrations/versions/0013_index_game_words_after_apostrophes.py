"""Index game words after apostrophes"""

import sqlalchemy as sa
from alembic import op

from underhook.features.games.search import build_text_vector

revision = "0013"
down_revision = "0012"

SELECT_TEXTS = sa.text(
    "SELECT id, ARRAY[title, description, start_position] || win_conditions || tags FROM games"
)
UPDATE_VECTOR = sa.text("UPDATE games SET search_vector = CAST(:vector AS tsvector) WHERE id = :id")


def upgrade() -> None:
    connection = op.get_bind()
    for game_id, texts in connection.execute(SELECT_TEXTS).all():
        vector = build_text_vector(" ".join(texts))
        connection.execute(UPDATE_VECTOR, {"id": game_id, "vector": vector})
