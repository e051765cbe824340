"""The token rule behind word counts, pacemaker steps and tap targets.

The app implements the same rule; `test-cases/tokens.json` tests both implementations.
"""

import re
from functools import lru_cache

_CACHED_TOKEN_COUNT = 16_384
_SEPARATOR_PATTERN = re.compile(r"[\s\N{EM DASH}\N{EN DASH}]+")
# Spans a string from its first letter or digit to its last.
_ALPHANUMERIC_SPAN_PATTERN = re.compile(r"[^\W_](?:.*[^\W_])?")
_CURLY_APOSTROPHES = str.maketrans("\N{LEFT SINGLE QUOTATION MARK}\N{RIGHT SINGLE QUOTATION MARK}", "''")


def split_tokens(text: str) -> list[str]:
    """Split `text` at whitespace and em and en dashes, keeping parts with a letter or digit."""
    return [part for part in _SEPARATOR_PATTERN.split(text) if strip_punctuation(part)]


def count_tokens(text: str) -> int:
    """Return the word count of `text`."""
    return len(split_tokens(text))


@lru_cache(maxsize=_CACHED_TOKEN_COUNT)
def strip_punctuation(token: str) -> str:
    """Remove everything before the first letter or digit of `token` and after its last."""
    match = _ALPHANUMERIC_SPAN_PATTERN.search(token)
    return match.group() if match else ""


@lru_cache(maxsize=_CACHED_TOKEN_COUNT)
def normalize_token(token: str) -> str:
    """Return the look-up form of `token`: lower case, straight apostrophes, no outer punctuation.

    The rule has no exceptions, so `U.S.` gives `u.s`. Stored forms follow the same rule.
    """
    return strip_punctuation(token.lower()).translate(_CURLY_APOSTROPHES)


def list_lookup_forms(text: str) -> list[str]:
    """Return the look-up form of each token of `text`, in order."""
    return [normalize_token(token) for token in split_tokens(text)]


def normalize_term(term: str) -> str:
    """Return the look-up forms of a single-word or multi-word `term`, joined by spaces."""
    return " ".join(list_lookup_forms(term))
