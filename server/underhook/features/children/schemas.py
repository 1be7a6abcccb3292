from typing import Annotated
from uuid import UUID

from pydantic import Field

from underhook.core.schemas import ApiModel
from underhook.features.accounts.schemas import DisplayName, PersonResponse
from underhook.features.children.models import ChildBelt

ChildAge = Annotated[int, Field(ge=3, le=17)]


class CreateChildRequest(ApiModel):
    id: UUID | None = Field(default=None, description="Repeating an id creates nothing more")
    name: DisplayName
    age: ChildAge


class ChildResponse(ApiModel):
    id: UUID
    name: str
    age: int
    belt: ChildBelt
    stripes: int
    belt_progress_pct: int | None


class GymChildResponse(ChildResponse):
    parent: PersonResponse
