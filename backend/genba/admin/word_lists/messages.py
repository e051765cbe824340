"""The text of an import's problems and result, for the pages and the command."""

from genba.admin.translation import Translator
from genba.catalogue_files.word_rules import WordProblemCode
from genba.services.word_lists.plan import ImportPlan, RowStatus
from genba.services.word_lists.problems import ImportProblem

# In a file, these need more than the word form's message: the accepted values, or the headword concerned.
_REWORDED_CODES = frozenset({WordProblemCode.PART_OF_SPEECH_UNKNOWN, WordProblemCode.HEADWORD_DUPLICATE})


def describe_cause(problem: ImportProblem, translate: Translator) -> str:
    is_shared = isinstance(problem.code, WordProblemCode) and problem.code not in _REWORDED_CODES
    namespace = "word_problems" if is_shared else "word_list_problems"
    return translate(f"{namespace}.{problem.code}", **problem.parameters)


def describe_problem(problem: ImportProblem, translate: Translator) -> str:
    """Return the row, the column and the cause in one line."""
    location = []
    if problem.row_number:
        location.append(translate("word_lists.row_location", number=problem.row_number))
    if problem.column:
        location.append(translate(f"word_lists.columns.{problem.column}"))
    cause = describe_cause(problem, translate)
    return f"{', '.join(location)}: {cause}" if location else cause


def summarize_plan(plan: ImportPlan, translate: Translator, *, remove_missing: bool) -> str:
    counts = {status.value: len(plan.list_words(status)) for status in RowStatus}
    return translate("word_lists.summary", removed=len(plan.missing_words) if remove_missing else 0, **counts)
