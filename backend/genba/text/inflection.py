"""Generates the forms under which a headword appears in text."""

import re
from collections.abc import Callable, Iterable

from genba.text.function_words import FUNCTION_WORDS, POSSESSIVE_DETERMINERS, PREPOSITIONS
from genba.text.tokenizer import normalize_term
from genba.text.word_endings import generate_comparisons, generate_plurals, generate_verb_forms

# The capturing group keeps separators, so joining the parts restores the term.
_WORD_SEPARATOR_PATTERN = re.compile(r"([ -])")
_ACRONYM_ENDING_PATTERN = re.compile(r"[A-Z]{2}$")
_NON_VERB_ENDING_PATTERN = re.compile(r"..(?:[^p]ly|[^e]ed|.ing)$|'")
_POSSESSIVE_PLACEHOLDER_PATTERN = re.compile(r"\b(?:some)?one's\b")
# Common words that look like the plural of an abbreviation: `its` is not a form of `IT`.
_FALSE_PLURALS = frozenset({"as", "bus", "does", "gas", "has", "his", "is", "its", "plus", "this", "us", "was", "yes"})


def generate_forms(headword: str, part_of_speech: str | None, irregular_forms: Iterable[str] = ()) -> list[str]:
    """Return the distinct lower-case forms of `headword`, starting with the headword itself.

    Inflected forms are look-up forms joined by spaces, as `normalize_term` returns them. A
    `part_of_speech` of None gives both noun and verb forms. `irregular_forms` are added as given.
    """
    term = normalize_term(headword)
    if not term:
        return [headword.lower()]

    is_acronym = part_of_speech != "verb" and _ACRONYM_ENDING_PATTERN.search(headword)
    if is_acronym or part_of_speech == "abbreviation":
        forms = [term] if term + "s" in _FALSE_PLURALS else [term, term + "s"]
    else:
        forms = [term, *_inflect_term(term, part_of_speech)]
    forms += [
        _POSSESSIVE_PLACEHOLDER_PATTERN.sub(determiner, form)
        for form in forms
        if _POSSESSIVE_PLACEHOLDER_PATTERN.search(form)
        for determiner in POSSESSIVE_DETERMINERS
    ]
    forms += filter(None, map(normalize_term, irregular_forms))
    return list(dict.fromkeys([headword.lower(), *forms]))


def _inflect_term(term: str, part_of_speech: str | None) -> list[str]:
    # A single letter is not inflected: `a` must not match `as`.
    if len(term) == 1:
        return []
    is_single_word = not _WORD_SEPARATOR_PATTERN.search(term)
    match part_of_speech:
        case "noun" | "number":
            return _inflect_noun(term)
        case "verb":
            return _inflect_verb(term)
        case "auxiliary" if term in ("be", "do", "have"):
            return generate_verb_forms(term)
        case "adjective" | "adverb" if is_single_word:
            return generate_comparisons(term)
        case "phrase" | None:
            return [*_inflect_noun(term), *_inflect_verb(term)]
        case _:
            return []


def _inflect_noun(term: str) -> list[str]:
    """Pluralize the last word (`no-shows`) and the word before a preposition (`bills of sale`)."""
    words = _split_words(term)
    ends_with_function_word = " " in term and term.split()[-1] in FUNCTION_WORDS
    forms = [] if ends_with_function_word else _inflect_word_at(term, len(words) - 1, generate_plurals)
    for index, word in enumerate(words[:-1]):
        if words[index + 1] in PREPOSITIONS and word not in FUNCTION_WORDS:
            return [*_inflect_word_at(term, index, generate_plurals), *forms]
    return forms


def _inflect_verb(term: str) -> list[str]:
    """Conjugate the first word (`checked in`) and the last of a compound (`double-checked`)."""
    words = _split_words(term)
    if len(words) == 1:
        return generate_verb_forms(term)

    forms = []
    is_hyphenated_compound = " " not in term and words[-1] not in PREPOSITIONS
    if not is_hyphenated_compound and _can_be_leading_verb(words[0]):
        forms += _inflect_word_at(term, 0, generate_verb_forms)
    if is_hyphenated_compound or (len(words) == 2 and words[-1] not in FUNCTION_WORDS):
        forms += _inflect_word_at(term, len(words) - 1, generate_verb_forms)
    return forms


def _can_be_leading_verb(word: str) -> bool:
    # `back` is both a particle and the verb of `back up`.
    is_function_word = word in FUNCTION_WORDS and word != "back"
    return not is_function_word and not _NON_VERB_ENDING_PATTERN.search(word)


def _split_words(term: str) -> list[str]:
    return _WORD_SEPARATOR_PATTERN.split(term)[::2]


def _inflect_word_at(term: str, word_index: int, inflect: Callable[[str], list[str]]) -> list[str]:
    parts = _WORD_SEPARATOR_PATTERN.split(term)
    part_index = word_index * 2
    if not parts[part_index]:
        return []
    prefix, suffix = "".join(parts[:part_index]), "".join(parts[part_index + 1 :])
    return [prefix + form + suffix for form in inflect(parts[part_index])]
