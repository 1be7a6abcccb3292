from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from underhook.core.schemas import ApiModel, remove_duplicates


class ParentResourcesRequest(ApiModel):
    video_ids: Annotated[
        list[UUID],
        Field(max_length=50, description="In display order"),
        AfterValidator(remove_duplicates),
    ]
