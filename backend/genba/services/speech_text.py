"""Turns displayed English into the ASCII text that the synthesiser reads."""

import re
import unicodedata
from collections.abc import Mapping

_ASCII_REPLACEMENTS = str.maketrans({"‘": "'", "’": "'", "“": '"', "”": '"', "–": "-", "—": ", ", "°": " degrees "})
_NON_ASCII_CHARACTER = re.compile(r"[^\x00-\x7f]")
_YEN_AMOUNT = re.compile(r"¥\s?(\d+(?:[,.]\d+)*(?: (?:thousand|million|billion|trillion))?)")


class Pronunciations:
    """One industry's `tts_text` values by headword, for use inside sentences."""

    def __init__(self, tts_text_by_headword: Mapping[str, str]) -> None:
        self._tts_text_by_headword = dict(tts_text_by_headword)
        # A lower-case headword also matches at the start of a sentence. `IT` must not match `it`.
        for headword, tts_text in tts_text_by_headword.items():
            self._tts_text_by_headword.setdefault(headword[:1].upper() + headword[1:], tts_text)
        longest_first = sorted(self._tts_text_by_headword, key=len, reverse=True)
        self._pattern = re.compile(rf"(?<![A-Za-z])({'|'.join(map(re.escape, longest_first))})(s?)(?![A-Za-z])")

    def apply(self, sentence: str) -> str:
        if not self._tts_text_by_headword:
            return sentence
        return self._pattern.sub(self._replace_match, sentence)

    def _replace_match(self, match: re.Match[str]) -> str:
        tts_text = self._tts_text_by_headword[match[1]]
        # The apostrophe keeps a spelled-out plural such as `K P I's` from being read as "is".
        plural_suffix = "'s" if match[2] else ""
        separator = " " if match.string[: match.start()][-1:].isdigit() else ""
        return f"{separator}{tts_text}{plural_suffix}"


def to_speakable_text(text: str) -> str | None:
    """Fold `text` to ASCII, or return None when it has letters of another script or nothing to read."""
    decomposed = unicodedata.normalize("NFKD", text).translate(_ASCII_REPLACEMENTS)
    if any(character.isalpha() for character in _NON_ASCII_CHARACTER.findall(decomposed)):
        return None
    ascii_text = _YEN_AMOUNT.sub(r"\1 yen", decomposed).encode("ascii", "ignore").decode()
    return " ".join(ascii_text.split()) if any(character.isalnum() for character in ascii_text) else None
