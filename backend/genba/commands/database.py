"""Commands that set up the database."""

from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from genba.catalogue_files import CatalogueFileError, read_catalogue
from genba.commands.environment import exit_with_error, open_session
from genba.config import CONTENT_DIRECTORY
from genba.schema_migration import check_migrations, upgrade_schema
from genba.schemas.auth import SignupRequest
from genba.services.catalogue_seed import seed_catalogue
from genba.services.editors import save_editor

commands = typer.Typer()


@commands.command("migrate")
def migrate_database() -> None:
    """Upgrade the database schema."""
    with open_session() as session:
        upgrade_schema(session.connection())
    typer.echo("The schema is up to date.")


@commands.command("check-migrations")
def check_schema() -> None:
    """Fail when the migrated database differs from the models."""
    with open_session() as session:
        check_migrations(session.connection())


@commands.command()
def seed_content(
    content_directory: Annotated[Path, typer.Option(exists=True, file_okay=False)] = CONTENT_DIRECTORY,
) -> None:
    """Load the content files. Rows that an editor changed or removed are left as they are."""
    try:
        catalogue = read_catalogue(content_directory)
    except CatalogueFileError as error:
        exit_with_error(str(error))
    with open_session() as session:
        has_changes = seed_catalogue(session, catalogue)
    typer.echo("Content updated." if has_changes else "Content is up to date.")


@commands.command()
def create_editor(
    email: str, password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)]
) -> None:
    """Create a back-office editor, or replace an existing editor's password."""
    try:
        credentials = SignupRequest(email=email, password=password)
    except ValidationError as error:
        exit_with_error("\n".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()))
    with open_session() as session:
        save_editor(session, credentials.email, credentials.password)
    typer.echo(f"Editor {credentials.email} can sign in at /admin.")
