"""The canonical text of a cell, in which imported and stored values are compared."""

import re
import unicodedata

from genba.models import Word
from genba.services.word_lists.columns import Column

Cells = dict[Column, str]

MEANING_SEPARATOR = "|"

# Control and zero-width characters, and the escape in which XLSX stores a carriage return.
_INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b\u2060\ufeff\ufffe\uffff]|_x000D_")
# An ideographic space inside Japanese text is deliberate.
_WHITESPACE_PATTERN = re.compile(r"[^\S\u3000]+")
_MEANING_SEPARATOR_PATTERN = re.compile(r"[|｜\r\n]")
_FULL_WIDTH_TO_ASCII = {0x3000: " "} | {code: chr(code - 0xFEE0) for code in range(0xFF01, 0xFF5F)}
# Learners type headwords on an English keyboard.
_TYPOGRAPHY_TO_ASCII = _FULL_WIDTH_TO_ASCII | {
    ord("‘"): "'",
    ord("’"): "'",
    ord("\N{HYPHEN}"): "-",
    ord("\N{MINUS SIGN}"): "-",
}

_NAMES_BY_PART_OF_SPEECH = {
    "noun": "noun n 名詞 名 名詞句",
    "verb": "verb v vt vi 動詞 動 他動詞 自動詞 句動詞 動詞句",
    "adjective": "adjective adj 形容詞 形",
    "adverb": "adverb adv 副詞 副",
    "phrase": "phrase phr idiom フレーズ 句 熟語 慣用句 表現",
}
_PART_OF_SPEECH_BY_NAME = {name: key for key, names in _NAMES_BY_PART_OF_SPEECH.items() for name in names.split()}


def clean_text(text: str) -> str:
    """Return `text` in NFC, on one line, without invisible characters or stray spaces."""
    visible_text = unicodedata.normalize("NFC", _INVISIBLE_PATTERN.sub("", text))
    return _WHITESPACE_PATTERN.sub(" ", visible_text).strip()


def fold_typography(text: str) -> str:
    """Replace full-width characters, curly apostrophes and Unicode hyphens with their ASCII forms."""
    return text.translate(_TYPOGRAPHY_TO_ASCII)


def normalize_cell(column: Column, text: str) -> str:
    match column:
        case Column.MEANINGS_JA:
            return MEANING_SEPARATOR.join(filter(None, map(clean_text, _MEANING_SEPARATOR_PATTERN.split(text))))
        case Column.PART_OF_SPEECH:
            name = clean_text(text)
            return _PART_OF_SPEECH_BY_NAME.get(name.translate(_FULL_WIDTH_TO_ASCII).lower().strip(".()[]【】"), name)
        case Column.HEADWORD | Column.TTS_TEXT:
            return clean_text(fold_typography(text))
        case _:
            return clean_text(text)


def format_word_cells(word: Word, unit_title: str) -> Cells:
    """Return the editable cells of a stored word."""
    values = {
        Column.UNIT_TITLE: unit_title,
        Column.HEADWORD: word.headword,
        Column.PART_OF_SPEECH: word.part_of_speech,
        Column.MEANINGS_JA: MEANING_SEPARATOR.join(word.meanings_ja),
        Column.EXAMPLE_EN: word.example_en,
        Column.EXAMPLE_JA: word.example_ja,
        Column.TTS_TEXT: word.tts_text,
    }
    return {column: normalize_cell(column, value or "") for column, value in values.items()}


def is_cp932_rendering(cell: str, stored_cell: str) -> bool:
    """Return whether `cell` differs from `stored_cell` only in characters that CP932 lacks, such as `é` and `〜`."""
    return len(cell) == len(stored_cell) and all(
        character == stored_character or stored_character.encode("cp932", "ignore").decode("cp932") != stored_character
        for character, stored_character in zip(cell, stored_cell, strict=True)
    )
