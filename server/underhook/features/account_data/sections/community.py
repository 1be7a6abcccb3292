from sqlalchemy import select

from underhook.features.account_data.sections.expressions import (
    USER_ID,
    Statement,
    select_user_name,
)
from underhook.features.accounts.models import User
from underhook.features.blocks.models import Block
from underhook.features.challenges.models import Challenge, ChallengeEntry
from underhook.features.chat.models import Conversation, Message, Participant, Reaction
from underhook.features.classroom.models import ClassroomVisit
from underhook.features.discussions.models import Post, PostFollower, PostLike, PostUserLink
from underhook.features.moderation.models import Report
from underhook.features.notifications.models import Notification
from underhook.features.subscriptions.models import AccessRequest, Subscription


def select_linked_posts(model: type[PostUserLink]) -> Statement:
    """Identify each post by its time and author. Its text belongs to the author."""
    return (
        select(Post.created_at.label("posted_at"), select_user_name("author", Post.author_id))
        .join(model, model.post_id == Post.id)
        .where(model.user_id == USER_ID)
    )


GROUP_NAME = Conversation.name.label("group")
PEER_NAME = (
    select(User.display_name)
    .where(
        User.id.in_([Conversation.first_user_id, Conversation.second_user_id]), User.id != USER_ID
    )
    .label("direct_chat_with")
)

COMMUNITY_SECTIONS: dict[str, Statement] = {
    "conversations": (
        select(GROUP_NAME, PEER_NAME, Participant.is_muted)
        .join_from(Participant, Conversation)
        .where(Participant.user_id == USER_ID)
    ),
    "sentMessages": (
        select(Message.created_at, GROUP_NAME, PEER_NAME, Message.body)
        .join_from(Message, Conversation)
        .where(Message.sender_id == USER_ID, Message.body.is_not(None))
    ),
    "reactions": select(Reaction.created_at, Reaction.kind).where(Reaction.user_id == USER_ID),
    "posts": (
        select(
            Post.created_at,
            select_user_name("coach", Post.coach_id),
            Post.parent_post_id.is_not(None).label("is_reply"),
            Post.body,
            Post.edited_at,
        ).where(Post.author_id == USER_ID)
    ),
    "likedPosts": select_linked_posts(PostLike),
    "followedPosts": select_linked_posts(PostFollower),
    "challengeEntries": (
        select(
            ChallengeEntry.created_at,
            Challenge.title.label("challenge"),
            ChallengeEntry.caption,
            ChallengeEntry.earned_xp,
        )
        .join_from(ChallengeEntry, Challenge)
        .where(ChallengeEntry.user_id == USER_ID)
    ),
    "subscriptions": (
        select(
            Subscription.expires_at,
            select_user_name("coach", Subscription.coach_id),
            Subscription.source,
            Subscription.is_active,
        ).where(Subscription.user_id == USER_ID)
    ),
    "accessRequests": (
        select(AccessRequest.created_at, select_user_name("coach", AccessRequest.coach_id)).where(
            AccessRequest.user_id == USER_ID
        )
    ),
    "classroomVisits": (
        select(ClassroomVisit.visited_at, select_user_name("coach", ClassroomVisit.coach_id)).where(
            ClassroomVisit.user_id == USER_ID
        )
    ),
    "notifications": (
        select(
            Notification.created_at,
            Notification.content["kind"].label("kind"),
            select_user_name("sender", Notification.actor_id),
            Notification.read_at,
        ).where(Notification.user_id == USER_ID)
    ),
    "blockedMembers": (
        select(Block.created_at, select_user_name("member", Block.blocked_id)).where(
            Block.blocker_id == USER_ID
        )
    ),
    "openReports": (
        select(Report.created_at, Report.kind, Report.reason, Report.note).where(
            Report.reporter_id == USER_ID
        )
    ),
}
