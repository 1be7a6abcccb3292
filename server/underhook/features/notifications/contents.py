"""One model per kind of notification. The app renders the text in the reader's language.

These are stored as JSON: a new field needs a default, and a renamed field needs a migration.
"""

from typing import Literal

from underhook.core.schemas import ApiModel


class MemberJoinedContent(ApiModel):
    kind: Literal["member_joined"] = "member_joined"


NotificationContent = MemberJoinedContent
