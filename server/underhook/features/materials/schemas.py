from typing import Literal
from uuid import UUID

from underhook.core.schemas import ApiModel
from underhook.features.library.schemas import VideoSummary


class VideoMaterial(ApiModel):
    type: Literal["video"] = "video"
    id: UUID
    video: VideoSummary


MaterialResponse = VideoMaterial


class MaterialListResponse(ApiModel):
    items: list[MaterialResponse]
