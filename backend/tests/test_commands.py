from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select
from typer.testing import CliRunner

from genba.cli import app
from genba.clock import get_current_time
from genba.config import Settings
from genba.models import AuthSession, Editor, RateLimitCounter
from genba.production import create_production_context
from genba.services.passwords import verify_password
from genba.workers.tasks import delete_expired_rows
from tests.support.catalogue import change_item
from tests.support.learners import get_error

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "s" * 32,
    "MEDIA_DIRECTORY": "media",
    "SMTP__HOST": "mail.example.com",
    "SMTP__SENDER": "no-reply@example.com",
    "OPERATOR__NAME": "Example",
    "OPERATOR__REPRESENTATIVE": "Representative",
    "OPERATOR__ADDRESS": "Address",
    "OPERATOR__PHONE": "0312345678",
    "OPERATOR__EMAIL": "support@example.com",
}


@pytest.fixture
def run_command(database_url, session_factory):
    def run_command(*arguments, env=None, stdin=None):
        return CliRunner().invoke(app, arguments, input=stdin, env={"DATABASE_URL": database_url} | (env or {}))

    return run_command


def test_the_migrations_match_the_models(run_command):
    result = run_command("check-migrations")

    assert result.exit_code == 0, result.exception


@pytest.mark.parametrize("command", ["serve", "worker"])
@pytest.mark.parametrize("secret_key", [None, "too-short"])
def test_production_refuses_to_start_without_a_strong_secret(run_command, command, secret_key):
    result = run_command(command, env=PRODUCTION_ENVIRONMENT | {"SECRET_KEY": secret_key})

    assert (result.exit_code, "SECRET_KEY" in result.stderr, "too-short" in result.stderr) == (1, True, False)


def test_production_has_no_store_or_apple_sign_in_until_they_are_configured(monkeypatch, database_url):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)

    context = create_production_context(Settings(database_url=database_url))

    assert (context.store_clients, context.apple_identity_provider) == ({}, None)


def test_create_editor_again_replaces_the_password_and_revokes_sessions(run_command, session_factory):
    run_command("create-editor", "Editor@example.com", stdin="first password\n" * 2)
    run_command("create-editor", "editor@example.com", stdin="second password\n" * 2)

    with session_factory() as session:
        editor = session.scalars(select(Editor)).one()
    assert verify_password("second password", editor.password_hash)
    assert editor.session_version == 2


def test_create_editor_refuses_a_short_password(run_command):
    result = run_command("create-editor", "editor@example.com", "--password", "short")

    assert (result.exit_code, result.stderr.split(":")[0]) == (1, "password")


def test_delete_account_keeps_the_account_without_confirmation(run_command, learner):
    result = run_command("delete-account", learner.email, stdin="n\n")

    assert "Accounts deleted: 0" in result.stdout
    assert learner.get("/content").status_code == 200


def test_delete_account_deletes_the_account_after_confirmation(run_command, learner):
    run_command("delete-account", learner.email, stdin="y\n")

    assert get_error(learner.get("/content")) == (401, "account_deleted")


def test_cleanup_deletes_expired_sessions_and_counters(context, learner, session_factory):
    with time_machine.travel(get_current_time() + timedelta(days=181)):
        delete_expired_rows(context)

    with session_factory() as session:
        row_counts = [
            session.scalar(select(func.count()).select_from(model)) for model in (AuthSession, RateLimitCounter)
        ]
    assert row_counts == [0, 0]


def test_cleanup_keeps_live_sessions_and_the_catalogue_version(context, learner, catalogue, session_factory):
    change_item(session_factory, catalogue.free_word, sort_order=5)
    version = learner.get_content()["nextSince"]

    delete_expired_rows(context)

    assert learner.get_content()["nextSince"] == version
