import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from underhook.core.enums import System
from underhook.core.schemas import ApiModel
from underhook.features.materials.schemas import MaterialResponse


class AdviceStatus(StrEnum):
    NOT_REQUESTED = auto()
    GENERATING = auto()
    READY = auto()
    FAILED = auto()


class RecommendationReason(StrEnum):
    STRUGGLE = auto()
    FOCUS = auto()
    STRENGTH = auto()


class Recommendation(ApiModel):
    reason: RecommendationReason
    system: System
    materials: list[MaterialResponse]


class FeedbackResponse(ApiModel):
    id: UUID = Field(description="The id of the log")
    date: dt.date
    recommendations: list[Recommendation]
    advice_status: AdviceStatus
    advice: str | None
