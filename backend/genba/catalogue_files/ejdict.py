"""Reads EJDict-hand (github.com/kujirahand/EJDict) into dictionary records.

A line is `headword[,variant...]<TAB>sense / sense / ...`. In a sense, `《…》` is a tag or usage note, `【…】` the
pronunciation, `『…』` a key translation, `〈…〉` a typical subject or object, and `=word` a cross-reference.
"""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, replace
from pathlib import Path

from genba.catalogue_files.errors import CatalogueFileError, Location
from genba.catalogue_files.parsing import read_text
from genba.catalogue_files.records import DictionaryRecord
from genba.text.tokenizer import normalize_term

MAXIMUM_DEFINITION_COUNT = 6

_PART_OF_SPEECH_BY_TAG = {
    **dict.fromkeys(("名", "C", "U", "固"), "noun"),
    **dict.fromkeys(("動", "自", "他"), "verb"),
    **dict.fromkeys(("接頭", "接尾"), None),
    "形": "adjective",
    "副": "adverb",
    "代": "pronoun",
    "前": "preposition",
    "接": "conjunction",
    "間": "interjection",
    "助": "auxiliary",
    "冠": "determiner",
    "縮": "contraction",
    "略": "abbreviation",
}
_LABEL_BY_TAG = {"話": "口語", "俗": "俗語", "文": "文語", "古": "古語", "法": "法律"}

# EJDict tags English slurs. Some untagged senses use Japanese slurs as the translation.
_SLUR_PATTERN = re.compile(
    "《差別表現》|《禁句》|おかま|オカマ|ホモ(?:野郎|の|,)|同性愛の男|ニグロ|めくら|(?<!ち)びっこ|ちんば|かたわ[のに]|気違い|白痴"
)
_TAG_PATTERN = re.compile(r"《([^《》]*)》")
_PRONUNCIATION_PATTERN = re.compile(r"【[^】]*】")
_GRAMMAR_NOTE_PATTERN = re.compile(r"[+『A-Za-z]")
# Matches `=jail1`, and `(時に)=carbon paper, carbon` by its first target, but not a sense that has its own translation.
_REFERENCE_PATTERN = re.compile(r"(?:\([^)]*\))?\s*=\s*([A-Za-z](?:[A-Za-z .'-]*[A-Za-z.])?)[^ぁ-鿿]*")
_INFLECTION_PATTERN = re.compile(r"([a-z]+) ?の(?:過去|複数形|現在分詞|比較級|最上級)")
_JAPANESE_COMMA_PATTERN = re.compile(r"(?<=[^\x00-\x7f]|[)\]]),\s*")
_BRACKET_REPLACEMENTS = str.maketrans("〈〉《》", "()()", "『』")


@dataclass(frozen=True)
class _Sense:
    part_of_speech: str | None
    definition: str
    is_key_translation: bool
    referenced_headword: str | None
    location: Location


def read_ejdict(path: Path) -> list[DictionaryRecord]:
    """Return one record per headword and part of speech, as plain text and without slurs.

    Raises:
        CatalogueFileError: `path` is not in EJDict's format.
    """
    text = read_text(path)
    senses_by_headword: defaultdict[str, list[_Sense]] = defaultdict(list)
    for headwords, senses in _parse_lines(text, path):
        for headword in headwords:
            senses_by_headword[headword] += senses
    if not _TAG_PATTERN.search(text):
        raise CatalogueFileError(Location(path), "not an EJDict file: no sense has a 《…》 tag")

    irregular_forms = _collect_irregular_forms(senses_by_headword)
    records = []
    for headword in senses_by_headword:
        senses_by_part_of_speech = defaultdict(list)
        for sense in _resolve_references(headword, senses_by_headword, frozenset()):
            senses_by_part_of_speech[sense.part_of_speech].append(sense)
        records += [
            DictionaryRecord(
                headword=headword,
                part_of_speech=part_of_speech,
                definitions_ja=_select_definitions(senses),
                irregular_forms=tuple(irregular_forms.get((headword, part_of_speech), ())),
                location=senses[0].location,
            )
            for part_of_speech, senses in senses_by_part_of_speech.items()
        ]
    return records


def _parse_lines(text: str, path: Path) -> Iterator[tuple[list[str], list[_Sense]]]:
    for row, line in enumerate(text.split("\n"), start=1):
        if not line.strip():
            continue
        location = Location(path, row)
        if line.count("\t") != 1 or "\x00" in line:
            raise CatalogueFileError(location, "not an EJDict file: expected `headword<TAB>senses`")
        headword_cell, senses_cell = line.split("\t")
        senses = [_parse_sense(raw, location) for raw in senses_cell.split(" / ") if not _SLUR_PATTERN.search(raw)]
        yield _parse_headwords(headword_cell), [sense for sense in senses if sense]


def _parse_headwords(cell: str) -> list[str]:
    """Return the variants in `cell` that have distinct look-up forms, without affixes such as `-ness`."""
    headword_by_form: dict[str, str] = {}
    for variant in map(str.strip, cell.split(",")):
        if (form := normalize_term(variant)) and not variant.startswith("-"):
            headword_by_form.setdefault(form, variant)
    return list(headword_by_form.values())


def _parse_sense(raw_sense: str, location: Location) -> _Sense | None:
    text = _PRONUNCIATION_PATTERN.sub("", raw_sense)
    translation = _TAG_PATTERN.sub("", text).strip()
    if not translation:
        return None
    tags = [tag for tag in _TAG_PATTERN.findall(text) if tag in _PART_OF_SPEECH_BY_TAG]
    reference = _REFERENCE_PATTERN.fullmatch(translation)
    definition = _TAG_PATTERN.sub(_format_tag, text).translate(_BRACKET_REPLACEMENTS).strip()
    return _Sense(
        part_of_speech=_PART_OF_SPEECH_BY_TAG[tags[0]] if tags else None,
        definition=_JAPANESE_COMMA_PATTERN.sub("、", definition),
        is_key_translation="『" in translation,
        referenced_headword=reference.group(1) if reference else None,
        location=location,
    )


def _format_tag(match: re.Match[str]) -> str:
    """Keep a usage label in parentheses; drop a part of speech or a grammar pattern."""
    tag = match.group(1)
    if tag in _PART_OF_SPEECH_BY_TAG or _GRAMMAR_NOTE_PATTERN.search(tag):
        return ""
    return f"({_LABEL_BY_TAG.get(tag, tag)})"


def _resolve_references(
    headword: str, senses_by_headword: dict[str, list[_Sense]], visited_headwords: frozenset[str]
) -> Iterator[_Sense]:
    """Yield the senses of `headword`, each cross-reference replaced by its target's senses."""
    if headword in visited_headwords:
        return
    for sense in senses_by_headword.get(headword, ()):
        if sense.referenced_headword is None:
            yield sense
            continue
        for target in _resolve_references(
            sense.referenced_headword, senses_by_headword, visited_headwords | {headword}
        ):
            if sense.part_of_speech in (None, target.part_of_speech):
                # A borrowed sense must not outrank the headword's own.
                yield replace(target, is_key_translation=False)


def _collect_irregular_forms(senses_by_headword: dict[str, list[_Sense]]) -> dict[tuple[str, str | None], list[str]]:
    """Map a lemma and part of speech to the headwords defined as its inflection, as in `girdの過去`."""
    forms_by_lemma = defaultdict(list)
    for headword, senses in senses_by_headword.items():
        for sense in senses:
            if match := _INFLECTION_PATTERN.match(sense.definition):
                forms_by_lemma[match.group(1), sense.part_of_speech].append(headword)
    return forms_by_lemma


def _select_definitions(senses: list[_Sense]) -> tuple[str, ...]:
    ranked_senses = sorted(senses, key=lambda sense: not sense.is_key_translation)
    return tuple(dict.fromkeys(sense.definition for sense in ranked_senses))[:MAXIMUM_DEFINITION_COUNT]
