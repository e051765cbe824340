"""Commands that extend and measure the stored dictionary."""

from pathlib import Path
from typing import Annotated

import typer

from genba.catalogue_files.ejdict import read_ejdict
from genba.catalogue_files.parsing import read_text
from genba.commands.environment import open_session
from genba.commands.validation import exit_on_file_error
from genba.models.dictionary import DictionarySource
from genba.services.dictionary_coverage import measure_text_coverage
from genba.services.dictionary_seed import seed_dictionary
from genba.text.coverage import Coverage

commands = typer.Typer()

FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False, metavar="FILE")]


@commands.command("import-dictionary")
def import_dictionary(path: FileArgument) -> None:
    """Replace the imported EJDict entries with those in FILE. Editors' changes are kept."""
    with exit_on_file_error():
        entries = read_ejdict(path)
    with open_session() as session, typer.progressbar(length=len(entries), label="Importing") as progress_bar:
        result = seed_dictionary(session, entries, source=DictionarySource.EJDICT, report_progress=progress_bar.update)
    typer.echo(f"{result.entry_count} entries read, {result.written_count} written, {result.removed_count} removed")


@commands.command("measure-dictionary-coverage")
def measure_dictionary_coverage(path: FileArgument) -> None:
    """Print the share of the lower-case tokens in FILE, a UTF-8 text, that get an entry."""
    with exit_on_file_error():
        text = read_text(path)
    with open_session() as session:
        report = measure_text_coverage(session, text)
    if report.core.token_count == 0:
        raise typer.BadParameter(f"{path} has no lower-case tokens", param_hint="FILE")
    typer.echo(_format_coverage("Core dictionary", report.core))
    typer.echo(_format_coverage("Core dictionary and EJDict", report.core_and_ejdict))
    typer.echo(_format_coverage("All entries and catalogue words", report.everything))


def _format_coverage(label: str, coverage: Coverage) -> str:
    share = coverage.covered_token_count / coverage.token_count
    return f"{label}: {share:.2%} ({coverage.covered_token_count} of {coverage.token_count} tokens)"
