from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from underhook.core.enums import System
from underhook.core.schemas import ApiModel, remove_duplicates
from underhook.features.games.schemas import GameSummary
from underhook.features.schedule.schemas import ClassSummaryResponse


class GameSelection(ApiModel):
    """The focus and the source, which together select the games that a plan draws from."""

    systems: Annotated[list[System], AfterValidator(remove_duplicates)] = Field(
        default_factory=list,
        max_length=len(System),
        description="Empty selects every system that is allowed outside the custom lane",
    )
    is_custom_lane: bool = False
    partner_id: UUID | None = Field(default=None, description="Null selects the caller's library")

    @model_validator(mode="after")
    def validate_systems(self) -> Self:
        if self.is_custom_lane:
            if not self.systems:
                raise ValueError("isCustomLane requires at least one item in systems")
        elif len(self.systems) > 1 or System.LEG_ENTANGLEMENTS in self.systems:
            raise ValueError("Several systems, or leg_entanglements, require isCustomLane")
        return self


class PlanSettingsRequest(GameSelection):
    games_per_class: int = Field(ge=1, le=6)


class PlanSettings(ApiModel):
    systems: list[System]
    is_custom_lane: bool
    partner_id: UUID | None
    games_per_class: int


class PhaseCountsResponse(ApiModel):
    warmup: int = 0
    drill: int = 0
    positional: int = 0
    live: int = 0


class PlannedClassResponse(ApiModel):
    class_session: ClassSummaryResponse
    current_games: list[GameSummary] = Field(description="The games that the class has now")
    planned_games: list[GameSummary] = Field(description="The games that it has after Commit")
    unmatched_count: int = Field(description="The number of slots that no game matched")
    allows_leg_entanglements: bool
    is_outdated: bool = Field(
        description="The class's games changed, or a planned game can no longer be added. "
        "Commit is refused until the plan is refreshed."
    )


class WeekPlanResponse(ApiModel):
    week_start: date
    settings: PlanSettings | None = Field(description="Null if the week has no plan")
    is_draft: bool
    classes: list[PlannedClassResponse]
