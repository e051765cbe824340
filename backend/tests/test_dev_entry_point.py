import json
import socket

import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from dev.__main__ import app
from dev.app import create_dev_app
from dev.logins import TEST_LOGINS_PATH
from genba.config import CONTENT_DIRECTORY
from genba.workers.tasks import send_outbox_mail
from tests.support.learners import log_in

LOGINS = {login["role"]: login for login in json.loads(TEST_LOGINS_PATH.read_text())}


@pytest.fixture
def prepare_database(unused_database_url, monkeypatch, tmp_path):
    """Run `prepare` on a new database, with Hotels as the only content."""
    monkeypatch.setenv("DATABASE_URL", unused_database_url)
    (tmp_path / "industries").mkdir()
    for name in ("industries.yaml", "industries/hotels"):
        (tmp_path / name).symlink_to(CONTENT_DIRECTORY / name)
    return lambda: CliRunner().invoke(app, ["prepare", "--content-directory", str(tmp_path)], catch_exceptions=False)


@pytest.fixture
def dev_client(prepare_database):
    prepare_database()
    with TestClient(create_dev_app()) as client:
        yield client


def test_the_premium_login_has_its_history_once_after_repeated_preparation(dev_client, prepare_database):
    learner = log_in(dev_client, LOGINS["premium"]["email"], LOGINS["premium"]["password"])
    data = learner.sync()

    prepare_database()

    assert learner.sync() == data
    assert learner.get_content()["isPremium"] is True
    assert {row["phase"] for row in data["progress"]} == {"studying", "memorised", "spelled"}
    assert len({event["localDate"] for event in data["events"]}) > 40


def test_preparing_again_seeds_a_changed_content_file(dev_client, prepare_database, tmp_path):
    path = tmp_path / "industries.yaml"
    changed_text = path.read_text().replace("name_en: Hotels", "name_en: Lodging")
    path.unlink()
    path.write_text(changed_text)

    prepare_database()

    assert any(item["nameEn"].startswith("Lodging") for item in dev_client.get("/industries").json()["industries"])


def test_the_mailbox_lists_mail_newest_first(dev_client):
    email = LOGINS["free"]["email"]
    for language in ("ja", "en"):
        dev_client.post("/auth/password-reset/request", json={"email": email, "language": language})
        send_outbox_mail(dev_client.app.state.context)

    mails = dev_client.get("/dev/mailbox", params={"email": email}).json()

    assert [mail["subject"].isascii() for mail in mails] == [True, False]


def test_an_unreachable_database_is_reported_in_one_line():
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        database_url = f"postgresql://postgres:hidden@127.0.0.1:{closed_port.getsockname()[1]}/genba"
        result = CliRunner().invoke(app, ["prepare"], env={"DATABASE_URL": database_url})

    [line] = result.stderr.splitlines()
    assert (result.exit_code, "Start PostgreSQL" in line, "hidden" in line) == (1, True, False)


def test_the_production_app_has_no_mailbox(client):
    assert client.get("/dev/mailbox?email=free@example.com").status_code == 404


def test_the_production_app_sends_no_cors_header(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers
