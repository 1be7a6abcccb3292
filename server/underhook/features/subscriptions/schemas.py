from datetime import datetime
from uuid import UUID

from pydantic import Field

from underhook.core.schemas import ApiModel, CalendarDate
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.subscriptions.models import SubscriptionSource


class RedeemPurchaseRequest(ApiModel):
    receipt: str = Field(min_length=1, max_length=100_000)


class GrantAccessRequest(ApiModel):
    user_ids: list[UUID] | None = Field(
        min_length=1, max_length=500, description="Null grants to every member of the gym"
    )
    last_date: CalendarDate = Field(description="Access ends with this day, in gym time")


class SubscriptionResponse(ApiModel):
    coach_id: UUID
    source: SubscriptionSource
    is_current: bool
    expires_at: datetime


class SubscriberResponse(SubscriptionResponse):
    user: PersonResponse


class AccessRequestResponse(ApiModel):
    user: PersonResponse
    created_at: datetime
