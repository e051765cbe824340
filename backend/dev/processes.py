"""Runs server processes for fault tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

import httpx2

from dev.settings import DevSettings

HOST = "127.0.0.1"
BACKEND_DIRECTORY = Path(__file__).resolve().parents[1]
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def build_production_environment(database_url: str, media_directory: Path) -> dict[str, str]:
    """Give the production entry point the development settings, with no store and no Sign in with Apple."""
    settings = DevSettings()
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(media_directory),
        "PREGENERATE_AUDIO": "false",
        "OPERATOR": settings.operator.model_dump_json(),
        "SMTP__HOST": HOST,
        "SMTP__SENDER": settings.smtp.sender,
        "SMTP__USE_STARTTLS": "false",
    }


def find_free_port() -> int:
    with socket.socket() as probe:
        probe.bind((HOST, 0))
        return int(probe.getsockname()[1])


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was still false after {WAIT_TIMEOUT_SECONDS} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)


def is_api_healthy(port: int) -> bool:
    try:
        return httpx2.get(f"http://{HOST}:{port}/health", trust_env=False).is_success
    except httpx2.TransportError:
        return False


@contextmanager
def run_python(
    arguments: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Run this interpreter in `backend/`. The process and its children are killed when the block ends."""
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            [sys.executable, *arguments],
            cwd=BACKEND_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        if process.poll() is None:
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
