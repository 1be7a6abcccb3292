from typing import Literal
from uuid import UUID

from underhook.core.schemas import ApiModel
from underhook.features.games.schemas import GameSummary
from underhook.features.library.schemas import VideoSummary
from underhook.features.paths.schemas import PathFields, PathStepSummary


class VideoMaterial(ApiModel):
    type: Literal["video"] = "video"
    id: UUID
    video: VideoSummary


class GameMaterial(ApiModel):
    type: Literal["game"] = "game"
    id: UUID
    game: GameSummary


class PathStepMaterial(ApiModel):
    type: Literal["path_step"] = "path_step"
    id: UUID
    path: PathFields
    step: PathStepSummary


MaterialResponse = VideoMaterial | GameMaterial | PathStepMaterial


class MaterialListResponse(ApiModel):
    items: list[MaterialResponse]
