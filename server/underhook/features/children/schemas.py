from typing import Annotated
from uuid import UUID

from pydantic import Field

from underhook.core.enums import ChildBelt
from underhook.core.schemas import ApiModel
from underhook.features.accounts.schemas import DisplayName, StripeCount

ChildAge = Annotated[int, Field(ge=3, le=17)]


class CreateChildRequest(ApiModel):
    id: UUID | None = Field(default=None, description="Repeating an id creates nothing more")
    name: DisplayName
    age: ChildAge


class UpdateChildRequest(ApiModel):
    name: DisplayName | None = None
    age: ChildAge | None = None


class ChildRankRequest(ApiModel):
    belt: ChildBelt
    stripes: StripeCount
    belt_progress_pct: int | None = Field(default=None, ge=0, le=100)


class ChildResponse(ApiModel):
    id: UUID
    name: str
    age: int
    belt: ChildBelt
    stripes: int
    belt_progress_pct: int | None = Field(
        default=None,
        exclude_if=lambda value: value is None,
        description="Absent if it is not set, or if the gym hides it from the caller",
    )
