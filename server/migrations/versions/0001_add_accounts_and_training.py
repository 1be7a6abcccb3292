"""Add accounts and training"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_hash_expires_at"),
        "rate_limit_events",
        ["key_hash", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("student", "coach", "parent", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("gym_id", sa.Uuid(), nullable=True),
        sa.Column("joined_gym_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("en", "fr-CA", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "active_view",
            sa.Enum("student", "gym", "family", name="activeview", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "belt",
            sa.Enum(
                "white",
                "blue",
                "purple",
                "brown",
                "black",
                name="adultbelt",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("stripes", sa.Integer(), nullable=False),
        sa.Column("weekly_goal", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("streak_days", sa.Integer(), nullable=False),
        sa.Column("last_training_date", sa.Date(), nullable=True),
        sa.CheckConstraint("stripes BETWEEN 0 AND 4", name=op.f("ck_users_stripes_range")),
        sa.CheckConstraint("xp >= 0", name=op.f("ck_users_xp_not_negative")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_gym_id_search_text_id"),
        "users",
        ["gym_id", "search_text", "id"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "gyms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("owner_coach_id", sa.Uuid(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_coach_id"],
            ["users.id"],
            name=op.f("fk_gyms_owner_coach_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gyms")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_gyms_invite_code")),
        sa.UniqueConstraint("owner_coach_id", name=op.f("uq_gyms_owner_coach_id")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "skill_levels",
        sa.Column("user_id", sa.Uuid(), nullable=False),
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
        sa.Column("points", sa.Integer(), nullable=False),
        sa.CheckConstraint("points >= 0", name=op.f("ck_skill_levels_points_not_negative")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_skill_levels_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "system", name=op.f("pk_skill_levels")),
    )
    op.create_table(
        "training_log_tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("log_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_training_log_tombstones_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "log_id", name=op.f("pk_training_log_tombstones")),
    )
    op.create_table(
        "xp_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source_type",
            sa.Enum(
                "training_log",
                "path_step",
                "challenge",
                name="xpsourcetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column("skill_points", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("earned_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_xp_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "source_type", "source_id", name=op.f("pk_xp_entries")),
    )
    op.create_index(
        op.f("ix_xp_entries_user_id_earned_on"),
        "xp_entries",
        ["user_id", "earned_on"],
        unique=False,
        postgresql_include=["xp"],
    )
    op.create_table(
        "training_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("gym_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column(
            "attire",
            sa.Enum("gi", "no_gi", name="attire", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "went_well",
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
        sa.Column(
            "struggled_with",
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
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "duration_min BETWEEN 1 AND 600", name=op.f("ck_training_logs_duration_range")
        ),
        sa.ForeignKeyConstraint(
            ["gym_id"], ["gyms.id"], name=op.f("fk_training_logs_gym_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_training_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_training_logs")),
    )
    op.create_index(
        op.f("ix_training_logs_gym_id_date"), "training_logs", ["gym_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_training_logs_user_id_date_created_at_id"),
        "training_logs",
        ["user_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "rolls",
        sa.Column("log_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("partner", sa.Text(), nullable=False),
        sa.Column(
            "result",
            sa.Enum("win", "loss", "draw", "flow", name="rollresult", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["log_id"], ["training_logs.id"], name=op.f("fk_rolls_log_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("log_id", "sort_index", name=op.f("pk_rolls")),
    )
    op.create_foreign_key(
        op.f("fk_users_gym_id"), "users", "gyms", ["gym_id"], ["id"], ondelete="SET NULL"
    )
