import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.artwork import draw_mat_artwork, draw_title_card
from dev.seed.gyms import SeedGym
from dev.seed.media import FRAME_SIZE, create_media
from underhook.core.clock import get_utc_now
from underhook.core.enums import System
from underhook.core.services import MediaStorage
from underhook.features.accounts.models import User
from underhook.features.library.models import Video, VideoAudience, VideoKind
from underhook.features.library.schemas import Chapter, VideoRequest
from underhook.features.library.service import save_video
from underhook.features.media.models import MediaPurpose

CATALOG = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
HUES = [218, 286, 160, 338, 204, 180, 236, 266, 308, 18]


class VideoEntry(BaseModel):
    title: str
    duration: str
    description: str = ""
    kind: VideoKind = VideoKind.TECHNIQUE
    system: System | None = None
    is_free_preview: bool = False
    chapters: list[str] = []


def parse_timecode(timecode: str) -> int:
    return sum(int(part) * 60**index for index, part in enumerate(reversed(timecode.split(":"))))


def parse_chapter(line: str) -> Chapter:
    timecode, title = line.split(" ", 1)
    return Chapter(start_sec=parse_timecode(timecode), title=title)


async def create_videos(
    session: AsyncSession,
    storage: MediaStorage,
    coach: User,
    entries: list[VideoEntry],
    audience: VideoAudience,
) -> dict[str, Video]:
    """Create one video per entry, dated one day apart, and return them by title."""
    video_by_title = {}
    for index, entry in enumerate(entries):
        chapters = [parse_chapter(line) for line in entry.chapters]
        artwork = draw_mat_artwork(HUES[index % len(HUES)], FRAME_SIZE)
        cards = {
            chapter.start_sec: draw_title_card(artwork, entry.title, chapter.title)
            for chapter in chapters
        } or {0: draw_title_card(artwork, coach.display_name, entry.title)}
        duration_sec = parse_timecode(entry.duration)
        media = await create_media(
            session, storage, coach, MediaPurpose.LIBRARY_VIDEO, artwork, cards, duration_sec
        )
        request = VideoRequest(
            **entry.model_dump(exclude={"duration", "chapters"}),
            audience=audience,
            chapters=chapters,
            media_id=media.id,
        )
        video = await save_video(session, coach.id, uuid4(), request)
        video.created_at = get_utc_now() - timedelta(days=len(entries) - index)
        video_by_title[video.title] = video
    return video_by_title


async def seed_gym_videos(session: AsyncSession, storage: MediaStorage, seed: SeedGym) -> None:
    entries = [VideoEntry.model_validate(entry) for entry in CATALOG["gym_videos"]]
    await create_videos(session, storage, seed.coach, entries, VideoAudience.GYM)
