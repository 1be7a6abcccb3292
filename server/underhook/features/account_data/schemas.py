from datetime import datetime
from typing import Any

from pydantic import Field

from underhook.core.schemas import ApiModel


class OwnedGymSummary(ApiModel):
    name: str
    member_count: int = Field(description="Excludes the coach")
    video_count: int
    subscriber_count: int


class AccountSummaryResponse(ApiModel):
    log_count: int
    xp: int
    child_count: int
    has_store_subscription: bool
    owned_gym: OwnedGymSummary | None


class DataExportResponse(ApiModel):
    exported_at: datetime
    sections: dict[str, list[dict[str, Any]]] = Field(description="Empty sections are omitted")
