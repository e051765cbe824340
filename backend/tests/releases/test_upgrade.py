"""Each directory here holds the database of one release and what that release answered from it.

The files never change. Every later release must migrate the database and give the same answers.
"""

import json
from datetime import datetime
from pathlib import Path

import pytest
import time_machine
from sqlalchemy import inspect, text

from dev.databases import create_database_if_missing
from dev.settings import DevSettings
from genba.database import create_database_engine, create_session_factory
from genba.schema_migration import check_migrations, upgrade_schema
from genba.workers.tasks import send_outbox_mail
from tests.support.editors import submit_login

RELEASE_DIRECTORIES = sorted(path.parent for path in Path(__file__).parent.glob("*/database.sql"))


@pytest.fixture(params=RELEASE_DIRECTORIES, ids=lambda path: path.name)
def release_directory(request):
    return request.param


@pytest.fixture
def release(release_directory):
    release = json.loads((release_directory / "expected.json").read_text(encoding="utf-8"))
    with time_machine.travel(datetime.fromisoformat(release["time"])):
        yield release


@pytest.fixture
def released_engine(release_directory, unused_database_url):
    create_database_if_missing(unused_database_url)
    engine = create_database_engine(unused_database_url)
    with engine.begin() as connection:
        connection.connection.cursor().execute((release_directory / "database.sql").read_text(encoding="utf-8"))
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(released_engine):
    with released_engine.begin() as connection:
        upgrade_schema(connection)
    return create_session_factory(released_engine)


@pytest.fixture
def settings(release, unused_database_url, tmp_path):
    return DevSettings(database_url=unused_database_url, secret_key=release["secretKey"], media_directory=tmp_path)


def count_rows(connection):
    names = inspect(connection).get_table_names()
    return {name: connection.scalar(text(f"SELECT count(*) FROM {name}")) for name in names}


def contains_value(actual, expected):
    """Compare JSON values. A later release may add fields and reorder rows."""
    if isinstance(expected, dict) and isinstance(actual, dict):
        return all(key in actual and contains_value(actual[key], value) for key, value in expected.items())
    if isinstance(expected, list) and isinstance(actual, list):
        has_each_item = all(any(contains_value(candidate, item) for candidate in actual) for item in expected)
        return len(actual) == len(expected) and has_each_item
    return actual == expected


def test_migrating_gives_the_current_schema_and_keeps_every_row(released_engine):
    with released_engine.begin() as connection:
        released_counts = count_rows(connection)

        upgrade_schema(connection)

        check_migrations(connection)
        assert count_rows(connection).items() >= released_counts.items()


def test_the_api_gives_the_released_responses_to_the_released_tokens(client, release):
    for exchange in release["exchanges"]:
        headers = {"Authorization": f"Bearer {exchange['token']}"} if exchange["token"] else {}
        response = client.request(exchange["method"], exchange["url"], json=exchange["body"], headers=headers)

        assert response.status_code == exchange["status"], exchange["url"]
        assert contains_value(response.json(), exchange["response"]), (exchange["url"], response.json())


def test_a_learners_password_still_works(client, release):
    response = client.post("/auth/login", json={"email": release["learnerEmail"], "password": release["password"]})

    assert response.status_code == 200


def test_a_pending_password_reset_can_be_completed(client, context, release):
    send_outbox_mail(context)
    body = {"email": release["learnerEmail"], "code": release["resetCode"], "password": "a new password"}

    assert release["resetCode"] in context.mail_sender.sent_mails[0].body
    assert client.post("/auth/password-reset/confirm", json=body).status_code == 200


def test_an_editor_can_sign_in_and_open_a_pending_import(client, release):
    submit_login(client, release["editorEmail"], release["password"])

    assert client.get(release["importPreviewUrl"], follow_redirects=False).status_code == 200
