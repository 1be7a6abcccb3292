from underhook.core.schemas import ApiModel
from underhook.features.realtime.events import ServerEvent


class NewNotificationEvent(ApiModel):
    kind: str


NOTIFICATION_NEW = ServerEvent("notification:new", NewNotificationEvent)
