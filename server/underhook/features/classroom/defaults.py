from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.enums import Locale
from underhook.features.accounts.models import Gym, User
from underhook.features.classroom.models import Classroom, ClassroomCategory, ClassroomTab

TAB_NAME_BY_LOCALE = {Locale.EN: "Lessons", Locale.FR_CA: "Leçons"}
CATEGORY_NAME_BY_LOCALE = {Locale.EN: "General", Locale.FR_CA: "Général"}


async def create_missing_classrooms(session: AsyncSession, coach_ids: Collection[UUID]) -> None:
    """Give each coach without a classroom one named after the gym, with a tab and a category."""
    missing_classrooms = (
        select(Gym.owner_coach_id, Gym.name)
        .where(
            Gym.owner_coach_id.in_(coach_ids),
            ~exists().where(Classroom.coach_id == Gym.owner_coach_id),
        )
        .order_by(Gym.owner_coach_id)
    )
    created_coach_ids = await session.scalars(
        insert(Classroom)
        .from_select(["coach_id", "title"], missing_classrooms)
        .on_conflict_do_nothing()
        .returning(Classroom.coach_id)
    )
    for coach_id in created_coach_ids.all():
        locale = (await session.get_one(User, coach_id)).locale
        session.add(ClassroomTab(coach_id=coach_id, name=TAB_NAME_BY_LOCALE[locale], sort_index=0))
        session.add(
            ClassroomCategory(coach_id=coach_id, name=CATEGORY_NAME_BY_LOCALE[locale], sort_index=0)
        )
