from dataclasses import dataclass, field
from datetime import timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.gyms import SeedGym
from underhook.core.clock import get_utc_now
from underhook.features.accounts.models import User
from underhook.features.chat.conversations import advance_read_position, create_conversation
from underhook.features.chat.models import Message, Reaction, ReactionKind
from underhook.features.chat.schemas import CreateConversationRequest

MINUTES_PER_DAY = 24 * 60


@dataclass(frozen=True)
class SeedMessage:
    age_minutes: int
    sender: User
    body: str
    reactions: dict[ReactionKind, list[User]] = field(default_factory=dict)


async def seed_conversation(
    session: AsyncSession,
    seed: SeedGym,
    name: str | None,
    users: list[User],
    messages: list[SeedMessage],
    unread_count: int = 0,
) -> None:
    """Create a conversation of `users`, who have not read the last `unread_count` messages."""
    request = CreateConversationRequest(member_ids=[user.id for user in users], name=name)
    conversation = await create_conversation(session, seed.build_member(users[0]), request)
    for seed_message in messages:
        conversation.last_sequence += 1
        conversation.last_activity_at = get_utc_now() - timedelta(minutes=seed_message.age_minutes)
        message = Message(
            id=uuid4(),
            conversation_id=conversation.id,
            sequence=conversation.last_sequence,
            sender_id=seed_message.sender.id,
            body=seed_message.body,
            created_at=conversation.last_activity_at,
        )
        session.add(message)
        await advance_read_position(session, conversation, message.sender_id, message.sequence)
        session.add_all(
            Reaction(message_id=message.id, user_id=user.id, kind=kind)
            for kind, reacting_users in seed_message.reactions.items()
            for user in reacting_users
        )
    for user in users:
        await advance_read_position(session, conversation, user.id, len(messages) - unread_count)


async def seed_groups(session: AsyncSession, seed: SeedGym) -> None:
    coach, (marie, david) = seed.coach, seed.parents[:2]
    alex, jonas, renata, priya, marco = seed.students[:5]
    team_messages = [
        SeedMessage(MINUTES_PER_DAY + 50, jonas, "Anyone up for extra rounds before the Open?"),
        SeedMessage(MINUTES_PER_DAY + 44, renata, "Always. Six minutes, starting on the feet."),
        SeedMessage(19, coach, "Registration closes Friday: example.com/open"),
        SeedMessage(18, coach, "Who needs a ride on Saturday?"),
        SeedMessage(16, alex, "I have two free seats.", {ReactionKind.THUMBS_UP: [coach, priya]}),
        SeedMessage(15, priya, "I’ll take one, thanks!"),
        SeedMessage(9, marco, "Save me the other. I’ll bring the coffee."),
    ]
    gym_messages = [
        SeedMessage(
            2 * MINUTES_PER_DAY + 90,
            coach,
            "New mats go in on Sunday after open mat. Extra hands are welcome, and pizza is on me.",
            {ReactionKind.THUMBS_UP: seed.students[:9], ReactionKind.FIRE: seed.students[9:12]},
        ),
        SeedMessage(2 * MINUTES_PER_DAY + 20, marco, "Someone left a blue A2 gi top by the door."),
        SeedMessage(2 * MINUTES_PER_DAY, jonas, "Mine. Again.", {ReactionKind.LAUGH: [renata]}),
    ]
    parent_messages = [
        SeedMessage(300, coach, "Stripe day is coming up. Parents are welcome to watch."),
        SeedMessage(280, marie, "Léo has been counting the days.", {ReactionKind.HEART: [coach]}),
        SeedMessage(240, david, "Can grandparents come too?"),
    ]
    team, parents = [coach, *seed.students[:8]], [coach, *seed.parents]
    await seed_conversation(session, seed, "Competition team", team, team_messages, 2)
    await seed_conversation(
        session, seed, "Northside adults", [coach, *seed.students], gym_messages
    )
    await seed_conversation(session, seed, "Kids class parents", parents, parent_messages, 1)


async def seed_direct_conversations(session: AsyncSession, seed: SeedGym) -> None:
    coach, alex, priya = seed.coach, seed.students[0], seed.students[3]
    coach_messages = [
        SeedMessage(190, alex, "I keep getting flattened in side control. What should I fix?"),
        SeedMessage(130, coach, "Frames first, then hips. Come ten minutes early and we’ll drill."),
    ]
    partner_messages = [
        SeedMessage(MINUTES_PER_DAY + 12, priya, "Your knee shield was a real problem tonight."),
        SeedMessage(MINUTES_PER_DAY, alex, "Finally! Rematch next class?"),
    ]
    await seed_conversation(session, seed, None, [alex, coach], coach_messages, 1)
    await seed_conversation(session, seed, None, [priya, alex], partner_messages)


async def seed_conversations(session: AsyncSession, seed: SeedGym) -> None:
    await seed_groups(session, seed)
    await seed_direct_conversations(session, seed)
