"""Turns displayed English into the ASCII text that the synthesiser reads."""

import re
import unicodedata

_ASCII_REPLACEMENTS = str.maketrans({"‘": "'", "’": "'", "“": '"', "”": '"', "–": "-", "—": ", ", "°": " degrees "})
_NON_ASCII_CHARACTER = re.compile(r"[^\x00-\x7f]")
_YEN_AMOUNT = re.compile(r"¥\s?(\d+(?:[,.]\d+)*(?: (?:thousand|million|billion|trillion))?)")


def to_speakable_text(text: str) -> str | None:
    """Fold `text` to ASCII, or return None when it has letters of another script or nothing to read."""
    decomposed = unicodedata.normalize("NFKD", text).translate(_ASCII_REPLACEMENTS)
    if any(character.isalpha() for character in _NON_ASCII_CHARACTER.findall(decomposed)):
        return None
    ascii_text = _YEN_AMOUNT.sub(r"\1 yen", decomposed).encode("ascii", "ignore").decode()
    return " ".join(ascii_text.split()) if any(character.isalnum() for character in ascii_text) else None
