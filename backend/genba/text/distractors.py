"""The overlap rule that keeps a four-choice question unambiguous.

The app implements the same rule; `test-cases/distractors.json` tests both implementations.
A word's choice is its first meaning, so every list of meanings must be non-empty.
"""

from collections.abc import Iterable, Sequence

DISTRACTOR_COUNT = 3


def is_usable_distractor(word_meanings: Sequence[str], candidate_meanings: Sequence[str]) -> bool:
    """Return whether two words can appear in one question. The relation is symmetric."""
    return not (
        _overlaps_any_meaning(word_meanings[0], candidate_meanings)
        or _overlaps_any_meaning(candidate_meanings[0], word_meanings)
        or any(meaning in candidate_meanings for meaning in word_meanings)
    )


def has_enough_distractors(word_meanings: Sequence[str], candidates: Iterable[Sequence[str]]) -> bool:
    """Return whether `candidates`, taken in order, yield three mutually usable distractors."""
    selected = [word_meanings]
    for candidate_meanings in candidates:
        if all(is_usable_distractor(meanings, candidate_meanings) for meanings in selected):
            selected.append(candidate_meanings)
            if len(selected) > DISTRACTOR_COUNT:
                return True
    return False


def _overlaps_any_meaning(choice: str, meanings: Sequence[str]) -> bool:
    return any(choice in meaning or meaning in choice for meaning in meanings)
