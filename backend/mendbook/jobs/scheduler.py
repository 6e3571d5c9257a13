"""Runs the jobs in every server process.

A job derives its work from rows and files, so a skipped or repeated run is harmless.
"""

import logging
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from mendbook.database.advisory_lock import try_advisory_lock
from mendbook.jobs.expired_rows import remove_expired_rows
from mendbook.jobs.overdue_emails import send_overdue_emails
from mendbook.jobs.unused_files import remove_unused_files
from mendbook.logs import describe_error
from mendbook.services import Services

JOBS = (remove_expired_rows, remove_unused_files, send_overdue_emails)
FIRST_RUN_DELAY = timedelta(minutes=5)

logger = logging.getLogger(__name__)


@contextmanager
def schedule_jobs(services: Services) -> Iterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            hours=1,
            args=(services, job),
            name=job.__name__,
            next_run_time=datetime.now(UTC) + FIRST_RUN_DELAY,
            # By default APScheduler drops a run that starts more than a second late.
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()


async def run_job(services: Services, job: Callable[[Services], Awaitable[None]]) -> None:
    """Run `job`, unless another process is running it."""
    try:
        async with try_advisory_lock(services.database, job.__name__) as is_acquired:
            if is_acquired:
                await job(services)
    except Exception as error:
        logger.error("Job %s failed with %s", job.__name__, describe_error(error))
