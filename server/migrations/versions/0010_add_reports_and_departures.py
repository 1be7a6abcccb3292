"""Add reports and departures"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "post",
                "reply",
                "message",
                "challenge_entry",
                "assistant_answer",
                "advice",
                name="reportkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "inappropriate",
                "unsafe",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reports_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_reports_coach_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_reports_media_id"), ondelete="RESTRICT"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id", "kind", "subject_id", name=op.f("uq_reports_reporter_id_kind_subject_id")
        ),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_reports_coach_id_created_at_id"),
        "reports",
        ["coach_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_reports_media_id"), "reports", ["media_id"], unique=False)
    op.alter_column("games", "owner_coach_id", existing_type=sa.UUID(), nullable=True)
    op.add_column("users", sa.Column("former_gym_name", sa.Text(), nullable=True))
    op.add_column(
        "users",
        sa.Column(
            "departure_reason",
            sa.Enum(
                "left",
                "removed",
                "gym_closed",
                name="departurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
    )
