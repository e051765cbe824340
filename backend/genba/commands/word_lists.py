"""Commands that import and export word lists."""

import typer

commands = typer.Typer()
