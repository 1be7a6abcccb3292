from datetime import date
from uuid import UUID

from pydantic import Field

from underhook.core.schemas import ApiModel
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.summaries.models import SummaryPeriod
from underhook.features.training.struggles import TopStruggleResponse


class TrainingTotals(ApiModel):
    session_count: int
    roll_count: int
    duration_min: int


class SummaryResponse(TrainingTotals):
    id: UUID
    period: SummaryPeriod
    period_start: date
    participant_count: int
    check_in_count: int
    top_struggle: TopStruggleResponse | None


class SummaryParticipantResponse(TrainingTotals):
    id: UUID = Field(validation_alias="user_id")
    person: PersonResponse
