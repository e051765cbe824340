"""Checks the rows of an import against the industry and the shared word rules."""

from collections.abc import Sequence

from genba.catalogue_files.word_rules import WordFields, WordProblemCode, list_blocking_problems, validate_word_list
from genba.models import Industry
from genba.services.speech_text import to_speakable_text
from genba.services.word_lists.columns import Column
from genba.services.word_lists.limits import MAXIMUM_LENGTH_BY_COLUMN
from genba.services.word_lists.plan import ImportPlan, PlannedWord
from genba.services.word_lists.problems import ImportProblem, ImportProblemCode
from genba.services.word_lists.reader import WordList
from genba.services.word_lists.stored_list import StoredWord


def check_industry_cells(word_list: WordList, industry: Industry) -> list[ImportProblem]:
    """Report the rows whose optional `industry` cell names another industry."""
    names = {name.casefold() for name in (industry.slug, industry.name_ja, industry.name_en, *industry.search_aliases)}
    return [
        ImportProblem(ImportProblemCode.INDUSTRY_MISMATCH, row.number, Column.INDUSTRY, {"value": name})
        for row in word_list.rows
        if (name := row.cells.get(Column.INDUSTRY)) and name.casefold() not in names
    ]


def check_cell_lengths(words: Sequence[PlannedWord]) -> list[ImportProblem]:
    return [
        ImportProblem(ImportProblemCode.CELL_TOO_LONG, word.row_number, column, {"limit": str(maximum_length)})
        for word in words
        for column in word.changed_columns
        if len(word.cells[column]) > (maximum_length := MAXIMUM_LENGTH_BY_COLUMN[column])
    ]


def check_tts_texts(words: Sequence[PlannedWord]) -> list[ImportProblem]:
    """Report a new `tts_text` that cannot be synthesised: the word and its sentences would lose their audio."""
    return [
        _create_cell_problem(WordProblemCode.TTS_TEXT_NOT_ASCII, word, Column.TTS_TEXT)
        for word in words
        if word.tts_text and Column.TTS_TEXT in word.changed_columns and to_speakable_text(word.tts_text) is None
    ]


def check_required_columns(word_list: WordList, words: Sequence[PlannedWord]) -> list[ImportProblem]:
    """Report, once for the file, each column that its new words need and that it lacks."""
    if all(word.stored for word in words):
        return []
    return [
        ImportProblem(ImportProblemCode.COLUMN_MISSING, column=column)
        for column in (Column.HEADWORD, Column.MEANINGS_JA)
        if column not in word_list.columns
    ]


def check_blocking_rules(words: Sequence[PlannedWord], missing_words: Sequence[StoredWord]) -> list[ImportProblem]:
    """Return the errors of the rows that modify a word, judged within the resulting list."""
    all_words: list[WordFields] = [*(stored.word for stored in missing_words), *words]
    errors = []
    duplicate_headwords = set()
    for index, problem in list_blocking_problems(all_words):
        word = all_words[index]
        if problem.code is WordProblemCode.HEADWORD_DUPLICATE:
            duplicate_headwords.add(word.headword.lower())
        elif isinstance(word, PlannedWord) and word.is_modified:
            errors.append(_create_cell_problem(problem.code, word, Column(problem.column)))
    # A duplicate is reported on every modified row that has the headword, whichever word the rules named.
    return errors + [
        _create_cell_problem(WordProblemCode.HEADWORD_DUPLICATE, word, Column.HEADWORD)
        for word in words
        if word.is_modified and word.headword.lower() in duplicate_headwords
    ]


def list_warnings(plan: ImportPlan) -> list[ImportProblem]:
    """Return the problems of the modified words that do not prevent the import."""
    free_words: list[WordFields] = []
    paid_words: list[WordFields] = []
    for stored in plan.missing_words:
        (free_words if stored.unit.is_free else paid_words).append(stored.word)
    # The rules report the later of two conflicting words, so the modified ones go last.
    for planned in sorted(plan.words, key=lambda word: word.is_modified):
        (free_words if planned.unit and planned.unit.is_free else paid_words).append(planned)

    all_words = [*free_words, *paid_words]
    warnings = [
        _create_cell_problem(problem.code, word, Column(problem.column))
        for index, problem in validate_word_list(free_words, paid_words)
        if isinstance(word := all_words[index], PlannedWord) and word.is_modified and not problem.is_blocking
    ]
    return sorted(warnings, key=lambda problem: problem.row_number or 0)


def _create_cell_problem(code: WordProblemCode, word: PlannedWord, column: Column) -> ImportProblem:
    return ImportProblem(code, word.row_number, column, {"value": word.cells[column]})
