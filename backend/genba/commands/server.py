"""Commands that run or describe the server."""

import json
from pathlib import Path
from typing import Annotated

import typer

from genba.commands.environment import load_settings
from genba.config import Settings
from genba.logging_config import configure_logging
from genba.main import create_api, run_api_server
from genba.production import create_production_context
from genba.workers.scheduler import run_worker

commands = typer.Typer()


@commands.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1, help="Processes.")] = 1
) -> None:
    """Run the API."""
    load_settings(Settings)
    configure_logging()
    run_api_server("genba.production:create_production_app", host, port, workers)


@commands.command("worker")
def start_worker() -> None:
    """Run the background jobs."""
    settings = load_settings(Settings)
    configure_logging()
    run_worker(create_production_context(settings))


@commands.command()
def export_openapi(output: Path = Path("openapi.json")) -> None:
    """Write the API's OpenAPI description."""
    output.write_text(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n", encoding="utf-8")
