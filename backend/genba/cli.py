"""The `genba` command."""

import json
from pathlib import Path

import typer

from genba.main import create_api

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@app.callback()
def describe() -> None:
    """Genba English server."""


@app.command()
def export_openapi(output: Path = Path("openapi.json")) -> None:
    """Write the API's OpenAPI description."""
    output.write_text(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n", encoding="utf-8")
