import asyncio
from datetime import timedelta
from unittest.mock import ANY, AsyncMock
from uuid import uuid4

import pytest

from underhook.jobs import worker
from underhook.jobs.models import JobKind
from underhook.jobs.queue import JobDefinition, claim_job, enqueue_job, postpone_job
from underhook.jobs.worker import run_pending_jobs

KIND = JobKind.CONVERT_VIDEO
SUBJECT_ID = uuid4()


@pytest.fixture
async def definition(context, clock):
    """A definition with mocked functions, and one job of its kind in the queue."""
    async with context.database.begin_transaction() as session:
        enqueue_job(session, KIND, SUBJECT_ID)
    return JobDefinition(KIND, AsyncMock(), AsyncMock())


async def claim_as_other_worker(context):
    async with context.database.begin_transaction() as session:
        return await claim_job(session, KIND)


async def run_after(context, clock, definition, *delays_sec):
    for delay_sec in delays_sec:
        clock.shift(delay_sec)
        await run_pending_jobs(context, definition)


async def test_finished_job_never_runs_again(context, clock, definition):
    await run_after(context, clock, definition, 0, 3600)

    definition.run.assert_awaited_once_with(context, SUBJECT_ID)


async def test_concurrent_workers_run_a_job_once(context, definition):
    await asyncio.gather(*(run_pending_jobs(context, definition) for _ in range(5)))

    assert definition.run.await_count == 1


@pytest.mark.parametrize(
    ("delays_sec", "expected_count"),
    [([0, 20], 1), ([0, 31], 2), ([0, 31, 50], 2), ([0, 31, 61], 3), ([0, 31, 61, 3600], 3)],
)
async def test_failed_job_retries_with_backoff(
    context, clock, definition, delays_sec, expected_count
):
    definition.run.side_effect = RuntimeError

    await run_after(context, clock, definition, *delays_sec)

    assert definition.run.await_count == expected_count


async def test_last_failure_calls_the_handler_once(context, clock, definition):
    definition.run.side_effect = RuntimeError

    await run_after(context, clock, definition, 0, 31, 61, 3600)

    definition.handle_final_failure.assert_awaited_once_with(context, ANY, SUBJECT_ID)


@pytest.mark.parametrize(("delay_sec", "expected_count"), [(50, 0), (61, 1)])
async def test_job_of_a_stopped_worker_waits_for_its_lease(
    context, clock, definition, delay_sec, expected_count
):
    await claim_as_other_worker(context)

    await run_after(context, clock, definition, delay_sec)

    assert definition.run.await_count == expected_count


async def test_job_that_stops_every_worker_reaches_the_handler(context, clock, definition):
    for _ in range(3):
        await claim_as_other_worker(context)
        clock.shift(61)

    await run_pending_jobs(context, definition)

    assert (definition.run.await_count, definition.handle_final_failure.await_count) == (0, 1)


async def test_worker_cancels_a_job_that_another_has_claimed(context, definition, monkeypatch):
    monkeypatch.setattr(worker, "LEASE_RENEWAL_INTERVAL", timedelta(0))
    stale_job = await claim_as_other_worker(context)
    async with context.database.begin_transaction() as session:
        await postpone_job(session, stale_job, timedelta(0))
    await claim_as_other_worker(context)
    endless_work = asyncio.Future()

    async def run_forever(*_arguments):
        await endless_work

    definition.run.side_effect = run_forever

    await worker.run_attempt(context, definition, stale_job)

    assert endless_work.cancelled()
