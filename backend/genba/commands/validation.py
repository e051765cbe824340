"""Commands that check the content files. They need no database."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer

from genba.catalogue_files import (
    CatalogueFileError,
    IndustryRecord,
    read_catalogue,
)
from genba.catalogue_files.catalogue_rules import (
    find_missing_words,
    validate_catalogue,
    validate_industry,
)
from genba.catalogue_files.reader import read_industry_content, read_industry_tree
from genba.commands.environment import exit_with_error
from genba.config import CONTENT_DIRECTORY

commands = typer.Typer()

ContentDirectoryOption = Annotated[
    Path, typer.Option(exists=True, file_okay=False, help="Directory with industries.yaml.")
]


@commands.command("validate-content")
def validate_content(
    industry_slug: Annotated[
        str | None,
        typer.Option("--industry", metavar="SLUG", help="Check one industry, without the dictionary."),
    ] = None,
    content_directory: ContentDirectoryOption = CONTENT_DIRECTORY,
) -> None:
    """Check the content files against the writing standard."""
    with exit_on_file_error():
        if industry_slug is None:
            problems = validate_catalogue(read_catalogue(content_directory))
        else:
            problems = validate_industry(_read_industry(content_directory, industry_slug))

    for problem in problems:
        typer.echo(problem)
    typer.echo(f"Problems found: {len(problems)}")
    if problems:
        raise typer.Exit(code=1)


@commands.command("list-missing-lemmas")
def list_missing_lemmas(
    content_directory: ContentDirectoryOption = CONTENT_DIRECTORY,
    include_capitalized: Annotated[
        bool, typer.Option(help="Also list names and words that only start a sentence.")
    ] = False,
) -> None:
    """Print each word of the articles and dialogues that has no entry, with its frequency."""
    with exit_on_file_error():
        catalogue = read_catalogue(content_directory)
    missing_words = find_missing_words(catalogue, include_capitalized=include_capitalized)
    for word, occurrence_count in sorted(missing_words.items()):
        typer.echo(f"{word}\t{occurrence_count}")


def _read_industry(content_directory: Path, slug: str) -> IndustryRecord:
    industry_by_slug = {
        industry.slug: industry for industry in read_industry_tree(content_directory) if not industry.is_group
    }
    if slug not in industry_by_slug:
        message = f"{slug!r} is not one of {', '.join(industry_by_slug)}"
        raise typer.BadParameter(message, param_hint="--industry")
    return read_industry_content(industry_by_slug[slug])


@contextmanager
def exit_on_file_error() -> Iterator[None]:
    try:
        yield
    except CatalogueFileError as error:
        exit_with_error(str(error))
