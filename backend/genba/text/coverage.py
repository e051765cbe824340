"""Measures how much of a text a set of known forms explains."""

from collections import Counter
from collections.abc import Container, Iterable
from dataclasses import dataclass

from genba.text.lookup import resolve_forms
from genba.text.tokenizer import normalize_token, split_tokens, strip_punctuation


@dataclass(frozen=True)
class Coverage:
    token_count: int
    missing_words: Counter[str]
    """Occurrences of each look-up form that has no entry."""

    @property
    def covered_token_count(self) -> int:
        return self.token_count - self.missing_words.total()


def count_vocabulary(texts: Iterable[str], *, include_capitalized: bool = False) -> Counter[str]:
    """Count the look-up forms in `texts`, without numbers and names.

    A token with a digit counts as a number, and one with an upper-case letter as a name.
    """
    words = (strip_punctuation(token) for text in texts for token in split_tokens(text))
    return Counter(
        normalize_token(word)
        for word in words
        if (include_capitalized or word.islower()) and not any(map(str.isdigit, word))
    )


def measure_coverage(vocabulary: Counter[str], known_forms: Container[str]) -> Coverage:
    """Find the words of `vocabulary` that `known_forms` does not explain completely."""
    missing_words = {
        word: occurrence_count
        for word, occurrence_count in vocabulary.items()
        if not resolve_forms(word, known_forms).is_complete
    }
    return Coverage(token_count=vocabulary.total(), missing_words=Counter(missing_words))
