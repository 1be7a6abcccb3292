from datetime import datetime
from uuid import UUID

from pydantic import Field

from underhook.core.schemas import ApiModel, Instant
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.notifications.contents import NotificationContent


class NotificationResponse(ApiModel):
    id: UUID
    actor: PersonResponse | None
    content: NotificationContent
    created_at: datetime
    read_at: datetime | None


class UnreadCountResponse(ApiModel):
    unread_count: int


class MarkNotificationsReadRequest(ApiModel):
    created_until: Instant = Field(description="createdAt of the newest notification on screen")
