"""Commands that import and export word lists."""

from collections.abc import Iterator
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from genba.admin.translation import Language, Translator
from genba.admin.word_lists.messages import describe_problem, summarize_plan
from genba.commands.environment import exit_with_error, open_session
from genba.errors import NotFoundError
from genba.models import Industry
from genba.services.catalogue_write import write_catalogue
from genba.services.word_lists.columns import Column
from genba.services.word_lists.exporting import FileFormat, export_word_list
from genba.services.word_lists.importing import apply_import
from genba.services.word_lists.limits import MAXIMUM_FILE_BYTES
from genba.services.word_lists.plan import ImportPlan
from genba.services.word_lists.planning import plan_import
from genba.services.word_lists.problems import WordListFileError
from genba.services.word_lists.reader import WordList, read_word_list
from genba.services.word_lists.stored_list import get_word_list_industry
from genba.services.word_lists.validation import list_warnings

IndustrySlug = Annotated[str, typer.Argument(help="The industry's slug, such as hotels.")]

commands = typer.Typer()


@commands.command()
def import_words(
    industry_slug: IndustrySlug,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV, TSV or XLSX file.")],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Print the preview and save nothing.")] = False,
    remove_missing: Annotated[bool, typer.Option("--remove-missing", help="Remove words not in the file.")] = False,
    language: Annotated[Language, typer.Option(help="The language of the report.")] = Language.ENGLISH,
) -> None:
    """Import an industry's word list in one transaction. A file with an error changes nothing."""
    translate = Translator(language)
    word_list = _read_file(path, translate)
    with open_session() as session, write_catalogue(session) as write:
        industry = _get_industry(session, industry_slug)
        plan = plan_import(session, industry, word_list)
        if word_list.ignored_column_names:
            names = ", ".join(word_list.ignored_column_names)
            typer.echo(translate("word_lists.ignored_columns", names=names), err=True)
        if plan.errors:
            exit_with_error("\n".join(describe_problem(error, translate) for error in plan.errors))
        lines = list(_describe_plan(plan, translate))
        warnings = list_warnings(plan)
        summary = summarize_plan(plan, translate, remove_missing=remove_missing)
        if not dry_run:
            apply_import(write, industry.id, plan, remove_missing=remove_missing)
    for warning in warnings:
        typer.echo(f"{translate('word_lists.tabs.warnings')}: {describe_problem(warning, translate)}", err=True)
    result = translate("word_lists.previewed" if dry_run else "word_lists.imported", summary=summary)
    typer.echo("\n".join([*lines, result]))


@commands.command()
def export_words(
    industry_slug: IndustrySlug,
    path: Annotated[Path, typer.Argument(dir_okay=False, help="The output file: .xlsx, .csv or .tsv.")],
) -> None:
    """Export an industry's word list in the format of the file's extension."""
    try:
        file_format = FileFormat(path.suffix.lower().removeprefix("."))
    except ValueError:
        exit_with_error(f"{path}: the extension must be one of {', '.join(FileFormat)}.")
    with open_session() as session:
        content = export_word_list(session, _get_industry(session, industry_slug).id, file_format)
    try:
        path.write_bytes(content)
    except OSError as error:
        exit_with_error(f"{path}: {error.strerror}")


def _read_file(path: Path, translate: Translator) -> WordList:
    with path.open("rb") as file:
        content = file.read(MAXIMUM_FILE_BYTES + 1)
    try:
        return read_word_list(content)
    except WordListFileError as error:
        exit_with_error(describe_problem(error.problem, translate))


def _get_industry(session: Session, slug: str) -> Industry:
    try:
        return get_word_list_industry(session, slug)
    except NotFoundError as error:
        exit_with_error(error.message)


def _describe_plan(plan: ImportPlan, translate: Translator) -> Iterator[str]:
    for word in plan.modified_words:
        columns = [column for column in word.changed_columns if word.stored or column is not Column.HEADWORD]
        values = "".join(f"\t{column}={word.cells[column]}" for column in columns)
        yield f"{translate(f'word_lists.tabs.{word.status}')}: {word.headword}{values}"
    for stored in plan.missing_words:
        yield f"{translate('word_lists.tabs.missing')}: {stored.word.headword}"
    if plan.new_unit_titles:
        yield translate("word_lists.new_units", count=len(plan.new_unit_titles), titles=", ".join(plan.new_unit_titles))
