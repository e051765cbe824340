"""Maps a word as it appears in text to the stored forms that explain it.

Inflections are stored with each headword. This module handles what is not stored: possessives,
contractions, spelling variants, and the parts of hyphenated and multi-word terms.
"""

import re
import unicodedata
from collections.abc import Container
from dataclasses import dataclass

from genba.text.function_words import FUNCTION_WORDS
from genba.text.tokenizer import normalize_term, strip_punctuation

_CLITIC_PATTERN = re.compile(r"(?<=.)(?:n't|'(?:s|d|m|ll|re|ve))$")
_IRREGULAR_CONTRACTIONS = {
    "ain't": "be",
    "can't": "can",
    "cannot": "can",
    "shan't": "shall",
    "won't": "will",
}
_COMPONENT_SEPARATOR_PATTERN = re.compile(r"[ /-]+")
_BRITISH_SPELLINGS = tuple(
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"(?<=...)([iy])s(?=(?:e|es|ed|ing|er|ers|ation|ations|ational)$)", r"\1z"),
        (r"(?<=..)our(?=(?:s|ed|ing|er|ers|able|ably|ite|ites|ful|hood|hoods|al)?$)", "or"),
        (r"(?<=..[bt])re(?=s?$)", "er"),
        (r"(?<=..)ence(?=s?$)", "ense"),
        (r"(?<=gram)me(?=s?$)", ""),
    )
)


@dataclass(frozen=True)
class ResolvedForms:
    """The known forms that explain a query, most specific first."""

    whole_forms: tuple[str, ...]
    component_forms: tuple[str, ...]
    is_complete: bool
    """True if the whole query is known, or else every one of its content words."""


def list_candidate_forms(query: str) -> list[str]:
    """Return every form that `resolve_forms` may test for `query`, for one bulk fetch."""
    term = normalize_term(query)
    return list(
        dict.fromkeys(
            form
            for part in (term, *_list_content_words(term))
            for form in (*_list_base_forms(part), *_list_spelling_variants(part))
        )
    )


def resolve_forms(query: str, known_forms: Container[str]) -> ResolvedForms:
    """Select the members of `known_forms` that explain `query`.

    Content words are resolved for a multi-word term, and for a hyphenated word that is unknown.
    """
    term = normalize_term(query)
    whole_forms = _resolve_part(term, known_forms)
    if whole_forms and " " not in term:
        return ResolvedForms(tuple(whole_forms), (), is_complete=True)

    forms_by_word = [_resolve_part(word, known_forms) for word in _list_content_words(term)]
    return ResolvedForms(
        whole_forms=tuple(whole_forms),
        component_forms=tuple(dict.fromkeys(form for forms in forms_by_word for form in forms)),
        is_complete=bool(whole_forms) or (bool(forms_by_word) and all(forms_by_word)),
    )


def strip_clitic(form: str) -> str:
    """Remove a possessive or contracted ending: `company's` gives `company`, `won't` `will`."""
    return _IRREGULAR_CONTRACTIONS.get(form) or strip_punctuation(_CLITIC_PATTERN.sub("", form))


def _resolve_part(part: str, known_forms: Container[str]) -> list[str]:
    """Return the known base forms of `part`, or its known spelling variants if it has none."""
    base_forms = [form for form in _list_base_forms(part) if form in known_forms]
    return base_forms or [form for form in _list_spelling_variants(part) if form in known_forms]


def _list_base_forms(part: str) -> list[str]:
    return list(dict.fromkeys([part, strip_clitic(part)]))


def _list_spelling_variants(part: str) -> list[str]:
    form = strip_clitic(part)
    variants = [
        form.replace("-", " "),
        form.replace("-", ""),
        form.replace(" ", "-"),
        _remove_accents(form),
        *(pattern.sub(replacement, form) for pattern, replacement in _BRITISH_SPELLINGS),
    ]
    return [variant for variant in dict.fromkeys(variants) if variant != form]


def _remove_accents(form: str) -> str:
    decomposed_form = unicodedata.normalize("NFKD", form)
    return "".join(character for character in decomposed_form if not unicodedata.combining(character))


def _list_content_words(term: str) -> list[str]:
    """Return the words of a compound without numbers, and without function words if others exist."""
    parts = _COMPONENT_SEPARATOR_PATTERN.split(term)
    if len(parts) == 1:
        return []
    words = [strip_punctuation(part) for part in parts if any(map(str.isalpha, part))]
    return [word for word in words if word not in FUNCTION_WORDS] or words
