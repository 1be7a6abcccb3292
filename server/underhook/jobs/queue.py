from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.context import AppContext
from underhook.jobs.models import Job, JobKind

LEASE_DURATION = timedelta(minutes=1)


@dataclass(frozen=True)
class JobDefinition:
    """How to run one kind of job. Both functions receive the job's `subject_id`.

    `run` opens its own transactions and must be idempotent. If it raises, it is retried after
    `retry_delay`, doubled on each attempt. `handle_final_failure` runs after `max_attempts`, in
    the transaction that deletes the job. `concurrency` is per kind and per process.
    """

    kind: JobKind
    run: Callable[[AppContext, UUID], Awaitable[None]]
    handle_final_failure: Callable[[AppContext, AsyncSession, UUID], Awaitable[None]]
    max_attempts: int = 3
    retry_delay: timedelta = timedelta(seconds=30)
    concurrency: int = 1


def enqueue_job(session: AsyncSession, kind: JobKind, subject_id: UUID) -> None:
    """Insert a job, which becomes visible to workers when `session` commits."""
    session.add(Job(kind=kind, subject_id=subject_id, available_at=get_utc_now()))


async def claim_job(session: AsyncSession, kind: JobKind) -> Job | None:
    now = get_utc_now()
    job = await session.scalar(
        select(Job)
        .where(Job.kind == kind, Job.available_at <= now)
        .order_by(Job.available_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if job:
        job.attempt_count += 1
        job.available_at = now + LEASE_DURATION
    return job


async def postpone_job(session: AsyncSession, job: Job, delay: timedelta) -> bool:
    """Block claims for `delay`. Return False if another worker has claimed `job` since."""
    job_id = await session.scalar(
        update(Job)
        .where(Job.id == job.id, Job.attempt_count == job.attempt_count)
        .values(available_at=get_utc_now() + delay)
        .returning(Job.id)
    )
    return job_id is not None


async def delete_job(session: AsyncSession, job: Job) -> bool:
    """Return False if another worker has claimed `job` since."""
    job_id = await session.scalar(
        delete(Job)
        .where(Job.id == job.id, Job.attempt_count == job.attempt_count)
        .returning(Job.id)
    )
    return job_id is not None
