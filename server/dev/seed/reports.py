from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.discussions import PostEntry, add_post, index_users_by_name
from dev.seed.gyms import SeedGym
from underhook.core.clock import get_utc_now
from underhook.core.settings import Settings
from underhook.features.moderation.models import ReportKind, ReportReason
from underhook.features.moderation.schemas import ReportRequest
from underhook.features.moderation.service import create_report

ADVERTISEMENT = PostEntry(
    author="Marco Bellini",
    body="My cousin sells pre-workout at half price. Message me for a discount code!",
)


async def seed_reports(session: AsyncSession, settings: Settings, seed: SeedGym) -> None:
    post = await add_post(session, seed, seed.coach.id, ADVERTISEMENT)
    post.created_at = get_utc_now() - timedelta(days=5)
    request = ReportRequest(
        kind=ReportKind.POST,
        subject_id=post.id,
        reason=ReportReason.SPAM,
        note="Not about training, and it’s the second time.",
    )
    reporter = index_users_by_name(seed)["Nadia Petrova"]
    await create_report(session, settings, seed.build_member(reporter), request)
