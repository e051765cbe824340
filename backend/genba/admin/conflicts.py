"""Compares an editor's form with the version that somebody else saved meanwhile."""

from typing import NamedTuple

from wtforms import BooleanField, Field, Form

from genba.admin.fields import RecordingField, iterate_fields
from genba.admin.translation import Translator

RECORDING_ID_PREFIX_LENGTH = 6


class Difference(NamedTuple):
    label: str
    stored_text: str
    typed_text: str


def list_differences(translate: Translator, stored_form: Form, typed_form: Form) -> list[Difference]:
    stored_texts = {field.name: _describe_value(translate, field) for field in iterate_fields(stored_form)}
    typed_texts = {field.name: _describe_value(translate, field) for field in iterate_fields(typed_form)}
    return [
        Difference(_describe_field(translate, name), stored_texts.get(name, ""), typed_texts.get(name, ""))
        for name in stored_texts | typed_texts
        if stored_texts.get(name, "") != typed_texts.get(name, "")
    ]


def _describe_field(translate: Translator, field_name: str) -> str:
    """Translate a name such as `title` or `lines-0-speaker`."""
    parts = field_name.split("-")
    return " ".join(str(int(part) + 1) if part.isdecimal() else translate(f"fields.{part}") for part in parts)


def _describe_value(translate: Translator, field: Field) -> str:
    if isinstance(field, BooleanField):
        return translate("items.checked" if field.data else "items.unchecked")
    if isinstance(field, RecordingField):
        return f"{translate('audio.recorded')} {field.data[:RECORDING_ID_PREFIX_LENGTH]}" if field.data else ""
    return str(field.get_text())
