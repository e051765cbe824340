"""Rules for one word and for one industry's word list.

`validate-content`, seeding and the editors' import all apply them. A word may lack its example
and part of speech here; `catalogue_rules` requires both of the bundled catalogue.
"""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from genba.text.distractors import DISTRACTOR_COUNT, has_enough_distractors
from genba.text.inflection import generate_forms
from genba.text.occurrences import TokenizedText
from genba.text.parts_of_speech import WORD_PARTS_OF_SPEECH
from genba.text.tokenizer import count_tokens

MAXIMUM_HEADWORD_TOKEN_COUNT = 4

_ACRONYM_OR_SYMBOL_PATTERN = re.compile(r"[A-Z]\.?[A-Z]|[&/%+#@$=]")


class WordFields(Protocol):
    """The fields that the rules read, from a file record, an imported row or a model."""

    @property
    def headword(self) -> str: ...
    @property
    def part_of_speech(self) -> str | None: ...
    @property
    def meanings_ja(self) -> Sequence[str]: ...
    @property
    def example_en(self) -> str | None: ...
    @property
    def example_ja(self) -> str | None: ...
    @property
    def tts_text(self) -> str | None: ...


class WordProblemCode(StrEnum):
    """Stable keys under which the back office translates a problem."""

    HEADWORD_MISSING = "headword_missing"
    MEANINGS_MISSING = "meanings_missing"
    PART_OF_SPEECH_UNKNOWN = "part_of_speech_unknown"
    HEADWORD_DUPLICATE = "headword_duplicate"
    HEADWORD_NOT_ASCII = "headword_not_ascii"
    HEADWORD_TOO_LONG = "headword_too_long"
    TTS_TEXT_MISSING = "tts_text_missing"
    TTS_TEXT_NOT_ASCII = "tts_text_not_ascii"
    EXAMPLE_LACKS_HEADWORD = "example_lacks_headword"
    EXAMPLE_INCOMPLETE = "example_incomplete"
    FIRST_MEANING_DUPLICATE = "first_meaning_duplicate"
    TOO_FEW_DISTRACTORS = "too_few_distractors"
    TOO_FEW_FREE_DISTRACTORS = "too_few_free_distractors"


_BLOCKING_CODES = frozenset(
    {
        WordProblemCode.HEADWORD_MISSING,
        WordProblemCode.MEANINGS_MISSING,
        WordProblemCode.PART_OF_SPEECH_UNKNOWN,
        WordProblemCode.HEADWORD_DUPLICATE,
    }
)


@dataclass(frozen=True)
class WordProblem:
    code: WordProblemCode
    column: str
    message: str

    @property
    def is_blocking(self) -> bool:
        """True if the word cannot be stored. Other problems are warnings for an editor."""
        return self.code in _BLOCKING_CODES


def validate_word(word: WordFields) -> list[WordProblem]:
    """Return the problems that `word` has regardless of its list."""
    return list(_check_headword_presence(word)) or [*_check_fields(word), *_check_speech(word), *_check_example(word)]


def list_blocking_problems(words: Sequence[WordFields]) -> list[tuple[int, WordProblem]]:
    """Return the blocking problems of `validate_word_list` by index, without running its slower rules."""
    problems = [
        (index, problem)
        for index, word in enumerate(words)
        for problem in list(_check_headword_presence(word)) or _check_fields(word)
    ]
    return [(index, problem) for index, problem in [*problems, *_check_duplicates(words)] if problem.is_blocking]


def validate_word_list(
    free_words: Sequence[WordFields], paid_words: Sequence[WordFields]
) -> list[tuple[int, WordProblem]]:
    """Return the problems of an industry's words, per-word problems included.

    Each is paired with the word's index in `[*free_words, *paid_words]`.
    """
    words = [*free_words, *paid_words]
    problems = [
        *((index, problem) for index, word in enumerate(words) for problem in validate_word(word)),
        *_check_duplicates(words),
        *_check_distractors(words, WordProblemCode.TOO_FEW_DISTRACTORS, "words"),
        *_check_distractors(free_words, WordProblemCode.TOO_FEW_FREE_DISTRACTORS, "free words"),
    ]
    return sorted(problems, key=lambda indexed_problem: indexed_problem[0])


def _check_headword_presence(word: WordFields) -> Iterator[WordProblem]:
    if count_tokens(word.headword) == 0:
        yield WordProblem(WordProblemCode.HEADWORD_MISSING, "headword", "headword must contain a letter or digit")


def _check_fields(word: WordFields) -> Iterator[WordProblem]:
    if not word.meanings_ja or not all(word.meanings_ja):
        message = "meanings_ja must have at least one meaning and no empty one"
        yield WordProblem(WordProblemCode.MEANINGS_MISSING, "meanings_ja", message)
    if word.part_of_speech and word.part_of_speech not in WORD_PARTS_OF_SPEECH:
        message = f"{word.part_of_speech!r} is not one of {', '.join(WORD_PARTS_OF_SPEECH)}"
        yield WordProblem(WordProblemCode.PART_OF_SPEECH_UNKNOWN, "part_of_speech", message)
    if not word.headword.isascii():
        message = f"{word.headword!r} contains non-ASCII characters"
        yield WordProblem(WordProblemCode.HEADWORD_NOT_ASCII, "headword", message)
    if count_tokens(word.headword) > MAXIMUM_HEADWORD_TOKEN_COUNT:
        message = f"{word.headword!r} has more than {MAXIMUM_HEADWORD_TOKEN_COUNT} words"
        yield WordProblem(WordProblemCode.HEADWORD_TOO_LONG, "headword", message)


def _check_speech(word: WordFields) -> Iterator[WordProblem]:
    if not word.tts_text and _ACRONYM_OR_SYMBOL_PATTERN.search(word.headword):
        message = f"{word.headword!r} contains an acronym or symbol and needs a tts_text"
        yield WordProblem(WordProblemCode.TTS_TEXT_MISSING, "tts_text", message)
    if word.tts_text and not word.tts_text.isascii():
        message = f"{word.tts_text!r} contains non-ASCII characters"
        yield WordProblem(WordProblemCode.TTS_TEXT_NOT_ASCII, "tts_text", message)


def _check_example(word: WordFields) -> Iterator[WordProblem]:
    if bool(word.example_en) != bool(word.example_ja):
        column = "example_ja" if word.example_en else "example_en"
        message = "example_en and example_ja must be given together"
        yield WordProblem(WordProblemCode.EXAMPLE_INCOMPLETE, column, message)
    if not word.example_en:
        return
    example = TokenizedText(word.example_en)
    forms = generate_forms(word.headword, word.part_of_speech)
    if not example.contains_any_form(forms) and not example.contains_separated_form(forms):
        message = f"example_en contains no form of {word.headword!r}"
        yield WordProblem(WordProblemCode.EXAMPLE_LACKS_HEADWORD, "example_en", message)


def _check_duplicates(words: Sequence[WordFields]) -> Iterator[tuple[int, WordProblem]]:
    headwords: set[str] = set()
    headword_by_first_meaning: dict[str, str] = {}
    for index, word in enumerate(words):
        if word.headword and word.headword.lower() in headwords:
            message = f"duplicate headword {word.headword!r}"
            yield index, WordProblem(WordProblemCode.HEADWORD_DUPLICATE, "headword", message)
        headwords.add(word.headword.lower())

        if not word.meanings_ja:
            continue
        meaning = word.meanings_ja[0]
        if meaning in headword_by_first_meaning:
            message = f"{headword_by_first_meaning[meaning]!r} also has first meaning {meaning!r}"
            code = WordProblemCode.FIRST_MEANING_DUPLICATE
            yield index, WordProblem(code, "meanings_ja", message)
        headword_by_first_meaning.setdefault(meaning, word.headword)


def _check_distractors(
    words: Sequence[WordFields], code: WordProblemCode, pool_name: str
) -> Iterator[tuple[int, WordProblem]]:
    # One candidate per first meaning keeps a list of identical meanings from being quadratic.
    candidates = {word.meanings_ja[0]: word.meanings_ja for word in words if word.meanings_ja}
    for index, word in enumerate(words):
        if word.meanings_ja and not has_enough_distractors(word.meanings_ja, candidates.values()):
            message = (
                f"{word.headword!r} has fewer than {DISTRACTOR_COUNT} usable distractors "
                f"among the industry's {pool_name}"
            )
            yield index, WordProblem(code, "meanings_ja", message)
