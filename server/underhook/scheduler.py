from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from underhook.core.context import AppContext
from underhook.features.accounts.service import delete_expired_auth_records


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    """Every process runs these periodic tasks, so each must be safe to run concurrently."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(delete_expired_auth_records, "interval", hours=1, args=[context])
    return scheduler
