"""`python -m dev`, run from `backend/`."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import typer
from sqlalchemy.exc import OperationalError

from dev import databases
from dev.app import configure_dev_logging, create_dev_context
from dev.content_seed import seed_content_if_changed
from dev.logins import seed_test_logins
from dev.settings import DevSettings
from dev.tables import create_dev_tables
from genba.commands.environment import exit_with_error, load_settings
from genba.commands.validation import exit_on_file_error
from genba.config import CONTENT_DIRECTORY
from genba.database import create_database_engine, create_session_factory, parse_database_url
from genba.main import run_api_server
from genba.schema_migration import upgrade_schema
from genba.workers.scheduler import run_worker

app = typer.Typer(help="The server with stand-ins.", no_args_is_help=True, pretty_exceptions_enable=False)


@contextmanager
def _exit_if_unreachable(database_url: str) -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0].rpartition(":")[2].strip()
        url = parse_database_url(database_url).set(drivername="postgresql")
        exit_with_error(
            f"Cannot connect to {url} ({reason}). Start PostgreSQL, or set DATABASE_URL in the environment or in .env."
        )


@app.command("prepare")
def prepare_database(content_directory: Path = CONTENT_DIRECTORY) -> None:
    """Create the database if it is missing, migrate it, and seed the content and the test logins."""
    database_url = load_settings(DevSettings).database_url
    with _exit_if_unreachable(database_url):
        databases.create_database_if_missing(database_url)
    with exit_on_file_error(), create_session_factory(create_database_engine(database_url)).begin() as session:
        upgrade_schema(session.connection())
        create_dev_tables(session.connection())
        seed_content_if_changed(session, content_directory)
        seed_test_logins(session)
    typer.echo("The database is ready. Test logins are in dev/test-logins.json.")


@app.command("api")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the API."""
    load_settings(DevSettings)
    configure_dev_logging()
    run_api_server("dev.app:create_dev_app", host, port, workers)


@app.command("worker")
def start_worker() -> None:
    """Run the background jobs."""
    configure_dev_logging()
    run_worker(create_dev_context(load_settings(DevSettings)))


@app.command()
def drop_database() -> None:
    """Drop the database at DATABASE_URL."""
    database_url = load_settings(DevSettings).database_url
    with _exit_if_unreachable(database_url):
        databases.drop_database(database_url)


if __name__ == "__main__":
    app(prog_name="python -m dev")
