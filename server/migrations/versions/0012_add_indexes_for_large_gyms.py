"""Add indexes for large gyms"""

from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        op.f("ix_games_owner_coach_id_system_created_at"),
        "games",
        ["owner_coach_id", "system", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_posts_search_text"),
        "posts",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_users_search_text_id"), "users", ["search_text", "id"], unique=False)
    op.create_index(
        op.f("ix_videos_coach_id_system_created_at"),
        "videos",
        ["coach_id", "system", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_xp_entries_earned_on"),
        "xp_entries",
        ["earned_on"],
        unique=False,
        postgresql_include=["user_id", "xp"],
    )
