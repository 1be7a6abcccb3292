from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from underhook.core.enums import System
from underhook.core.schemas import (
    ApiModel,
    MultilineText,
    SingleLineText,
    TypedCode,
    remove_duplicates,
)
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.games.models import GamePhase

WinCondition = Annotated[SingleLineText, Field(min_length=1, max_length=160)]
Tag = Annotated[SingleLineText, Field(min_length=1, max_length=30)]
TagList = Annotated[list[Tag], Field(max_length=10), AfterValidator(remove_duplicates)]


class GameRequest(ApiModel):
    title: SingleLineText = Field(min_length=1, max_length=80)
    description: MultilineText = Field(max_length=4000)
    system: System
    phase: GamePhase
    win_conditions: list[WinCondition] = Field(min_length=1, max_length=5)
    tags: TagList = Field(default_factory=list)
    start_position: SingleLineText = Field(default="", max_length=200)
    round_length_sec: int | None = Field(default=None, ge=30, le=1800)


class CreateGameRequest(GameRequest):
    id: UUID | None = Field(default=None, description="Repeating an id creates no second game")


class ArchiveGameRequest(ApiModel):
    is_archived: bool


class GameSummary(ApiModel):
    id: UUID
    title: str
    system: System
    phase: GamePhase
    round_length_sec: int | None


class GameResponse(GameSummary):
    owner_coach_id: UUID | None
    description: str
    win_conditions: list[str]
    tags: list[str]
    start_position: str
    is_archived: bool


class GameDetailResponse(GameResponse):
    owner_name: str | None
    is_used: bool = Field(description="Deleting a used game archives it")
    is_plannable: bool = Field(description="Whether the caller may add the game to a class")


class LinkPartnerRequest(ApiModel):
    code: TypedCode


class PartnerResponse(ApiModel):
    coach: PersonResponse
    gym_name: str
    game_count: int


class PartnerCodeResponse(ApiModel):
    code: str
