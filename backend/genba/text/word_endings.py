"""Spelling rules that inflect one lower-case English word.

Where spelling alone cannot decide (`canceled` or `cancelled`, `heroes` or `photos`), every
candidate is returned. The forms are only matched against text and never displayed.
"""

import re

from genba.text.irregular_forms import (
    IRREGULAR_COMPARISONS,
    IRREGULAR_PAST_FORMS,
    IRREGULAR_PLURALS,
    IRREGULAR_PRESENT_FORMS,
    VERB_PREFIXES,
)

_CONSONANT_Y_PATTERN = re.compile(r"[^aeiou]y$")
_SHORT_FINAL_SYLLABLE_PATTERN = re.compile(r"(?:^|[^aeiou]|qu)[aeiou][bdfgklmnprstvz]$")
_UNSTRESSED_ENDING_PATTERN = re.compile(r"(?:(?<!f)(?<!det)er|en|on|or|om)$")
_SYLLABLE_PATTERN = re.compile(r"[aeiouy]+")
_PARTICIPIAL_OR_LONG_SUFFIX_PATTERN = re.compile(r"...(?:ed|ing|al|ful|ic|ive|less|ous|ish)$")


def generate_plurals(noun: str) -> list[str]:
    """Return the plural forms of `noun`."""
    plurals = [*IRREGULAR_PLURALS.get(noun, ())]
    if noun.endswith("man"):
        plurals.append(noun.removesuffix("man") + "men")
    if noun.endswith(("sis", "xis")):
        return [*plurals, noun.removesuffix("is") + "es"]
    return [*plurals, *_append_s(noun)]


def generate_verb_forms(verb: str) -> list[str]:
    """Return the present, past and participle forms of `verb`."""
    return [
        *(IRREGULAR_PRESENT_FORMS.get(verb) or _append_s(verb)),
        *(_find_irregular_past_forms(verb) or _append_e_suffix(verb, "ed")),
        *_append_ing(verb),
    ]


def generate_comparisons(word: str) -> list[str]:
    """Return the comparative and superlative of `word`, or nothing if it takes `more`."""
    if word in IRREGULAR_COMPARISONS:
        return [*IRREGULAR_COMPARISONS[word]]
    maximum_syllable_count = 3 if word.startswith("un") and word.endswith("y") else 2
    if _count_syllables(word) > maximum_syllable_count:
        return []
    if _PARTICIPIAL_OR_LONG_SUFFIX_PATTERN.search(word):
        return []
    return [*_append_e_suffix(word, "er"), *_append_e_suffix(word, "est")]


def _find_irregular_past_forms(verb: str) -> list[str]:
    if verb in IRREGULAR_PAST_FORMS:
        return [*IRREGULAR_PAST_FORMS[verb]]
    for prefix in VERB_PREFIXES:
        stem = verb.removeprefix(prefix)
        if stem in IRREGULAR_PAST_FORMS:
            # The prefix may be a coincidence (`covet`), so the regular form stays.
            inherited_forms = [prefix + form for form in IRREGULAR_PAST_FORMS[stem]]
            return [*inherited_forms, *_append_e_suffix(verb, "ed")]
    return []


def _append_s(word: str) -> list[str]:
    if word.endswith(("s", "x", "z", "sh")):
        return [word + "es"]
    if word.endswith(("ch", "o")):
        return [word + "es", word + "s"]
    if _CONSONANT_Y_PATTERN.search(word):
        return [word[:-1] + "ies"]
    return [word + "s"]


def _append_e_suffix(word: str, suffix: str) -> list[str]:
    """Append `ed`, `er` or `est`."""
    if word.endswith("e"):
        return [word[:-1] + suffix]
    if _CONSONANT_Y_PATTERN.search(word):
        return [word[:-1] + "i" + suffix]
    return [stem + suffix for stem in _list_stems(word)]


def _append_ing(verb: str) -> list[str]:
    if verb.endswith("ie"):
        return [verb[:-2] + "ying"]
    if verb == "be" or verb.endswith(("ee", "oe", "ye")):
        return [verb + "ing"]
    if verb in ("age", "queue"):
        return [verb[:-1] + "ing", verb + "ing"]
    if verb.endswith("e"):
        return [verb[:-1] + "ing"]
    return [stem + "ing" for stem in _list_stems(verb)]


def _list_stems(word: str) -> list[str]:
    """Return the spellings of `word` before a suffix that starts with a vowel."""
    doubled_stem = word + word[-1]
    if word.endswith("ic"):
        return [word + "k"]
    if word.endswith(("ial", "uel")):
        return [word, doubled_stem]
    if not _SHORT_FINAL_SYLLABLE_PATTERN.search(word):
        return [word]
    if _count_syllables(word) == 1:
        return [doubled_stem]
    if _UNSTRESSED_ENDING_PATTERN.search(word):
        return [word]
    # Doubling depends on stress (`visited`, `admitted`), which the spelling does not show.
    return [word, doubled_stem]


def _count_syllables(word: str) -> int:
    # The `e` stays silent before `ly`: `lively` has two syllables.
    has_silent_e = word.endswith(("e", "ely")) and not word.endswith("le")
    return max(1, len(_SYLLABLE_PATTERN.findall(word)) - has_silent_e)
