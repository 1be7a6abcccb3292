"""Tabs and discussion categories."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode, NotFoundError
from underhook.features.classroom.access import find_label, lock_own_classroom
from underhook.features.classroom.models import ClassroomCategory, ClassroomLabel, ClassroomTab
from underhook.features.classroom.placement import move_all_items
from underhook.features.classroom.schemas import MAX_LABEL_COUNT, LabelKind

MODEL_BY_KIND: dict[LabelKind, type[ClassroomLabel]] = {
    LabelKind.TABS: ClassroomTab,
    LabelKind.CATEGORIES: ClassroomCategory,
}


async def list_labels(
    session: AsyncSession, coach_id: UUID, kind: LabelKind
) -> list[ClassroomLabel]:
    model = MODEL_BY_KIND[kind]
    statement = select(model).where(model.coach_id == coach_id).order_by(model.sort_index)
    return list(await session.scalars(statement))


async def save_label(
    session: AsyncSession, coach_id: UUID, kind: LabelKind, label_id: UUID, name: str
) -> ClassroomLabel:
    """Rename a label, or add it after the others."""
    await lock_own_classroom(session, coach_id)
    model = MODEL_BY_KIND[kind]
    label = await find_label(session, model, coach_id, label_id)
    if label is None:
        labels = await list_labels(session, coach_id, kind)
        if len(labels) >= MAX_LABEL_COUNT:
            message = f"A classroom has at most {MAX_LABEL_COUNT} {kind}"
            raise ApiError(409, ErrorCode.LIST_FULL, message)
        sort_index = labels[-1].sort_index + 1 if labels else 0
        label = model(id=label_id, coach_id=coach_id, sort_index=sort_index)
    label.name = name
    session.add(label)
    return label


async def reorder_labels(
    session: AsyncSession, coach_id: UUID, kind: LabelKind, label_ids: list[UUID]
) -> None:
    await lock_own_classroom(session, coach_id)
    label_by_id = {label.id: label for label in await list_labels(session, coach_id, kind)}
    if missing_ids := set(label_ids) - label_by_id.keys():
        raise NotFoundError(MODEL_BY_KIND[kind].__name__, min(missing_ids))
    for sort_index, label_id in enumerate(dict.fromkeys([*label_ids, *label_by_id])):
        label_by_id[label_id].sort_index = sort_index


async def delete_label(
    session: AsyncSession, coach_id: UUID, kind: LabelKind, label_id: UUID
) -> None:
    """Delete a label. A tab's items move to the first remaining tab."""
    await lock_own_classroom(session, coach_id)
    label = await find_label(session, MODEL_BY_KIND[kind], coach_id, label_id)
    if label is None:
        return
    if kind == LabelKind.TABS:
        other_tabs = [tab for tab in await list_labels(session, coach_id, kind) if tab is not label]
        if not other_tabs:
            raise ApiError(409, ErrorCode.LAST_CLASSROOM_TAB, f"Tab {label_id} is the only tab")
        await move_all_items(session, label_id, other_tabs[0].id)
    await session.delete(label)
