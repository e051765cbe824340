"""Commands that set up and administer the database."""

from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy import select

from genba.catalogue_files import read_catalogue
from genba.commands.environment import exit_with_error, open_session
from genba.commands.validation import exit_on_file_error
from genba.config import CONTENT_DIRECTORY
from genba.garbage_collection import tune_garbage_collector
from genba.models import User
from genba.schema_migration import check_migrations, upgrade_schema
from genba.schemas.auth import SignupRequest
from genba.services.account_deletion import delete_account
from genba.services.catalogue_seed import seed_catalogue
from genba.services.editors import save_editor
from genba.services.restore import mark_restored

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
    tune_garbage_collector()
    with exit_on_file_error(), open_session() as session:
        has_changes = seed_catalogue(session, read_catalogue(content_directory))
    typer.echo("Content updated." if has_changes else "Content is up to date.")


@commands.command("mark-restored")
def mark_database_restored() -> None:
    """Run after restoring a backup and before starting the API, so that devices send back what the backup lacks."""
    with open_session() as session:
        mark_restored(session)
    typer.echo("The database is marked as restored.")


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


@commands.command("delete-account")
def delete_learner_account(email: str) -> None:
    """Delete a learner's account at their written request. It asks once for each account with the address."""
    with open_session() as session:
        users = session.scalars(select(User).where(User.email == email.strip().lower())).all()
        if not users:
            exit_with_error(f"No account has the e-mail address {email}.")
        confirmed_users = [user for user in users if typer.confirm(f"Delete {_describe_account(user)}?")]
        for user in confirmed_users:
            delete_account(session, user.id)
    typer.echo(f"Accounts deleted: {len(confirmed_users)}")


def _describe_account(user: User) -> str:
    return f"the {'Apple' if user.apple_subject else 'password'} account created on {user.created_at:%Y-%m-%d}"
