"""Creates and drops databases for development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, text

from genba.database import create_database_engine, parse_database_url


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[tuple[Connection, str]]:
    """Yield a connection to the maintenance database, and the quoted name of the database in `database_url`."""
    url = parse_database_url(database_url)
    engine = create_database_engine(url.set(database="postgres"))
    try:
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            yield connection, engine.dialect.identifier_preparer.quote(url.database or "")
    finally:
        engine.dispose()


def create_database_if_missing(database_url: str) -> None:
    name = parse_database_url(database_url).database
    with _connect_to_server(database_url) as (connection, quoted_name):
        if not connection.scalar(text("SELECT true FROM pg_database WHERE datname = :name"), {"name": name}):
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as (connection, quoted_name):
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
