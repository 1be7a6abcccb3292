from typing import Literal
from uuid import UUID

from underhook.core.schemas import ApiModel
from underhook.features.games.schemas import GameSummary
from underhook.features.library.schemas import VideoSummary


class VideoMaterial(ApiModel):
    type: Literal["video"] = "video"
    id: UUID
    video: VideoSummary


class GameMaterial(ApiModel):
    type: Literal["game"] = "game"
    id: UUID
    game: GameSummary


MaterialResponse = VideoMaterial | GameMaterial


class MaterialListResponse(ApiModel):
    items: list[MaterialResponse]
