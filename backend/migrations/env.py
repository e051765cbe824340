"""Alembic's environment. It uses the caller's connection, or `DATABASE_URL` when run as the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

from genba.config import DatabaseSettings
from genba.database import create_database_engine
from genba.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).begin() as connection:
        run_migrations(connection)
