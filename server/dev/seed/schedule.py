from dataclasses import dataclass
from datetime import time, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.gyms import SeedGym
from underhook.features.children.access import select_gym_children
from underhook.features.children.models import Child
from underhook.features.schedule.classes import delete_class, update_class
from underhook.features.schedule.models import (
    Attendance,
    AttendanceStatus,
    Attendee,
    ClassPick,
    ClassSeries,
    ClassSession,
    ClassType,
    Reservation,
    ReservationStatus,
)
from underhook.features.schedule.rules import has_begun, list_series_dates
from underhook.features.schedule.schemas import UpdateClassRequest
from underhook.features.schedule.series import build_class
from underhook.features.training.access import LOG_LOAD_OPTIONS
from underhook.features.training.models import TrainingLog
from underhook.features.training.service import link_class

PAST_WEEK_COUNT = 4
BOOKING_PERIOD = timedelta(days=9)


@dataclass(frozen=True)
class WeeklyClass:
    name: str
    type: ClassType
    weekdays: list[int]
    start_time: time
    duration_min: int
    capacity: int
    remaining_week_count: int = 8


TIMETABLE = [
    WeeklyClass("Morning Fundamentals", ClassType.FUNDAMENTALS, [0, 2, 4], time(7), 60, 16),
    WeeklyClass("Kids 7–12", ClassType.KIDS, [5], time(10), 45, 12),
    WeeklyClass("Sunday Open Mat", ClassType.OPEN_MAT, [6], time(10), 90, 24, 2),
    WeeklyClass("Lunch no-gi", ClassType.ADVANCED, [1, 3], time(12), 60, 14),
    WeeklyClass("Open Mat", ClassType.OPEN_MAT, [5], time(12), 120, 20),
    WeeklyClass("Kids 7–12", ClassType.KIDS, [0, 2], time(16, 30), 45, 8),
    WeeklyClass("Fundamentals", ClassType.FUNDAMENTALS, [0, 2, 4], time(18), 60, 20),
    WeeklyClass("Advanced no-gi", ClassType.ADVANCED, [1, 3], time(18), 60, 18),
    WeeklyClass("Advanced", ClassType.ADVANCED, [2], time(19, 30), 75, 18),
    WeeklyClass("Competition", ClassType.COMPETITION, [1, 3], time(19, 30), 90, 12),
]
# The names and weekdays of the series that the test student and the coach picked.
PICKED_SERIES = [
    ("Fundamentals", 0),
    ("Fundamentals", 2),
    ("Competition", 3),
    ("Fundamentals", 4),
    ("Open Mat", 5),
    ("Sunday Open Mat", 6),
]


async def create_series(
    session: AsyncSession, seed: SeedGym, weekly_class: WeeklyClass, weekday: int
) -> list[ClassSession]:
    next_date = list_series_dates(weekday, weekly_class.start_time, seed.gym.time_zone)[0]
    week_offsets = range(-PAST_WEEK_COUNT, weekly_class.remaining_week_count)
    dates = [next_date + timedelta(weeks=offset) for offset in week_offsets]
    series = ClassSeries(
        gym_id=seed.gym.id,
        request_id=uuid4(),
        name=weekly_class.name,
        type=weekly_class.type,
        weekday=weekday,
        start_time=weekly_class.start_time,
        duration_min=weekly_class.duration_min,
        capacity=weekly_class.capacity,
        last_date=dates[-1],
    )
    session.add(series)
    await session.flush()
    if (series.name, weekday) in PICKED_SERIES:
        users = [seed.students[0], seed.coach]
        session.add_all(ClassPick(user_id=user.id, series_id=series.id) for user in users)
    return [build_class(series, day) for day in dates]


def choose_adult_attendees(
    seed: SeedGym, class_session: ClassSession, random: Random
) -> list[Attendee]:
    """The test student books Fundamentals, and is second in line for each coming Open Mat."""
    test_student, *others, _newest_student = (Attendee(user.id) for user in seed.students)
    capacity = class_session.capacity
    if class_session.name == "Open Mat" and not has_begun(class_session, seed.gym.time_zone):
        return [*random.sample(others, capacity + 1), test_student]
    attendees = random.sample(others, random.randint(capacity // 3, capacity - 3))
    return [test_student, *attendees] if class_session.name == "Fundamentals" else attendees


def build_link_values(class_session: ClassSession, attendee: Attendee) -> dict[str, UUID | None]:
    return {
        "class_id": class_session.id,
        "user_id": attendee.user_id,
        "child_id": attendee.child_id,
    }


def add_reservations(
    session: AsyncSession, class_session: ClassSession, attendees: list[Attendee]
) -> None:
    for index, attendee in enumerate(attendees):
        has_spot = index < class_session.capacity
        status = ReservationStatus.BOOKED if has_spot else ReservationStatus.WAITLISTED
        session.add(Reservation(**build_link_values(class_session, attendee), status=status))


def add_attendance(
    session: AsyncSession, class_session: ClassSession, attendees: list[Attendee], random: Random
) -> None:
    for attendee in attendees[: class_session.capacity]:
        [status] = random.choices(list(AttendanceStatus), weights=[9, 1])
        session.add(Attendance(**build_link_values(class_session, attendee), status=status))


async def link_logs(session: AsyncSession, classes: list[ClassSession]) -> None:
    """Link each log to the largest adult class of its day."""
    class_by_date = {
        class_session.date: class_session
        for class_session in sorted(classes, key=lambda item: item.capacity)
        if class_session.type != ClassType.KIDS
    }
    logs = await session.scalars(
        select(TrainingLog)
        .where(TrainingLog.date.in_(list(class_by_date)))
        .options(*LOG_LOAD_OPTIONS)
    )
    for log in logs:
        link_class(log, class_by_date[log.date])


async def change_booked_classes(
    session: AsyncSession, seed: SeedGym, classes: list[ClassSession]
) -> None:
    """Move one of the test student's coming classes and cancel another."""
    coach = seed.build_member(seed.coach)
    moved_class, _, cancelled_class, *_ = sorted(
        (item for item in classes if item.name == "Fundamentals" and item.date > seed.today),
        key=lambda item: item.date,
    )
    await update_class(session, coach, moved_class, UpdateClassRequest(start_time=time(18, 30)))
    await delete_class(session, coach, cancelled_class)


async def seed_schedule(session: AsyncSession, seed: SeedGym) -> None:
    random = Random(2)
    classes = [
        class_session
        for weekly_class in TIMETABLE
        for weekday in weekly_class.weekdays
        for class_session in await create_series(session, seed, weekly_class, weekday)
    ]
    session.add_all(classes)
    children = await session.scalars(select_gym_children(seed.gym.id).order_by(Child.created_at))
    child_attendees = [Attendee(child.parent_id, child.id) for child in children]

    for class_session in classes:
        is_kids = class_session.type == ClassType.KIDS
        attendees = (
            child_attendees if is_kids else choose_adult_attendees(seed, class_session, random)
        )
        if class_session.date <= seed.today + BOOKING_PERIOD:
            add_reservations(session, class_session, attendees)
        if class_session.date < seed.today:
            add_attendance(session, class_session, attendees, random)
    await link_logs(session, classes)
    await change_booked_classes(session, seed, classes)
