"""The writing standard of the bundled catalogue, which `validate-content` enforces."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from genba.catalogue_files.errors import Location
from genba.catalogue_files.records import (
    ArticleRecord,
    Catalogue,
    DialogueRecord,
    DictionaryRecord,
    IndustryRecord,
    WordRecord,
)
from genba.catalogue_files.word_rules import validate_word_list
from genba.text.coverage import count_vocabulary, measure_coverage
from genba.text.inflection import generate_forms
from genba.text.occurrences import TokenizedText
from genba.text.parts_of_speech import DICTIONARY_PARTS_OF_SPEECH
from genba.text.tokenizer import count_tokens

UNIT_COUNT = 10
WORDS_PER_UNIT = 20
MINIMUM_NON_NOUN_SHARE = 0.25
EXAMPLE_TOKEN_COUNTS = range(7, 17)
DIALOGUE_COUNT = 5
DIALOGUE_LINE_COUNTS = range(8, 13)
DIALOGUE_SPEAKER_COUNT = 2
MINIMUM_TERMS_PER_DIALOGUE = 5
MINIMUM_TERMS_PER_ARTICLE = 8
ARTICLE_WORD_COUNT_BY_LEVEL = {1: 200, 2: 300, 3: 450, 4: 600, 5: 750}
ARTICLE_LENGTH_TOLERANCE = 0.15
# The reading-speed acceptance check times an article of exactly 600 words.
EXACT_LENGTH_INDUSTRY_AND_LEVEL = ("hotels", 4)

_MARKDOWN_PATTERN = re.compile(r"^(?:#|[-*>] )|\*\*|`|\]\(", re.MULTILINE)


@dataclass(frozen=True)
class ContentProblem:
    location: Location
    message: str

    def __str__(self) -> str:
        return f"{self.location}: {self.message}"


def validate_catalogue(catalogue: Catalogue) -> list[ContentProblem]:
    """Return the problems of every industry and of the dictionary, its coverage included."""
    return [
        *(problem for industry in catalogue.industries for problem in validate_industry(industry)),
        *_check_word_ids(catalogue),
        *_check_dictionary(catalogue.dictionary_entries),
        *_check_coverage(catalogue),
    ]


def validate_industry(industry: IndustryRecord) -> list[ContentProblem]:
    """Return the problems of one industry, without dictionary coverage."""
    if industry.is_group:
        return []
    problems = [*_check_amounts(industry), *_check_words(industry)]
    for dialogue in industry.dialogues:
        problems += _check_dialogue(dialogue, industry)
    for article in industry.articles:
        problems += _check_article(article, industry)
    return problems


def find_missing_words(catalogue: Catalogue, *, include_capitalized: bool = False) -> Counter[str]:
    """Count the words of articles and dialogues that neither dictionary nor catalogue knows."""
    texts = (text for text, _ in _list_texts(catalogue))
    vocabulary = count_vocabulary(texts, include_capitalized=include_capitalized)
    return measure_coverage(vocabulary, _collect_known_forms(catalogue)).missing_words


def _check_amounts(industry: IndustryRecord) -> Iterator[ContentProblem]:
    location = Location(industry.directory / "words.csv")
    if len(industry.units) != UNIT_COUNT:
        yield ContentProblem(location, f"{len(industry.units)} units, expected {UNIT_COUNT}")
    for unit in industry.units:
        if len(unit.words) != WORDS_PER_UNIT:
            message = f"unit {unit.title!r} has {len(unit.words)} words, expected {WORDS_PER_UNIT}"
            yield ContentProblem(location, message)

    words = industry.words
    non_noun_count = sum(word.part_of_speech != "noun" for word in words)
    if non_noun_count < len(words) * MINIMUM_NON_NOUN_SHARE:
        yield ContentProblem(
            location,
            f"{non_noun_count} of {len(words)} words are not nouns, expected at least {MINIMUM_NON_NOUN_SHARE:.0%}",
        )

    if len(industry.dialogues) != DIALOGUE_COUNT:
        message = f"{len(industry.dialogues)} dialogues, expected {DIALOGUE_COUNT}"
        yield ContentProblem(Location(industry.directory / "dialogues.yaml"), message)

    levels = [article.level for article in industry.articles]
    if levels != list(ARTICLE_WORD_COUNT_BY_LEVEL):
        message = f"article levels are {levels}, expected {list(ARTICLE_WORD_COUNT_BY_LEVEL)}"
        yield ContentProblem(Location(industry.directory / "articles"), message)


def _check_words(industry: IndustryRecord) -> Iterator[ContentProblem]:
    free_words = [word for unit in industry.units if unit.is_free for word in unit.words]
    paid_words = [word for unit in industry.units if not unit.is_free for word in unit.words]
    words = [*free_words, *paid_words]
    for index, problem in validate_word_list(free_words, paid_words):
        yield ContentProblem(replace(words[index].location, column=problem.column), problem.message)

    for word in words:
        if word.part_of_speech is None:
            location = replace(word.location, column="part_of_speech")
            yield ContentProblem(location, "part_of_speech is required")
        token_count = count_tokens(word.example_en or "")
        if token_count not in EXAMPLE_TOKEN_COUNTS:
            yield ContentProblem(
                replace(word.location, column="example_en"),
                f"example of {word.headword!r} has {token_count} words, expected {_format_range(EXAMPLE_TOKEN_COUNTS)}",
            )


def _check_dialogue(dialogue: DialogueRecord, industry: IndustryRecord) -> Iterator[ContentProblem]:
    messages = []
    if len(dialogue.lines) not in DIALOGUE_LINE_COUNTS:
        messages.append(f"has {len(dialogue.lines)} lines, expected {_format_range(DIALOGUE_LINE_COUNTS)}")
    speaker_count = len({line.speaker for line in dialogue.lines})
    if speaker_count != DIALOGUE_SPEAKER_COUNT:
        messages.append(f"has {speaker_count} speakers, expected {DIALOGUE_SPEAKER_COUNT}")
    messages += _check_terms(_join_lines(dialogue), industry.words, MINIMUM_TERMS_PER_DIALOGUE)
    for message in messages:
        yield ContentProblem(dialogue.location, f"dialogue {dialogue.slug!r} {message}")


def _check_article(article: ArticleRecord, industry: IndustryRecord) -> Iterator[ContentProblem]:
    target = ARTICLE_WORD_COUNT_BY_LEVEL[article.level]
    has_exact_length = (industry.slug, article.level) == EXACT_LENGTH_INDUSTRY_AND_LEVEL
    tolerance = 0 if has_exact_length else round(target * ARTICLE_LENGTH_TOLERANCE)
    word_counts = range(target - tolerance, target + tolerance + 1)

    messages = []
    if article.word_count not in word_counts:
        messages.append(f"has {article.word_count} words, expected {_format_range(word_counts)}")
    if _MARKDOWN_PATTERN.search(article.body):
        messages.append("contains Markdown markup, expected plain paragraphs")
    messages += _check_terms(article.body, industry.words, MINIMUM_TERMS_PER_ARTICLE)
    for message in messages:
        yield ContentProblem(article.location, f"level {article.level} article {message}")


def _check_terms(text: str, words: Sequence[WordRecord], minimum_count: int) -> Iterator[str]:
    tokenized_text = TokenizedText(text)
    headwords = [word.headword for word in words if tokenized_text.contains_any_form(word.forms)]
    if len(headwords) < minimum_count:
        yield f"uses {len(headwords)} industry words {headwords}, expected at least {minimum_count}"


def _check_word_ids(catalogue: Catalogue) -> Iterator[ContentProblem]:
    """Report an `id` cell that repeats the id of a different word."""
    words = [(industry.slug, word) for industry in catalogue.industries for word in industry.words]
    first_by_id = {word.id: (slug, word) for slug, word in reversed(words)}
    for slug, word in words:
        first_slug, first_word = first_by_id[word.id]
        if (slug, word.headword.lower()) != (first_slug, first_word.headword.lower()):
            message = f"id {word.id} is already used at {first_word.location}"
            yield ContentProblem(replace(word.location, column="id"), message)


def _check_dictionary(entries: Sequence[DictionaryRecord]) -> Iterator[ContentProblem]:
    location_by_key: dict[tuple[str, str | None], Location] = {}
    for entry in entries:
        if entry.part_of_speech not in DICTIONARY_PARTS_OF_SPEECH:
            yield ContentProblem(
                replace(entry.location, column="part_of_speech"),
                f"{entry.part_of_speech!r} is not one of {', '.join(DICTIONARY_PARTS_OF_SPEECH)}",
            )
        key = (entry.headword, entry.part_of_speech)
        first_location = location_by_key.setdefault(key, entry.location)
        if first_location != entry.location:
            yield ContentProblem(
                replace(entry.location, column="headword"),
                f"{entry.headword!r} ({entry.part_of_speech}) is also defined at {first_location}",
            )


def _check_coverage(catalogue: Catalogue) -> Iterator[ContentProblem]:
    known_forms = _collect_known_forms(catalogue)
    for text, location in _list_texts(catalogue):
        missing_words = measure_coverage(count_vocabulary([text]), known_forms).missing_words
        if missing_words:
            message = f"not in the dictionary or the catalogue: {', '.join(sorted(missing_words))}"
            yield ContentProblem(location, message)


def _collect_known_forms(catalogue: Catalogue) -> set[str]:
    known_forms = {form for industry in catalogue.industries for word in industry.words for form in word.forms}
    for entry in catalogue.dictionary_entries:
        known_forms.update(generate_forms(entry.headword, entry.part_of_speech, entry.irregular_forms))
    return known_forms


def _list_texts(catalogue: Catalogue) -> Iterator[tuple[str, Location]]:
    for industry in catalogue.industries:
        yield from ((article.body, article.location) for article in industry.articles)
        yield from ((_join_lines(dialogue), dialogue.location) for dialogue in industry.dialogues)


def _join_lines(dialogue: DialogueRecord) -> str:
    return "\n".join(line.text_en for line in dialogue.lines)


def _format_range(counts: range) -> str:
    return f"exactly {counts[0]}" if len(counts) == 1 else f"{counts[0]} to {counts[-1]}"
