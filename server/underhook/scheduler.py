import asyncio
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from underhook.core.clock import get_utc_now
from underhook.core.context import AppContext
from underhook.features.accounts.service import delete_expired_auth_records
from underhook.features.feedback.advice import GENERATE_ADVICE_JOB
from underhook.features.media.cleanup import delete_unused_media
from underhook.features.media.processing import CONVERT_VIDEO_JOB, ENCODE_LONG_VIDEO_JOB
from underhook.features.moderation.escalations import (
    MAIL_ESCALATION_JOB,
    delete_expired_escalations,
)
from underhook.features.summaries.generation import generate_due_summaries, revise_changed_summaries
from underhook.jobs.worker import poll_jobs

JOB_DEFINITIONS = [
    CONVERT_VIDEO_JOB,
    ENCODE_LONG_VIDEO_JOB,
    GENERATE_ADVICE_JOB,
    MAIL_ESCALATION_JOB,
]


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    """Every process runs these periodic tasks, so each must be safe to run concurrently."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(delete_expired_auth_records, "interval", hours=1, args=[context])
    scheduler.add_job(delete_expired_escalations, "interval", hours=1, args=[context])
    scheduler.add_job(delete_unused_media, "interval", minutes=1, args=[context])
    for definition in JOB_DEFINITIONS:
        scheduler.add_job(
            poll_jobs,
            "interval",
            seconds=1,
            args=[context, definition, asyncio.Semaphore(definition.concurrency)],
            # The extra instance returns at once. Without it APScheduler logs each skipped poll.
            max_instances=definition.concurrency + 1,
        )
    # Every UTC offset is a multiple of 15 minutes. The run at start-up catches up on downtime.
    scheduler.add_job(
        generate_due_summaries, "cron", minute="*/15", next_run_time=get_utc_now(), args=[context]
    )
    scheduler.add_job(revise_changed_summaries, "interval", seconds=10, args=[context])
    return scheduler
