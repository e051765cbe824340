from contextlib import contextmanager

from sqlalchemy import text

_COUNT_BLOCKED = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@contextmanager
def block_writes(session_factory, model):
    """Make each transaction that writes to the table of `model` wait until the block ends."""
    with session_factory.begin() as session:
        session.execute(text(f"LOCK TABLE {model.__tablename__} IN SHARE MODE"))
        yield


def count_blocked_connections(session_factory):
    with session_factory() as session:
        return session.scalar(_COUNT_BLOCKED)
