from datetime import timedelta
from uuid import uuid4

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.artwork import draw_mat_artwork
from dev.seed.gyms import SeedGym
from dev.seed.media import create_media
from dev.seed.videos import CATALOG, VideoEntry, create_videos, parse_timecode
from underhook.core.clock import get_utc_now
from underhook.core.services import MediaStorage
from underhook.features.accounts.models import User
from underhook.features.classroom.labels import save_label
from underhook.features.classroom.models import Classroom
from underhook.features.classroom.placement import save_item
from underhook.features.classroom.schemas import ClassroomRequest, ItemPlacementRequest, LabelKind
from underhook.features.classroom.service import update_classroom
from underhook.features.library.models import Video, VideoAudience, VideoNote, WatchProgress
from underhook.features.media.models import MediaPurpose
from underhook.features.subscriptions.access_requests import request_access
from underhook.features.subscriptions.models import Subscription, SubscriptionSource

COVER_SIZE = (1280, 720)
SUBSCRIBER_COUNT = 18
# Most recent first. A position of 0:00 means that the video was watched to the end.
POSITION_BY_TITLE = {
    "Half guard from zero": "42:10",
    "Butterfly entries": "7:30",
    "Frames before hips": "0:00",
    "How to study this classroom": "0:00",
}
SEMINAR_NOTE_BY_POSITION = {
    "14:32": "Top knee points at the far shoulder, not at the hip.",
    "36:05": "Kick the shield leg through to get the underhook. Head goes to the chest.",
}


class ClassroomEntry(BaseModel):
    title: str
    description: str
    hue: int
    categories: list[str]
    tabs: dict[str, list[VideoEntry]]


async def create_classroom(
    session: AsyncSession, storage: MediaStorage, coach: User, catalog_key: str
) -> dict[str, Video]:
    entry = ClassroomEntry.model_validate(CATALOG[catalog_key])
    # An existing row gets no default tab or category.
    session.add(Classroom(coach_id=coach.id, title=entry.title))
    artwork = draw_mat_artwork(entry.hue, COVER_SIZE)
    cover = await create_media(session, storage, coach, MediaPurpose.COVER, artwork)
    request = ClassroomRequest(
        title=entry.title, description=entry.description, cover_id=cover.id, is_listed=True
    )
    await update_classroom(session, coach.id, request)
    for name in entry.categories:
        await save_label(session, coach.id, LabelKind.CATEGORIES, uuid4(), name)

    all_entries = [video_entry for entries in entry.tabs.values() for video_entry in entries]
    videos = await create_videos(session, storage, coach, all_entries, VideoAudience.SUBSCRIBERS)
    for name, video_entries in entry.tabs.items():
        tab = await save_label(session, coach.id, LabelKind.TABS, uuid4(), name)
        for video_entry in video_entries:
            video = videos[video_entry.title]
            await save_item(session, coach.id, video.id, ItemPlacementRequest(tab_id=tab.id))
            video.classroom_added_at = video.created_at
    return videos


def build_subscription(
    user: User, coach: User, source: SubscriptionSource, remaining_days: int
) -> Subscription:
    expires_at = get_utc_now() + timedelta(days=remaining_days)
    return Subscription(user_id=user.id, coach_id=coach.id, source=source, expires_at=expires_at)


def add_study_history(session: AsyncSession, student: User, videos: dict[str, Video]) -> None:
    session.add_all(
        WatchProgress(
            user_id=student.id,
            video_id=videos[title].id,
            position_sec=parse_timecode(position),
            is_watched=parse_timecode(position) == 0,
            recorded_at=get_utc_now() - timedelta(days=index + 1),
        )
        for index, (title, position) in enumerate(POSITION_BY_TITLE.items())
    )
    session.add_all(
        VideoNote(
            user_id=student.id,
            video_id=videos["Half guard from zero"].id,
            position_sec=parse_timecode(position),
            text=text,
        )
        for position, text in SEMINAR_NOTE_BY_POSITION.items()
    )


async def seed_classrooms(session: AsyncSession, storage: MediaStorage, seed: SeedGym) -> None:
    """The first SUBSCRIBER_COUNT students have access to the coach's classroom."""
    videos = await create_classroom(session, storage, seed.coach, "guard_lab")
    await create_classroom(session, storage, seed.partner_coach, "pressure_school")

    for index, student in enumerate(seed.students[:SUBSCRIBER_COUNT]):
        source = SubscriptionSource.PURCHASE if index % 3 == 2 else SubscriptionSource.GRANT
        session.add(build_subscription(student, seed.coach, source, 180 - index * 9))
    test_student = seed.students[0]
    session.add(
        build_subscription(test_student, seed.partner_coach, SubscriptionSource.PURCHASE, -11)
    )
    for student in seed.students[SUBSCRIBER_COUNT : SUBSCRIBER_COUNT + 2]:
        await request_access(session, student.id, seed.coach.id)
    add_study_history(session, test_student, videos)
