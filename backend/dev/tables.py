"""The tables that only the development server has."""

from sqlalchemy import Connection, MetaData
from sqlalchemy.schema import CreateSchema

# A schema of its own keeps the tables out of Alembic's comparison with the models.
SCHEMA_NAME = "dev"

metadata = MetaData(schema=SCHEMA_NAME)


def create_dev_tables(connection: Connection) -> None:
    connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
    metadata.create_all(connection)
