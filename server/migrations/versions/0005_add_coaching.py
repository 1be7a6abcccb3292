"""Add coaching"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "focus_assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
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
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"],
            ["users.id"],
            name=op.f("fk_focus_assignments_coach_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["student_id"],
            ["users.id"],
            name=op.f("fk_focus_assignments_student_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_focus_assignments")),
        sa.UniqueConstraint(
            "student_id", "week_start", name=op.f("uq_focus_assignments_student_id_week_start")
        ),
    )
    op.create_index(
        op.f("ix_focus_assignments_coach_id"), "focus_assignments", ["coach_id"], unique=False
    )
    op.create_table(
        "changed_days",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gym_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["gym_id"], ["gyms.id"], name=op.f("fk_changed_days_gym_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_changed_days")),
    )
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("gym_id", sa.Uuid(), nullable=True),
        sa.Column("mood", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reply_text", sa.Text(), nullable=True),
        sa.Column("replied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "is_unanswered",
            sa.Boolean(),
            sa.Computed("replied_at IS NULL", persisted=True),
            nullable=False,
        ),
        sa.CheckConstraint("mood BETWEEN 1 AND 5", name=op.f("ck_check_ins_mood_range")),
        sa.ForeignKeyConstraint(
            ["gym_id"], ["gyms.id"], name=op.f("fk_check_ins_gym_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_ins")),
    )
    op.create_index(
        op.f("ix_check_ins_gym_id_is_unanswered_created_at_id"),
        "check_ins",
        ["gym_id", "is_unanswered", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_check_ins_user_id_created_at_id"),
        "check_ins",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "cohorts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gym_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["gym_id"], ["gyms.id"], name=op.f("fk_cohorts_gym_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cohorts")),
    )
    op.create_index(op.f("ix_cohorts_gym_id"), "cohorts", ["gym_id"], unique=False)
    op.create_table(
        "leaderboard_unlocks",
        sa.Column("gym_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["gym_id"], ["gyms.id"], name=op.f("fk_leaderboard_unlocks_gym_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("gym_id", name=op.f("pk_leaderboard_unlocks")),
    )
    op.create_table(
        "summaries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("gym_id", sa.Uuid(), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "week", name="summaryperiod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("participant_count", sa.Integer(), nullable=False),
        sa.Column("session_count", sa.Integer(), nullable=False),
        sa.Column("roll_count", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("check_in_count", sa.Integer(), nullable=False),
        sa.Column("top_struggle", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["gym_id"], ["gyms.id"], name=op.f("fk_summaries_gym_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_summaries")),
        sa.UniqueConstraint(
            "gym_id", "period", "period_start", name=op.f("uq_summaries_gym_id_period_period_start")
        ),
    )
    op.create_table(
        "cohort_members",
        sa.Column("cohort_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["cohort_id"],
            ["cohorts.id"],
            name=op.f("fk_cohort_members_cohort_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cohort_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("cohort_id", "user_id", name=op.f("pk_cohort_members")),
    )
    op.create_index(op.f("ix_cohort_members_user_id"), "cohort_members", ["user_id"], unique=False)
    op.create_table(
        "summary_participants",
        sa.Column("summary_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_count", sa.Integer(), nullable=False),
        sa.Column("roll_count", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["summary_id"],
            ["summaries.id"],
            name=op.f("fk_summary_participants_summary_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_summary_participants_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("summary_id", "user_id", name=op.f("pk_summary_participants")),
    )
    op.create_index(
        op.f("ix_summary_participants_summary_id_duration_min_user_id"),
        "summary_participants",
        ["summary_id", "duration_min", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_summary_participants_user_id"), "summary_participants", ["user_id"], unique=False
    )
