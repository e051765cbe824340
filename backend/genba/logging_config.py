"""Structured logging to standard error, for this package and its libraries."""

import logging

import structlog
from structlog.typing import Processor


def configure_logging(renderer: Processor | None = None) -> None:
    """Write one line per event, as JSON unless `renderer` is given."""
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso", utc=True),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer or structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    # httpx2 logs request URLs at INFO, and Google Play's contain the purchase token.
    logging.getLogger("httpx2").setLevel(logging.WARNING)
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
