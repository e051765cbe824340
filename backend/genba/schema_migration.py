"""Runs Alembic on a connection that the caller commits."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from genba.config import MIGRATIONS_DIRECTORY


def _create_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY).replace("%", "%%"))
    return config


def upgrade_schema(connection: Connection) -> None:
    command.upgrade(_create_config(connection), "head")


def check_migrations(connection: Connection) -> None:
    """Raise if the database is not at the latest revision or differs from the models."""
    command.check(_create_config(connection))
