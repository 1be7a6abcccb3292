from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.gyms import SeedGym
from dev.seed.media import create_clip
from dev.seed.videos import HUES
from underhook.core.clock import get_week_start
from underhook.core.services import MediaStorage
from underhook.features.challenges.entries import save_entry
from underhook.features.challenges.models import Challenge
from underhook.features.challenges.schemas import ChallengeEntryRequest
from underhook.features.library.models import Video

CAPTION_BY_NAME = {
    "Hana Kobayashi": "All 50 before the morning class.",
    "Kwame Mensah": "The left side needs work.",
    "Mei Chen": "Done in the living room. The cat was not impressed.",
}


async def create_challenge(
    session: AsyncSession, seed: SeedGym, week_offset: int, title: str, video_title: str
) -> Challenge:
    video = (await session.scalars(select(Video).filter_by(title=video_title))).one()
    challenge = Challenge(
        gym_id=seed.gym.id,
        week_start=get_week_start(seed.today) + timedelta(weeks=week_offset),
        title=title,
        instructions="Film it in one take, from the side. Clean beats fast.",
        video_id=video.id,
        points=40,
    )
    session.add(challenge)
    await session.flush()
    return challenge


async def seed_challenges(session: AsyncSession, storage: MediaStorage, seed: SeedGym) -> None:
    await create_challenge(session, seed, -1, "20 high leg recoveries", "The high leg recovery")
    challenge = await create_challenge(session, seed, 0, "50 hip escapes", "Hip escape drill")
    authors = [student for student in seed.students if student.display_name in CAPTION_BY_NAME]
    for author, hue in zip(authors, HUES, strict=False):
        clip = await create_clip(session, storage, author, challenge.title, hue)
        request = ChallengeEntryRequest(
            media_id=clip.id, caption=CAPTION_BY_NAME[author.display_name]
        )
        await save_entry(session, seed.build_member(author), challenge.id, request)
