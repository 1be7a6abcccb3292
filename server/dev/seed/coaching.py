from datetime import timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.gyms import SeedGym
from underhook.core.clock import get_utc_now
from underhook.core.enums import AdultBelt, System
from underhook.features.check_ins.schemas import CheckInRequest
from underhook.features.check_ins.service import reply_to_check_in, save_check_in
from underhook.features.cohorts.schemas import CohortRequest
from underhook.features.cohorts.service import save_cohort
from underhook.features.focus.schemas import AssignFocusRequest
from underhook.features.focus.service import assign_focus
from underhook.features.summaries.generation import summarize_day

SUMMARY_DAY_COUNT = 21
REPLY_DELAY = timedelta(hours=3)

# Name, belts, and the focus of last week and of this week.
COHORTS: list[tuple[str, list[AdultBelt], list[str]]] = [
    ("White belts", [AdultBelt.WHITE], ["Breathing under pressure", System.ESCAPES]),
    ("Blue belts", [AdultBelt.BLUE], [System.SIDE_CONTROL, System.GUARD_RETENTION]),
    (
        "Competition team",
        [AdultBelt.PURPLE, AdultBelt.BROWN],
        [System.BACK_CONTROL, System.STANDING],
    ),
]

# Student index, hours ago, mood, note and reply.
CHECK_INS = [
    (
        0,
        220,
        2,
        "Got stuck under side control all night. A bit discouraged.",
        "Everyone goes through that at blue. Find me before class and we’ll look at your frames.",
    ),
    (
        0,
        75,
        4,
        "The early frames are helping. Recovered guard twice!",
        "I saw the second one. Now add the hip escape sooner.",
    ),
    (
        3,
        50,
        5,
        "Weight is on track for the open. Feeling sharp.",
        "Good. Hard rounds this week, then we taper.",
    ),
    (14, 20, 2, "My shoulder is sore after the kimura drills. Should I sit out rolling?", None),
    (7, 6, 4, "First time finishing a triangle in a live round.", None),
    (1, 2, 3, "Busy stretch at work, so I can only make mornings for a while.", None),
]


async def seed_cohorts_and_focus(session: AsyncSession, seed: SeedGym) -> None:
    coach = seed.build_member(seed.coach)
    for name, belts, areas in COHORTS:
        member_ids = [student.id for student in seed.students if student.belt in belts]
        await save_cohort(session, coach, uuid4(), CohortRequest(name=name, member_ids=member_ids))
        for area, day in zip(areas, [seed.today - timedelta(weeks=1), seed.today], strict=True):
            await assign_focus(
                session,
                coach,
                AssignFocusRequest(student_ids=member_ids, area=area, week_start=day),
            )


async def seed_check_ins(session: AsyncSession, seed: SeedGym) -> None:
    for student_index, hours_ago, mood, note, reply_text in CHECK_INS:
        created_at = get_utc_now() - timedelta(hours=hours_ago)
        request = CheckInRequest(mood=mood, note=note, created_at=created_at)
        author = seed.build_member(seed.students[student_index])
        check_in = await save_check_in(session, author, uuid4(), request)
        if reply_text:
            await reply_to_check_in(session, seed.build_member(seed.coach), check_in.id, reply_text)
            check_in.replied_at = created_at + REPLY_DELAY


async def seed_coaching(session: AsyncSession, seed: SeedGym) -> None:
    await seed_cohorts_and_focus(session, seed)
    await seed_check_ins(session, seed)
    for days_ago in range(SUMMARY_DAY_COUNT, 0, -1):
        await summarize_day(session, seed.gym, seed.today - timedelta(days=days_ago))
