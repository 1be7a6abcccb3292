"""A coach's edits to their own classroom."""

from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Transaction
from underhook.features.accounts.access import CurrentCoach
from underhook.features.classroom import labels, placement, service
from underhook.features.classroom.schemas import (
    ClassroomRequest,
    ItemPlacementRequest,
    LabelKind,
    LabelOrderRequest,
    LabelRequest,
    LabelResponse,
)

router = APIRouter(prefix="/classroom", tags=["classroom"])


@router.put("", status_code=204)
async def update_classroom(
    session: Transaction, coach: CurrentCoach, body: ClassroomRequest
) -> None:
    await service.update_classroom(session, coach.id, body)


@router.put("/labels/{kind}", status_code=204)
async def reorder_classroom_labels(
    session: Transaction, coach: CurrentCoach, kind: LabelKind, body: LabelOrderRequest
) -> None:
    await labels.reorder_labels(session, coach.id, kind, body.ids)


@router.put("/labels/{kind}/{id}")
async def save_classroom_label(
    session: Transaction, coach: CurrentCoach, kind: LabelKind, id: UUID, body: LabelRequest
) -> LabelResponse:
    label = await labels.save_label(session, coach.id, kind, id, body.name)
    return LabelResponse.model_validate(label)


@router.delete("/labels/{kind}/{id}", status_code=204)
async def delete_classroom_label(
    session: Transaction, coach: CurrentCoach, kind: LabelKind, id: UUID
) -> None:
    await labels.delete_label(session, coach.id, kind, id)


@router.put("/items/{id}", status_code=204)
async def save_classroom_item(
    session: Transaction, coach: CurrentCoach, id: UUID, body: ItemPlacementRequest
) -> None:
    await placement.save_item(session, coach.id, id, body)


@router.delete("/items/{id}", status_code=204)
async def remove_classroom_item(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    await placement.remove_item(session, coach.id, id)
