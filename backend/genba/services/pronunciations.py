"""Replaces headwords and their regular inflected forms inside a sentence with their `tts_text`."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from genba.text.word_endings import generate_plurals, generate_verb_forms

_TOKEN_PATTERN = re.compile(r"[A-Za-z]+|\S")
_LETTER_PATTERN = re.compile(r"[A-Za-z]")
_VERB_SUFFIXES = ("s", "ed", "ing")


class Pronunciation(NamedTuple):
    headword: str
    tts_text: str
    is_verb: bool = False


class Pronunciations:
    """One industry's pronunciations."""

    def __init__(self, pronunciations: Iterable[Pronunciation]) -> None:
        pronunciations = list(pronunciations)
        # A later entry replaces an earlier one, so a headword takes precedence over another word's inflected form.
        tts_text_by_form = dict(
            [
                *(form for pronunciation in pronunciations for form in _generate_plural_forms(pronunciation)),
                *(form for pronunciation in pronunciations for form in _generate_verb_forms(pronunciation)),
                *((pronunciation.headword, pronunciation.tts_text) for pronunciation in pronunciations),
            ]
        )
        # A lower-case form also matches at the start of a sentence. `IT` must not match `it`.
        capitalized_forms = {form[:1].upper() + form[1:]: tts_text for form, tts_text in tts_text_by_form.items()}
        self._tts_text_by_form = capitalized_forms | tts_text_by_form
        self._forms_by_first_token: defaultdict[str, list[str]] = defaultdict(list)
        for form in sorted(self._tts_text_by_form, key=len, reverse=True):
            if first_token := _TOKEN_PATTERN.match(form):
                self._forms_by_first_token[first_token[0]].append(form)

    def apply(self, sentence: str) -> str:
        parts = []
        end_index = 0
        for token in _TOKEN_PATTERN.finditer(sentence):
            start_index = token.start()
            if start_index >= end_index and (form := self._find_longest_form(sentence, token)):
                separator = " " if sentence[:start_index][-1:].isalnum() else ""
                parts += [sentence[end_index:start_index], separator, self._tts_text_by_form[form]]
                end_index = start_index + len(form)
        return "".join([*parts, sentence[end_index:]])

    def _find_longest_form(self, sentence: str, token: re.Match[str]) -> str | None:
        for form in self._forms_by_first_token.get(token[0], ()):
            end_index = token.start() + len(form)
            if sentence.startswith(form, token.start()) and not _LETTER_PATTERN.match(sentence, end_index):
                return form
        return None


def _generate_plural_forms(pronunciation: Pronunciation) -> Iterator[tuple[str, str]]:
    """Yield each regular plural with its spoken text. An irregular one, such as `data`, has another stem."""
    for plural in generate_plurals(pronunciation.headword):
        if plural.startswith(pronunciation.headword[:-1]) and plural.endswith("s"):
            # The apostrophe keeps a spelled-out plural such as `K P I's` from being read as "is".
            yield plural, f"{pronunciation.tts_text}'s"


def _generate_verb_forms(pronunciation: Pronunciation) -> Iterator[tuple[str, str]]:
    """Yield each regular verb form with its spoken text: `close out` (`cloze out`) gives `clozing out`."""
    if not pronunciation.is_verb:
        return
    verb, *particles = pronunciation.headword.split()
    # `tts_text` may split the verb into syllables. The last one takes the suffix.
    spoken_verb, *spoken_particles = pronunciation.tts_text.rsplit(maxsplit=len(particles))
    if not spoken_verb.islower():
        return
    for suffix in _VERB_SUFFIXES:
        # Of two spellings, the synthesiser needs the one with the doubled consonant: `bugged`, not `buged`.
        if spoken_form := max(_list_suffixed_forms(spoken_verb, suffix), key=len, default=None):
            for form in _list_suffixed_forms(verb, suffix):
                yield " ".join([form, *particles]), " ".join([spoken_form, *spoken_particles])


def _list_suffixed_forms(verb: str, suffix: str) -> list[str]:
    return [form for form in generate_verb_forms(verb) if form.endswith(suffix)]
