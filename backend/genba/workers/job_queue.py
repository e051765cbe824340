"""Runs the pending rows of a job table. Any number of workers can do so at once."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from genba.clock import get_current_time
from genba.context import AppContext
from genba.models import Job

FIRST_RETRY_DELAY = timedelta(seconds=10)
# Ten seconds doubled eleven times is close to six hours.
MAX_RETRY_DOUBLINGS = 11

JobRow = TypeVar("JobRow", bound=Job)

logger = structlog.get_logger()


def process_due_jobs(
    context: AppContext,
    model: type[JobRow],
    handle_job: Callable[[AppContext, Session, JobRow], None],
    max_job_count: int,
) -> None:
    """Call `handle_job` for each due row, which it must delete or reschedule. If it raises, the row is retried.

    The row lock is the claim: when a worker dies, PostgreSQL releases it and the job is due again.
    """
    for _ in range(max_job_count):
        with context.session_factory.begin() as session:
            job = session.scalar(
                select(model)
                .where(model.next_attempt_at <= get_current_time())
                .order_by(model.next_attempt_at)
                .limit(1)
                .with_for_update(skip_locked=True, key_share=True)
            )
            if job is None:
                return
            try:
                with session.begin_nested():
                    job.failed_attempt_count = 0
                    handle_job(context, session, job)
            except Exception:
                session.refresh(job)
                delay = FIRST_RETRY_DELAY * 2 ** min(job.failed_attempt_count, MAX_RETRY_DOUBLINGS)
                job.next_attempt_at = get_current_time() + delay
                job.failed_attempt_count += 1
                logger.exception("job_failed", table=model.__tablename__, attempt=job.failed_attempt_count)
