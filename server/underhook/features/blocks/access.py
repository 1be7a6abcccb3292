from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from underhook.features.blocks.models import Block

UserIdOperand = UUID | SQLColumnExpression[Any]


def build_not_blocked_filter(
    *, viewer_id: UserIdOperand, author_id: UserIdOperand
) -> ColumnElement[bool]:
    """Match rows where `viewer_id` has not blocked `author_id`. Each is a value or a column."""
    is_blocked = exists().where(Block.blocker_id == viewer_id, Block.blocked_id == author_id)
    return ~is_blocked.correlate_except(Block)
