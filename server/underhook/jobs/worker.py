import asyncio

import structlog

from underhook.core.context import AppContext
from underhook.jobs.models import Job
from underhook.jobs.queue import LEASE_DURATION, JobDefinition, claim_job, delete_job, postpone_job

LEASE_RENEWAL_INTERVAL = LEASE_DURATION / 3

logger = structlog.get_logger()


class LeaseLostError(Exception):
    pass


async def poll_jobs(
    context: AppContext, definition: JobDefinition, worker_slots: asyncio.Semaphore
) -> None:
    """Start a worker for `definition`, unless all of `worker_slots` are in use."""
    if not worker_slots.locked():
        async with worker_slots:
            await run_pending_jobs(context, definition)


async def run_pending_jobs(context: AppContext, definition: JobDefinition) -> None:
    """Run the due jobs of `definition.kind` one after another, until none is left."""
    while True:
        async with context.database.begin_transaction() as session:
            job = await claim_job(session, definition.kind)
        if job is None:
            return
        if job.attempt_count > definition.max_attempts:
            # The process that held the last attempt stopped without recording a result.
            await record_failure(context, definition, job)
        else:
            await run_attempt(context, definition, job)


async def run_attempt(context: AppContext, definition: JobDefinition, job: Job) -> None:
    try:
        # The task group cancels the job if its lease cannot be renewed.
        async with asyncio.TaskGroup() as tasks:
            renewal = tasks.create_task(renew_lease_periodically(context, job))
            await definition.run(context, job.subject_id)
            renewal.cancel()
    except ExceptionGroup as errors:
        logger.error(
            "job_failed", kind=job.kind, attempt=job.attempt_count, exc_info=errors.exceptions[0]
        )
        await record_failure(context, definition, job)
    else:
        async with context.database.begin_transaction() as session:
            await delete_job(session, job)


async def renew_lease_periodically(context: AppContext, job: Job) -> None:
    while True:
        await asyncio.sleep(LEASE_RENEWAL_INTERVAL.total_seconds())
        async with context.database.begin_transaction() as session:
            if not await postpone_job(session, job, LEASE_DURATION):
                raise LeaseLostError(f"Job {job.id} was claimed by another worker")


async def record_failure(context: AppContext, definition: JobDefinition, job: Job) -> None:
    async with context.database.begin_transaction() as session:
        if job.attempt_count < definition.max_attempts:
            await postpone_job(session, job, definition.retry_delay * 2 ** (job.attempt_count - 1))
        elif await delete_job(session, job):
            await definition.handle_final_failure(context, session, job.subject_id)
