"""Reads the settings of a command from the environment, and reports start-up failures in one line each."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from genba.config import DatabaseSettings
from genba.database import create_database_engine, create_session_factory

SettingsClass = TypeVar("SettingsClass", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(code=1)


def load_settings(settings_class: type[SettingsClass]) -> SettingsClass:
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{'__'.join(map(str, detail['loc'])).upper()}: {detail['msg']}" for detail in error.errors()]
        exit_with_error("\n".join(["Invalid environment variables:", *lines]))


@contextmanager
def open_session() -> Iterator[Session]:
    """Open a session on `DATABASE_URL`, and commit when the block ends."""
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        with create_session_factory(engine).begin() as session:
            yield session
    except OperationalError as error:
        exit_with_error(f"PostgreSQL at {engine.url.host}: {str(error.orig).splitlines()[0]}")
    finally:
        engine.dispose()
