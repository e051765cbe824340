"""The `genba` command."""

import typer

from genba.commands import database, dictionary, server, validation, word_lists

app = typer.Typer(help="The Genba English server.", no_args_is_help=True, pretty_exceptions_enable=False)

for module in (server, database, dictionary, word_lists, validation):
    app.add_typer(module.commands)
