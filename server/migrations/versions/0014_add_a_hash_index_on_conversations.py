"""Add a hash index on conversations"""

from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_index(
        op.f("ix_conversations_id"), "conversations", ["id"], unique=False, postgresql_using="hash"
    )
