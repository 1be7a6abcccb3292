from fastapi import APIRouter

from underhook.core.context import Context, Transaction
from underhook.core.schemas import ItemList
from underhook.features.accounts.access import CurrentCoach, CurrentMember
from underhook.features.library.schemas import VideoSummary
from underhook.features.parent_resources import service
from underhook.features.parent_resources.schemas import ParentResourcesRequest

# With this tag, the app refetches the list after any change to a video or its watch progress.
router = APIRouter(tags=["videos"])


@router.get("/parent-resources")
async def list_parent_resources(
    context: Context, session: Transaction, member: CurrentMember
) -> ItemList[VideoSummary]:
    return ItemList(items=await service.list_parent_resources(session, context.settings, member))


@router.put("/parent-resources", status_code=204)
async def replace_parent_resources(
    session: Transaction, coach: CurrentCoach, body: ParentResourcesRequest
) -> None:
    await service.replace_parent_resources(session, coach, body.video_ids)
