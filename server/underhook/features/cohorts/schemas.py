from uuid import UUID

from pydantic import Field

from underhook.core.schemas import ApiModel, SingleLineText


class CohortRequest(ApiModel):
    name: SingleLineText = Field(min_length=1, max_length=60)
    member_ids: list[UUID] = Field(max_length=2000)


class CohortResponse(ApiModel):
    id: UUID
    name: str
    member_ids: list[UUID]
