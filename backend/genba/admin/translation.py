"""Messages in Japanese and English, from one file per area under `locales/`.

`locales/words.yaml` holds the keys `words.*`. A message is a mapping with `ja` and `en`, both `str.format`
templates, and optionally `en_one`, which replaces `en` when the `count` parameter is 1.
"""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Any

import yaml

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


class Language(StrEnum):
    JAPANESE = "ja"
    ENGLISH = "en"


def _flatten_messages(key: str, node: Mapping[str, Any]) -> Iterator[tuple[str, Mapping[str, str]]]:
    if isinstance(node.get(Language.JAPANESE), str):
        yield key, node
        return
    for name, child in node.items():
        yield from _flatten_messages(f"{key}.{name}", child)


@cache
def load_messages() -> dict[str, Mapping[str, str]]:
    return {
        key: message
        for path in LOCALES_DIRECTORY.glob("*.yaml")
        for key, message in _flatten_messages(path.stem, yaml.safe_load(path.read_text(encoding="utf-8")))
    }


@dataclass(frozen=True)
class Translator:
    language: Language

    def __call__(self, key: str, /, **parameters: object) -> str:
        """Return the message `key` as plain text, which templates escape."""
        message = load_messages()[key]
        template = message[self.language]
        if parameters.get("count") == 1:
            template = message.get(f"{self.language}_one", template)
        return template.format(**parameters)
