from underhook.features.chat.schemas import ConversationReference, MessageResponse
from underhook.features.realtime.events import ServerEvent

CONVERSATION_UPDATED = ServerEvent("conversation:updated", ConversationReference)
MESSAGE_NEW = ServerEvent("message:new", MessageResponse)
MESSAGE_UPDATED = ServerEvent("message:updated", MessageResponse)
