from typing import TypeVar
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.classroom.defaults import create_missing_classrooms
from underhook.features.classroom.models import Classroom, ClassroomLabel
from underhook.features.subscriptions.access import require_access, select_subscribed_coach_ids

LabelT = TypeVar("LabelT", bound=ClassroomLabel)


async def load_visible_classroom(
    session: AsyncSession, member: Member, coach_id: UUID
) -> Classroom:
    """Load, with its coach, a classroom whose cover and upsell the member may see."""
    statement = (
        select(Classroom)
        .where(
            Classroom.coach_id == coach_id,
            or_(
                Classroom.coach_id == member.coach_id,
                Classroom.is_listed,
                Classroom.coach_id.in_(select_subscribed_coach_ids(member.id)),
            ),
        )
        .options(joinedload(Classroom.coach))
    )
    classroom = await session.scalar(statement)
    if classroom is None:
        await create_missing_classrooms(session, [coach_id])
        classroom = await session.scalar(statement)
    if classroom is None:
        raise NotFoundError("Classroom of coach", coach_id)
    return classroom


async def load_accessible_classroom(
    session: AsyncSession, member: Member, coach_id: UUID
) -> Classroom:
    """Load a classroom whose items and posts the member may open. Without access, raise 403."""
    classroom = await load_visible_classroom(session, member, coach_id)
    await require_access(session, member.id, coach_id)
    return classroom


async def lock_own_classroom(session: AsyncSession, coach_id: UUID) -> Classroom:
    """Serialize the edits of one classroom."""
    await create_missing_classrooms(session, [coach_id])
    return await session.get_one(Classroom, coach_id, with_for_update={"key_share": True})


async def find_label(
    session: AsyncSession, model: type[LabelT], coach_id: UUID, label_id: UUID
) -> LabelT | None:
    """Return None if `label_id` is unused. Raise 404 if it belongs to another classroom."""
    label = await session.get(model, label_id)
    if label and label.coach_id != coach_id:
        raise NotFoundError(model.__name__, label_id)
    return label


async def load_label(
    session: AsyncSession, model: type[LabelT], coach_id: UUID, label_id: UUID
) -> LabelT:
    label = await find_label(session, model, coach_id, label_id)
    if label is None:
        raise NotFoundError(model.__name__, label_id)
    return label
