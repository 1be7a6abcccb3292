from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.gyms import SeedGym
from underhook.core.enums import System
from underhook.features.accounts.models import User
from underhook.features.library.models import Video, VideoAudience
from underhook.features.paths.editing import save_path
from underhook.features.paths.models import PathProgress
from underhook.features.paths.schemas import PathRequest, PathStepRequest
from underhook.features.paths.service import complete_step
from underhook.features.xp_ledger.models import XpEntry, XpSourceType

TEXTS_BY_SYSTEM = {
    System.MOUNT: ("Mount", "Stay on top first, then climb until an arm or the neck is yours."),
    System.ARMBAR: ("Armbar", "One finish, two entries, and the answer to locked hands."),
    System.SIDE_CONTROL: ("Side control", "Pin the shoulders, block the hip, then move on."),
    System.BACK_CONTROL: ("Back control", "Keep the back long enough to win the hand fight."),
}
ACTIVE_STUDENT_COUNT = 9


async def create_path(session: AsyncSession, coach: User, system: System) -> list[UUID]:
    """Create a path from the gym's videos of `system`, and return its step ids."""
    videos = await session.scalars(
        select(Video)
        .filter_by(coach_id=coach.id, system=system, audience=VideoAudience.GYM)
        .order_by(Video.created_at)
    )
    steps = [
        PathStepRequest(id=uuid4(), title=video.title, notes=video.description, video_id=video.id)
        for video in videos
    ]
    title, description = TEXTS_BY_SYSTEM[system]
    request = PathRequest(title=title, description=description, system=system, steps=steps)
    await save_path(session, coach.id, uuid4(), request)
    return [step.id for step in steps]


async def complete_steps(
    session: AsyncSession, seed: SeedGym, student: User, step_ids: list[UUID]
) -> None:
    """Complete one step a day, the last of them yesterday."""
    for index, step_id in enumerate(step_ids):
        await complete_step(session, seed.build_member(student), step_id)
        age = timedelta(days=len(step_ids) - index)
        progress = await session.get_one(PathProgress, (student.id, step_id))
        progress.completed_at -= age
        xp_entry = await session.get_one(XpEntry, (student.id, XpSourceType.PATH_STEP, step_id))
        xp_entry.earned_on -= age


async def seed_paths(session: AsyncSession, seed: SeedGym) -> None:
    step_ids = {
        system: await create_path(session, seed.coach, system) for system in TEXTS_BY_SYSTEM
    }
    test_student, *other_students = seed.students[:ACTIVE_STUDENT_COUNT]
    completed_ids = [*step_ids[System.SIDE_CONTROL], *step_ids[System.MOUNT][:2]]
    await complete_steps(session, seed, test_student, completed_ids)
    systems = list(step_ids)
    for index, student in enumerate(other_students):
        system = systems[index % len(systems)]
        await complete_steps(session, seed, student, step_ids[system][: index % 3 + 1])
