"""Add parent resources and belt progress setting"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "parent_resources",
        sa.Column("gym_id", sa.Uuid(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["gym_id"], ["gyms.id"], name=op.f("fk_parent_resources_gym_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["video_id"],
            ["videos.id"],
            name=op.f("fk_parent_resources_video_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("gym_id", "video_id", name=op.f("pk_parent_resources")),
    )
    op.create_index(
        op.f("ix_parent_resources_video_id"), "parent_resources", ["video_id"], unique=False
    )
    op.add_column(
        "gyms",
        sa.Column(
            "show_belt_progress", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
    )
