"""The production API and worker as subprocesses on the tests' database."""

from contextlib import ExitStack

import httpx2
import pytest

from dev.processes import (
    HOST,
    WAIT_TIMEOUT_SECONDS,
    build_production_environment,
    find_free_port,
    is_api_healthy,
    run_python,
    wait_until,
)
from tests.support.database_proxy import DatabaseProxy
from tests.support.socket_servers import run_in_thread


@pytest.fixture
def database_proxy(database_url, session_factory):
    with run_in_thread(DatabaseProxy(database_url)) as proxy:
        yield proxy


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "processes.log"


@pytest.fixture
def start_command(settings, database_proxy, smtp_server, log_path):
    environment = build_production_environment(database_proxy.url, settings.media_directory) | {
        "SMTP__PORT": str(smtp_server.port)
    }
    with ExitStack() as stack:
        yield lambda *arguments: stack.enter_context(run_python(["-m", "genba", *arguments], environment, log_path))


@pytest.fixture
def api_port():
    return find_free_port()


@pytest.fixture
def start_api(start_command, api_port):
    def start_api():
        process = start_command("serve", "--port", str(api_port))
        wait_until(lambda: is_api_healthy(api_port))
        return process

    return start_api


@pytest.fixture
def api_client(api_port):
    with httpx2.Client(base_url=f"http://{HOST}:{api_port}", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False) as client:
        yield client
