from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.gyms import SeedGym
from underhook.core.enums import ChildBelt
from underhook.features.children.schemas import CreateChildRequest
from underhook.features.children.service import create_child
from underhook.features.library.models import Video
from underhook.features.parent_resources.service import replace_parent_resources

# One list per seeded parent, of name, age, belt, stripes and progress percentage.
FAMILIES = [
    [("Léo", 9, ChildBelt.GREY_WHITE, 3, 72), ("Zoé", 12, ChildBelt.YELLOW, 1, 20)],
    [
        ("Minh", 7, ChildBelt.WHITE, 4, 100),
        ("Linh", 10, ChildBelt.GREY_BLACK, 2, 55),
        ("Bao", 12, ChildBelt.ORANGE_WHITE, 0, 5),
    ],
    [
        ("Samir", 8, ChildBelt.GREY, 1, 30),
        ("Aisha", 11, ChildBelt.YELLOW_WHITE, 3, 85),
        ("Idris", 7, ChildBelt.WHITE, 1, 25),
    ],
    [("Félix", 9, ChildBelt.WHITE, 2, 45), ("Rosalie", 11, ChildBelt.YELLOW_BLACK, 2, 60)],
]
PARENT_RESOURCE_TITLES = [
    "How to tie a kids’ belt",
    "Your child’s first tournament",
    "Hip escape drill",
]


async def seed_parent_resources(session: AsyncSession, seed: SeedGym) -> None:
    videos = await session.scalars(select(Video).where(Video.coach_id == seed.coach.id))
    id_by_title = {video.title: video.id for video in videos}
    video_ids = [id_by_title[title] for title in PARENT_RESOURCE_TITLES]
    await replace_parent_resources(session, seed.build_member(seed.coach), video_ids)


async def seed_children(session: AsyncSession, seed: SeedGym) -> None:
    for parent, family in zip(seed.parents, FAMILIES, strict=True):
        for name, age, belt, stripes, progress_pct in family:
            request = CreateChildRequest(name=name, age=age)
            child = await create_child(session, seed.build_member(parent), request)
            child.belt, child.stripes, child.belt_progress_pct = belt, stripes, progress_pct
