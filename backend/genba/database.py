"""Connections to PostgreSQL."""

from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

SessionFactory = sessionmaker[Session]

CONNECT_TIMEOUT_SECONDS = 5


def parse_database_url(database_url: str | URL) -> URL:
    """Select the psycopg driver for a `postgresql://` or `postgres://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str | URL, pool_size: int = 5) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Bound parameters hold password hashes and learners' text, and exception messages are logged.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    """Create the factory that handlers call as `with session_factory.begin() as session`.

    A session is opened inside the handler, not in a dependency: the commit then precedes the response, and no
    connection is held while its request waits for a thread.
    """
    return sessionmaker(engine, expire_on_commit=False)
