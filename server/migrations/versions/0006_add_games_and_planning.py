"""Add games and planning"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "games",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_coach_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "system",
            sa.Enum(
                "standing",
                "closed_guard",
                "open_guard",
                "half_guard",
                "guard_retention",
                "guard_passing",
                "side_control",
                "mount",
                "back_control",
                "turtle",
                "escapes",
                "armbar",
                "triangle",
                "kimura",
                "chokes",
                "leg_entanglements",
                name="system",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "phase",
            sa.Enum(
                "warmup",
                "drill",
                "positional",
                "live",
                name="gamephase",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("win_conditions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("start_position", sa.Text(), nullable=False),
        sa.Column("round_length_sec", sa.Integer(), nullable=True),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("sort_title", sa.Text(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "cardinality(win_conditions) BETWEEN 1 AND 5", name=op.f("ck_games_win_condition_count")
        ),
        sa.ForeignKeyConstraint(
            ["owner_coach_id"],
            ["users.id"],
            name=op.f("fk_games_owner_coach_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_games")),
    )
    op.create_index(
        op.f("ix_games_owner_coach_id_is_archived_sort_title_id"),
        "games",
        ["owner_coach_id", "is_archived", "sort_title", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_games_search_vector"),
        "games",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "partner_codes",
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_partner_codes_coach_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("coach_id", name=op.f("pk_partner_codes")),
        sa.UniqueConstraint("code", name=op.f("uq_partner_codes_code")),
    )
    op.create_table(
        "partner_links",
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "coach_id <> partner_id", name=op.f("ck_partner_links_distinct_coaches")
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_partner_links_coach_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["users.id"],
            name=op.f("fk_partner_links_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("coach_id", "partner_id", name=op.f("pk_partner_links")),
    )
    op.create_index(
        op.f("ix_partner_links_partner_id"), "partner_links", ["partner_id"], unique=False
    )
    op.create_table(
        "week_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column(
            "systems",
            postgresql.ARRAY(
                sa.Enum(
                    "standing",
                    "closed_guard",
                    "open_guard",
                    "half_guard",
                    "guard_retention",
                    "guard_passing",
                    "side_control",
                    "mount",
                    "back_control",
                    "turtle",
                    "escapes",
                    "armbar",
                    "triangle",
                    "kimura",
                    "chokes",
                    "leg_entanglements",
                    name="system",
                    native_enum=False,
                    length=40,
                )
            ),
            nullable=False,
        ),
        sa.Column("is_custom_lane", sa.Boolean(), nullable=False),
        sa.Column("games_per_class", sa.Integer(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=True),
        sa.Column("is_draft", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "games_per_class BETWEEN 1 AND 6", name=op.f("ck_week_plans_games_per_class_range")
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_week_plans_coach_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["users.id"], name=op.f("fk_week_plans_partner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_week_plans")),
        sa.UniqueConstraint(
            "coach_id", "week_start", name=op.f("uq_week_plans_coach_id_week_start")
        ),
    )
    op.create_index(op.f("ix_week_plans_partner_id"), "week_plans", ["partner_id"], unique=False)
    op.create_table(
        "game_usages",
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("gym_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_game_usages_game_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["gym_id"], ["gyms.id"], name=op.f("fk_game_usages_gym_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("game_id", "gym_id", name=op.f("pk_game_usages")),
    )
    op.create_index(op.f("ix_game_usages_gym_id"), "game_usages", ["gym_id"], unique=False)
    op.create_table(
        "class_drafts",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("base_game_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("game_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("replaced_game_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("unmatched_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["class_sessions.id"],
            name=op.f("fk_class_drafts_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["week_plans.id"], name=op.f("fk_class_drafts_plan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("class_id", name=op.f("pk_class_drafts")),
    )
    op.create_index(op.f("ix_class_drafts_plan_id"), "class_drafts", ["plan_id"], unique=False)
    op.create_table(
        "class_games",
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["class_sessions.id"],
            name=op.f("fk_class_games_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_class_games_game_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("class_id", "game_id", name=op.f("pk_class_games")),
    )
    op.create_index(op.f("ix_class_games_game_id"), "class_games", ["game_id"], unique=False)
    op.create_table(
        "training_log_games",
        sa.Column("log_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"],
            ["games.id"],
            name=op.f("fk_training_log_games_game_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["log_id"],
            ["training_logs.id"],
            name=op.f("fk_training_log_games_log_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("log_id", "game_id", name=op.f("pk_training_log_games")),
    )
    op.create_index(
        op.f("ix_training_log_games_game_id"), "training_log_games", ["game_id"], unique=False
    )
