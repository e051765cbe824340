"""The worker process."""

import os
import signal
import threading
from datetime import UTC

import structlog
from apscheduler.schedulers.background import BackgroundScheduler

from genba.clock import get_current_time
from genba.context import AppContext
from genba.workers import tasks

# The worker and the flite processes that it starts yield the CPU to API processes on the same host.
NICENESS = 10

INTERVAL_SECONDS_BY_TASK = {
    tasks.send_outbox_mail: 1,
    tasks.publish_scheduled_articles: 5,
    tasks.refresh_subscriptions: 10,
    tasks.pregenerate_audio: 10,
    tasks.revoke_apple_tokens: 30,
    tasks.delete_expired_rows: 3600,
}

logger = structlog.get_logger()


def run_worker(context: AppContext) -> None:
    """Run the periodic tasks until SIGINT or SIGTERM, then let the running ones finish."""
    os.nice(NICENESS)
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for task, interval_seconds in INTERVAL_SECONDS_BY_TASK.items():
        scheduler.add_job(task, "interval", args=[context], seconds=interval_seconds, next_run_time=get_current_time())
    scheduler.start()
    logger.info("worker_started")
    stop_requested.wait()
    scheduler.shutdown()
