"""Fixtures on a real PostgreSQL database, which the migrations build once per run."""

import gc
from uuid import uuid4

import pytest
from argon2 import PasswordHasher, profiles
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event
from starlette.routing import Mount

from dev.app import create_dev_context
from dev.databases import create_database_if_missing, drop_database
from dev.settings import DevSettings
from dev.stand_ins import FakeAppleIdentityProvider, FakeStoreClient
from genba.context import AppContext
from genba.database import create_database_engine, create_session_factory, parse_database_url
from genba.garbage_collection import tune_garbage_collector
from genba.main import create_app
from genba.models import Base, Store
from genba.schema_migration import upgrade_schema
from genba.services import passwords
from genba.services.editing.findings import FindingsCache
from tests.support.catalogue import create_sample_catalogue
from tests.support.fakes import FakeSynthesizer, RecordingMailSender
from tests.support.learners import sign_up
from tests.support.smtp_server import SmtpServer
from tests.support.socket_servers import run_in_thread

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=25,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


def pytest_collection_finish():
    tune_garbage_collector()
    # Every full garbage collection would otherwise traverse the imported modules again.
    gc.freeze()


def _generate_database_url():
    url = parse_database_url(DevSettings().database_url).set(drivername="postgresql")
    return url.set(database=f"genba_test_{uuid4().hex}").render_as_string(hide_password=False)


@pytest.fixture
def unused_database_url():
    """The URL of a database that does not exist yet, and is dropped after the test."""
    url = _generate_database_url()
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def database_url():
    url = _generate_database_url()
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url, pool_size=10)
    with engine.begin() as connection:
        upgrade_schema(connection)
        # A commit stays atomic and visible, but does not wait for the disk.
        connection.exec_driver_sql(f"ALTER DATABASE {engine.url.database} SET synchronous_commit = off")
    # The setting applies to new connections.
    engine.dispose()
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    """Sessions on empty tables. Commits are real, so tests can cover locks and notifications."""
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return create_session_factory(engine)


@pytest.fixture
def executed_statements(engine):
    """The SQL statements run during the test. Clear the list before the part to measure."""
    statements = []

    def record_statement(connection, cursor, statement, parameters, context, executemany):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(database_url=database_url, media_directory=tmp_path / "media", pregenerate_audio=False)


@pytest.fixture
def store_clients():
    return {store: FakeStoreClient(store) for store in Store}


@pytest.fixture
def apple_identity_provider():
    return FakeAppleIdentityProvider()


@pytest.fixture
def speech_synthesizer():
    return FakeSynthesizer()


@pytest.fixture
def _use_cheapest_password_hash(monkeypatch):
    """Keep Argon2id, without its deliberate cost. `test_passwords.py` covers the production parameters."""
    monkeypatch.setattr(passwords, "_hasher", PasswordHasher.from_parameters(profiles.CHEAPEST))


@pytest.fixture
def context(
    settings, session_factory, speech_synthesizer, apple_identity_provider, store_clients, _use_cheapest_password_hash
):
    return AppContext(
        settings=settings,
        session_factory=session_factory,
        mail_sender=RecordingMailSender(),
        speech_synthesizer=speech_synthesizer,
        apple_identity_provider=apple_identity_provider,
        store_clients=store_clients,
    )


@pytest.fixture(scope="session")
def app(database_url):
    """One app for the run, because FastAPI analyses the routes of each new app for longer than most tests take."""
    return create_app(create_dev_context(DevSettings(database_url=database_url)))


@pytest.fixture
def client(app, context):
    [admin_app] = [route.app for route in app.routes if isinstance(route, Mount)]
    app.state.context = admin_app.state.context = context
    admin_app.state.findings_cache = FindingsCache()
    with TestClient(app) as client:
        yield client


@pytest.fixture
def learner(client):
    return sign_up(client, "learner@example.com")


@pytest.fixture
def other_learner(client):
    return sign_up(client, "other@example.com")


@pytest.fixture
def premium_learner(client):
    learner = sign_up(client, "premium@example.com")
    learner.buy_premium()
    return learner


@pytest.fixture
def catalogue(session_factory):
    return create_sample_catalogue(session_factory)


@pytest.fixture
def smtp_server():
    with run_in_thread(SmtpServer()) as server:
        yield server
