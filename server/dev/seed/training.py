from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.gyms import SeedGym
from underhook.core.enums import System
from underhook.features.accounts.models import User
from underhook.features.training.models import Attire, RollResult
from underhook.features.training.schemas import RollRequest, TrainingLogRequest
from underhook.features.training.service import save_log

HISTORY_DAY_COUNT = 91
TEST_STUDENT_STREAK_DAYS = 4
LAPSED_DAY_COUNT = 16
LOG_TIME = time(20, 30)

SESSION_NOTES = [
    "Kept my elbows in and the guard held up much better.",
    "Got flattened in half guard again. Win the underhook first.",
    "Knee cut finally clicked once I pinned the far shoulder.",
    "Tired from work, so I rolled light and focused on breathing.",
    "Two back takes from turtle. Lost the top hook both times.",
    "Frames were late every time the pass started.",
    "Good grip fighting on the feet. Ask about finishing the single leg.",
    "Stayed calm under mount and hit the elbow escape.",
]
ROLL_NOTES = [
    "Armbar from mount.",
    "Caught in a triangle reaching for the collar.",
    "Swept twice, couldn’t pass.",
    "Stuck in side control for most of the round.",
    "Traded positions at an easy pace.",
]


@dataclass(frozen=True)
class TrainingProfile:
    log_dates: list[date]
    strengths: list[System]
    struggles: list[System]


def list_dates(today: date, weekdays: list[int], skipped_day_count: int) -> list[date]:
    """List the past dates on `weekdays`, leaving out the last `skipped_day_count` days."""
    offsets = range(HISTORY_DAY_COUNT, skipped_day_count, -1)
    dates = [today - timedelta(days=offset) for offset in offsets]
    return [day for day in dates if day.weekday() in weekdays]


def build_test_student_profile(today: date, random: Random) -> TrainingProfile:
    regular_dates = list_dates(today, [0, 1, 2, 3, 5], TEST_STUDENT_STREAK_DAYS + 1)
    streak_dates = [
        today - timedelta(days=offset) for offset in range(TEST_STUDENT_STREAK_DAYS, 0, -1)
    ]
    return TrainingProfile(
        log_dates=[day for day in regular_dates if random.random() < 0.8] + streak_dates,
        strengths=[System.OPEN_GUARD, System.MOUNT, System.GUARD_PASSING],
        struggles=[System.SIDE_CONTROL, System.GUARD_RETENTION, System.BACK_CONTROL],
    )


def build_random_profile(today: date, random: Random, is_lapsed: bool) -> TrainingProfile:
    weekdays = random.sample(range(7), random.randint(1, 3))
    dates = list_dates(today, weekdays, LAPSED_DAY_COUNT if is_lapsed else 0)
    systems = random.sample(list(System), 6)
    return TrainingProfile(
        [day for day in dates if random.random() < 0.8], systems[:3], systems[3:]
    )


def build_log_request(
    log_date: date, profile: TrainingProfile, partners: list[User], random: Random
) -> TrainingLogRequest:
    rolls = [
        RollRequest(
            partner=partner.display_name.split()[0],
            result=random.choices(list(RollResult), weights=[4, 3, 3, 2])[0],
            notes=random.choice(ROLL_NOTES) if random.random() < 0.2 else "",
        )
        for partner in random.sample(partners, random.randint(1, 6))
    ]
    return TrainingLogRequest(
        date=log_date,
        duration_min=random.choice([60, 60, 60, 75, 90]),
        attire=Attire.NO_GI if log_date.weekday() in (1, 3) else Attire.GI,
        rolls=rolls,
        notes=random.choice(SESSION_NOTES) if random.random() < 0.6 else "",
        went_well=random.choices(profile.strengths, weights=[5, 3, 1], k=random.randint(1, 2)),
        struggled_with=random.choices(profile.struggles, weights=[5, 2, 1]),
    )


async def seed_training_logs(session: AsyncSession, seed: SeedGym) -> None:
    random = Random(1)
    test_student, *regular_students, _newest_student = seed.students
    profiles = {test_student: build_test_student_profile(seed.today, random)}
    for index, user in enumerate([seed.coach, *regular_students]):
        profiles[user] = build_random_profile(seed.today, random, is_lapsed=index % 9 == 8)

    for user, profile in profiles.items():
        partners = random.sample([other for other in regular_students if other is not user], 8)
        for log_date in profile.log_dates:
            request = build_log_request(log_date, profile, partners, random)
            log = await save_log(session, seed.build_member(user), uuid4(), request)
            log.created_at = datetime.combine(log_date, LOG_TIME, ZoneInfo(seed.gym.time_zone))
