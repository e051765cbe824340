"""Finds headwords, in any of their forms, in running text."""

from collections.abc import Iterable

from genba.text.function_words import PARTICLES
from genba.text.lookup import strip_clitic
from genba.text.tokenizer import list_lookup_forms

MAXIMUM_OBJECT_TOKEN_COUNT = 4


class TokenizedText:
    """A text that is tokenized once and then searched for many terms."""

    def __init__(self, text: str) -> None:
        self._tokens = list_lookup_forms(text)
        # Padding makes a substring search match whole tokens only.
        self._padded_texts = (
            f" {' '.join(self._tokens)} ",
            f" {' '.join(map(strip_clitic, self._tokens))} ",
        )

    def contains_any_form(self, forms: Iterable[str]) -> bool:
        """Return whether one of `forms` occurs as consecutive tokens, possessives included."""
        return any(f" {form} " in text for form in forms for text in self._padded_texts)

    def contains_separated_form(self, forms: Iterable[str]) -> bool:
        """Return whether a phrasal verb occurs around its object, as in `check the guest in`."""
        for form in forms:
            verb, _, particle = form.partition(" ")
            if particle in PARTICLES and self._contains_pair(verb, particle):
                return True
        return False

    def _contains_pair(self, verb: str, particle: str) -> bool:
        return any(
            token == verb and particle in self._tokens[index + 1 : index + MAXIMUM_OBJECT_TOKEN_COUNT + 2]
            for index, token in enumerate(self._tokens)
        )
