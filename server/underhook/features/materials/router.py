from fastapi import APIRouter

from underhook.core.context import Context, Transaction
from underhook.core.schemas import SearchQuery
from underhook.features.accounts.access import CurrentCaller
from underhook.features.focus.service import find_named_system
from underhook.features.materials.cards import load_material_cards
from underhook.features.materials.schemas import MaterialListResponse
from underhook.features.materials.search import find_materials_by_system, find_materials_by_text

MATERIALS_PER_TYPE = 8

router = APIRouter(tags=["materials"])


@router.get("/materials")
async def list_materials(
    context: Context, session: Transaction, caller: CurrentCaller, area: SearchQuery
) -> MaterialListResponse:
    """List the videos, games and path steps that match a focus area."""
    if system := find_named_system(area):
        materials = await find_materials_by_system(session, caller.id, [system], MATERIALS_PER_TYPE)
    else:
        materials = await find_materials_by_text(session, caller.id, area)
    material_ids = [material.id for material in materials]
    cards = await load_material_cards(session, context.settings, caller.id, material_ids)
    return MaterialListResponse(items=[cards[id] for id in material_ids if id in cards])
