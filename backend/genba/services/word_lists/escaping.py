"""Protects text that a spreadsheet would run as a formula or convert to another type, with a leading apostrophe."""

import re

_MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*"
_FORMULA = r"[=+\-@＝＋－＠#].*"
_NUMBER_OR_DATE = r"(?=.*\d)[\d\s.,:/%()$¥￥e+\-年月日時分秒]+(?:[ap]m?)?"
_NAMED_DATE = rf"{_MONTH}[\s\-/][\d\s,]+|\d+[\s\-/]{_MONTH}[\d\s\-/]*"
# Leading apostrophes are part of the pattern, so that text which already looks escaped is escaped again.
_INTERPRETED_TEXT_PATTERN = re.compile(
    rf"'*(?:{_FORMULA}|{_NUMBER_OR_DATE}|{_NAMED_DATE}|true|false)", re.IGNORECASE | re.DOTALL
)


def is_interpreted_by_spreadsheets(text: str) -> bool:
    return _INTERPRETED_TEXT_PATTERN.fullmatch(text) is not None


def escape_cell(text: str) -> str:
    return f"'{text}" if is_interpreted_by_spreadsheets(text) else text


def unescape_cell(text: str) -> str:
    """Invert `escape_cell`. The apostrophe of a word such as `'til` stays."""
    return text[1:] if text.startswith("'") and is_interpreted_by_spreadsheets(text) else text
