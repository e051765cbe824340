"""The columns of a word list, and the header names that editors give them."""

import re
import unicodedata
from collections.abc import Sequence
from enum import StrEnum


class Column(StrEnum):
    UNIT_TITLE = "unit_title"
    HEADWORD = "headword"
    PART_OF_SPEECH = "part_of_speech"
    MEANINGS_JA = "meanings_ja"
    EXAMPLE_EN = "example_en"
    EXAMPLE_JA = "example_ja"
    TTS_TEXT = "tts_text"
    ID = "id"
    INDUSTRY = "industry"


EDITABLE_COLUMNS = tuple(column for column in Column if column not in (Column.ID, Column.INDUSTRY))

# Names are in the form that `_normalize_name` returns.
_NAMES_BY_COLUMN = {
    Column.UNIT_TITLE: "unittitle unit unitname ユニット ユニット名 単元 単元名",
    Column.HEADWORD: "headword word words term english englishword 英単語 単語 見出し語 見出し 英語 用語 語句",
    Column.PART_OF_SPEECH: "partofspeech pos wordclass 品詞",
    Column.MEANINGS_JA: "meaningsja meaningja meanings meaning definition japanesemeaning 意味 語義 訳語 日本語の意味",
    Column.EXAMPLE_EN: "exampleen example examples examplesentence exampleenglish englishexample sentence "
    "例文 英文 用例 例文英語 例文英 例文英文 英語例文 英語の例文",
    Column.EXAMPLE_JA: "exampleja examplejapanese japaneseexample exampletranslation 例文訳 例文の訳 例文和訳 "
    "例文の和訳 例文日本語 例文日本語訳 例文の日本語訳 例文和文 例文日 例文の意味 日本語例文 日本語の例文 訳文",
    Column.TTS_TEXT: "ttstext tts spokentext 読み上げ 読み上げテキスト 読み上げ用テキスト",
    Column.ID: "id wordid 単語id",
    Column.INDUSTRY: "industry 業界 業種",
}
_COLUMN_BY_NAME = {name: column for column, names in _NAMES_BY_COLUMN.items() for name in names.split()}
# These name either the meanings or the example's translation, depending on the other columns.
_TRANSLATION_NAMES = frozenset({"translation", "japanese", "訳", "和訳", "日本語", "日本語訳"})

_PUNCTUATION_PATTERN = re.compile(r"[\W_]+")
_ANNOTATION_PATTERN = re.compile(r"[(（].*")
_NUMBERED_MEANING_PATTERN = re.compile(r"(?:意味|meaning)\d+")


def recognize_columns(names: Sequence[str]) -> dict[int, Column]:
    """Return the column of each recognized name by its index. A column may occur more than once."""
    keys = [_get_lookup_key(name) for name in names]
    columns = {index: _COLUMN_BY_NAME[key] for index, key in enumerate(keys) if key in _COLUMN_BY_NAME}
    columns |= {index: Column.MEANINGS_JA for index, name in enumerate(names) if is_numbered_meaning(name)}

    translation_indexes = [index for index, key in enumerate(keys) if key in _TRANSLATION_NAMES]
    for index in sorted(translation_indexes, key=lambda index: columns.get(index - 1) == Column.EXAMPLE_EN):
        is_example_translation = {Column.MEANINGS_JA, Column.EXAMPLE_EN} <= set(columns.values())
        columns[index] = Column.EXAMPLE_JA if is_example_translation else Column.MEANINGS_JA
    return dict(sorted(columns.items()))


def is_numbered_meaning(name: str) -> bool:
    """Return whether `name` is one of a series such as `意味1`, `意味2`."""
    return _NUMBERED_MEANING_PATTERN.fullmatch(_normalize_name(name)) is not None


def _get_lookup_key(name: str) -> str:
    """Normalize `name`, without an annotation such as `（必須）` unless it is part of a known name."""
    key = _normalize_name(name)
    return key if key in _COLUMN_BY_NAME else _normalize_name(_ANNOTATION_PATTERN.sub("", name))


def _normalize_name(name: str) -> str:
    return _PUNCTUATION_PATTERN.sub("", unicodedata.normalize("NFKC", name).casefold())
