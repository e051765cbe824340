"""Connections to PostgreSQL."""

from typing import Any

from pydantic_core import from_json
from sqlalchemy import URL, Engine, Result, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

SessionFactory = sessionmaker[Session]

# libpq's parameters. With the system defaults, a connection to a host that vanished blocks for up to two hours.
CONNECTION_TIMEOUTS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "tcp_user_timeout": 60_000,
}


def parse_database_url(database_url: str | URL) -> URL:
    """Select the psycopg driver for a `postgresql://` or `postgres://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str | URL, pool_size: int = 5) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        json_deserializer=from_json,
        # Bound parameters hold password hashes and learners' text, and exception messages are logged.
        hide_parameters=True,
        connect_args={**CONNECTION_TIMEOUTS, "options": "-c timezone=UTC"},
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    """Create the factory that handlers call as `with session_factory.begin() as session`.

    A session is opened inside the handler, not in a dependency: the commit then precedes the response, and no
    connection is held while its request waits for a thread.
    """
    return sessionmaker(engine, expire_on_commit=False)


def fetch_dictionaries(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return the rows by column name. This is several times faster than `Row._asdict` or `Result.mappings`."""
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]
