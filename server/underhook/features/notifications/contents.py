"""One model per kind of notification. The app renders the text in the reader's language.

These are stored as JSON: a new field needs a default, and a renamed field needs a migration.
"""

import datetime as dt
from typing import Literal
from uuid import UUID

from underhook.core.enums import AdultBelt, ChildBelt, System
from underhook.core.schemas import ApiModel, WallClockTime


class MemberJoinedContent(ApiModel):
    kind: Literal["member_joined"] = "member_joined"


class MembershipEndedContent(ApiModel):
    kind: Literal["membership_ended"] = "membership_ended"
    gym_name: str


class PartnerLinkedContent(ApiModel):
    kind: Literal["partner_linked"] = "partner_linked"


class ReportReceivedContent(ApiModel):
    kind: Literal["report_received"] = "report_received"


class NotifiedClass(ApiModel):
    """A class as it was when the notification was created."""

    id: UUID
    name: str
    date: dt.date
    start_time: WallClockTime
    duration_min: int


class NotifiedChild(ApiModel):
    id: UUID
    name: str


class ClassChangedContent(ApiModel):
    kind: Literal["class_changed"] = "class_changed"
    class_session: NotifiedClass
    previous_start_time: WallClockTime


class ClassCancelledContent(ApiModel):
    kind: Literal["class_cancelled"] = "class_cancelled"
    class_session: NotifiedClass


class SeriesEndedContent(ApiModel):
    """`class_session` is the first class that was removed."""

    kind: Literal["series_ended"] = "series_ended"
    class_session: NotifiedClass


class WaitlistPromotedContent(ApiModel):
    kind: Literal["waitlist_promoted"] = "waitlist_promoted"
    class_session: NotifiedClass
    child: NotifiedChild | None


class BookingRemovedContent(ApiModel):
    kind: Literal["booking_removed"] = "booking_removed"
    class_session: NotifiedClass
    child: NotifiedChild | None


class AccessRequestedContent(ApiModel):
    kind: Literal["access_requested"] = "access_requested"


class AccessGrantedContent(ApiModel):
    kind: Literal["access_granted"] = "access_granted"


class ChallengePostedContent(ApiModel):
    kind: Literal["challenge_posted"] = "challenge_posted"
    challenge_id: UUID
    title: str


class ChallengeEntryRemovedContent(ApiModel):
    kind: Literal["challenge_entry_removed"] = "challenge_entry_removed"
    challenge_id: UUID
    title: str


class NotifiedThread(ApiModel):
    """Holds no text of the post, because a notification outlasts its reader's access."""

    coach_id: UUID
    post_id: UUID


class PostMentionedContent(NotifiedThread):
    kind: Literal["post_mentioned"] = "post_mentioned"


class PostRepliedContent(NotifiedThread):
    kind: Literal["post_replied"] = "post_replied"


class FocusAssignedContent(ApiModel):
    kind: Literal["focus_assigned"] = "focus_assigned"
    area: str
    system: System | None
    week_start: dt.date


class RankChangedContent(ApiModel):
    kind: Literal["rank_changed"] = "rank_changed"
    belt: AdultBelt
    stripes: int


class ChildRankChangedContent(ApiModel):
    """Holds no belt progress, because the coach can hide it later."""

    kind: Literal["child_rank_changed"] = "child_rank_changed"
    child: NotifiedChild
    belt: ChildBelt
    stripes: int


class CheckInReceivedContent(ApiModel):
    kind: Literal["check_in_received"] = "check_in_received"
    mood: int


class CheckInRepliedContent(ApiModel):
    kind: Literal["check_in_replied"] = "check_in_replied"


NotificationContent = (
    AccessGrantedContent
    | AccessRequestedContent
    | BookingRemovedContent
    | ChallengeEntryRemovedContent
    | ChallengePostedContent
    | PostMentionedContent
    | PostRepliedContent
    | ChildRankChangedContent
    | ClassCancelledContent
    | ClassChangedContent
    | MemberJoinedContent
    | MembershipEndedContent
    | PartnerLinkedContent
    | ReportReceivedContent
    | SeriesEndedContent
    | WaitlistPromotedContent
    | FocusAssignedContent
    | RankChangedContent
    | CheckInReceivedContent
    | CheckInRepliedContent
)
