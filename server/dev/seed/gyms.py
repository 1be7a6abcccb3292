from dataclasses import dataclass
from datetime import date, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import TEST_ACCOUNTS, SeedAccount
from underhook.core.clock import get_local_date, get_utc_now
from underhook.core.enums import AdultBelt
from underhook.core.text import normalize_search_text
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import Gym, Role, User
from underhook.features.accounts.service import get_or_create_user
from underhook.features.gyms.schemas import CreateGymRequest, OnboardingProfile
from underhook.features.gyms.service import add_member, create_gym
from underhook.features.notifications.contents import MemberJoinedContent
from underhook.features.notifications.service import notify_users

TIME_ZONE = "America/Toronto"
MEMBERSHIP_AGE = timedelta(days=200)

STUDENT_NAMES_BY_BELT = {
    AdultBelt.BROWN: ["Jonas Berg", "Renata Alves"],
    AdultBelt.PURPLE: ["Priya Nair", "Marco Bellini", "Hana Kobayashi", "Tariq Haddad"],
    AdultBelt.BLUE: [
        "Éléonore Côté",
        "Liam O’Connor",
        "Nadia Petrova",
        "Kwame Mensah",
        "Sofia Vargas",
        "Mathieu Gagnon",
        "Grace Kim",
    ],
    AdultBelt.WHITE: [
        "Sam Lee",
        "Éléonore Roy",
        "Noah Fischer",
        "Amara Okafor",
        "Jean-François Pelletier",
        "Mei Chen",
        "Owen Walsh",
        "Isabela Costa",
        "Arjun Patel",
        "Chloé Bergeron",
        "Yusuf Demir",
        "Tess Novak",
    ],
}
OTHER_PARENT_NAMES = ["David Nguyen", "Fatima Rahman", "Patrick Lavoie"]


@dataclass(frozen=True)
class SeedGym:
    """The seeded people. The test logins are first in `students` and in `parents`."""

    gym: Gym
    coach: User
    students: list[User]
    parents: list[User]
    partner_gym: Gym
    partner_coach: User
    today: date

    def build_member(self, user: User) -> Member:
        """Return the caller that services receive when `user` makes a request."""
        gym = self.gym if user.gym_id == self.gym.id else self.partner_gym
        return Member(user.id, uuid4(), gym.id, gym.owner_coach_id, gym.time_zone)


async def create_coach(
    session: AsyncSession, account: SeedAccount, gym_name: str
) -> tuple[User, Gym]:
    coach = await get_or_create_user(session, account.email)
    request = CreateGymRequest(
        name=gym_name,
        time_zone=TIME_ZONE,
        display_name=account.name,
        belt=AdultBelt.BLACK,
        stripes=1,
    )
    return coach, await create_gym(session, coach.id, request)


def build_email(name: str) -> str:
    email_by_name = {account.name: account.email for account in TEST_ACCOUNTS.values()}
    return email_by_name.get(name, f"{normalize_search_text(name).replace(' ', '.')}@example.com")


async def create_member(
    session: AsyncSession,
    gym: Gym,
    role: Role,
    name: str,
    belt: AdultBelt | None = None,
    stripes: int = 0,
) -> User:
    user = await get_or_create_user(session, build_email(name))
    add_member(user, gym, role, OnboardingProfile(display_name=name, belt=belt, stripes=stripes))
    user.joined_gym_at = gym.created_at
    return user


async def seed_gyms(session: AsyncSession) -> SeedGym:
    coach, gym = await create_coach(session, TEST_ACCOUNTS["coach"], "Northside BJJ")
    partner_coach, partner_gym = await create_coach(
        session, TEST_ACCOUNTS["partnerCoach"], "Harbour Grappling"
    )
    gym.created_at = get_utc_now() - MEMBERSHIP_AGE

    student_name = TEST_ACCOUNTS["student"].name
    students = [await create_member(session, gym, Role.STUDENT, student_name, AdultBelt.BLUE, 2)]
    for belt, names in STUDENT_NAMES_BY_BELT.items():
        for index, name in enumerate(names):
            students.append(await create_member(session, gym, Role.STUDENT, name, belt, index % 5))
    parents = [
        await create_member(session, gym, Role.PARENT, name)
        for name in [TEST_ACCOUNTS["parent"].name, *OTHER_PARENT_NAMES]
    ]

    newest_student = students[-1]
    newest_student.joined_gym_at = get_utc_now()
    notify_users(session, [coach.id], MemberJoinedContent(), actor_id=newest_student.id)
    return SeedGym(
        gym, coach, students, parents, partner_gym, partner_coach, get_local_date(TIME_ZONE)
    )
