"""WTForms fields that clean what editors type. Their errors are `Message` objects, which templates translate."""

# WTForms ships no type annotations.
# mypy: allow-subclassing-any

import re
from collections.abc import Callable, Iterator, Sequence
from datetime import datetime
from pathlib import Path
from typing import Any, NamedTuple

import wtforms
from starlette.datastructures import FormData, UploadFile

from genba.admin.rendering import JAPAN_TIME_ZONE
from genba.services.editing.recordings import MAXIMUM_DURATION_SECONDS, InvalidRecordingError, encode_recording
from genba.services.media import MEDIA_ID_PATTERN, save_recording
from genba.services.speech_text import to_speakable_text
from genba.services.word_lists.cells import fold_typography
from genba.text.tokenizer import count_tokens

MINIMUM_YEAR, MAXIMUM_YEAR = 2000, 2099

# PostgreSQL rejects NUL and lone surrogates, and XLSX rejects the other control characters.
_UNSTORABLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff\ufffe\uffff]")


class Form(wtforms.Form):
    """The base of the sections' forms. `verify_csrf_token` checks every request, so forms have no token field."""


class Message(NamedTuple):
    key: str
    parameters: dict[str, object]


def create_error(code: str, **parameters: object) -> wtforms.ValidationError:
    return wtforms.ValidationError(Message(f"validation.{code}", parameters))


def clean_text(text: str) -> str:
    """Drop control characters, trim `text` and collapse its ASCII whitespace."""
    return re.sub(r"\s+", " ", _UNSTORABLE_CHARACTERS.sub("", text), flags=re.ASCII).strip()


def require_token(form: wtforms.Form, field: "TextField") -> None:
    if not field.errors and count_tokens(field.get_text()) == 0:
        raise create_error("token_missing")


def require_speakable_text(form: wtforms.Form, field: "TextField") -> None:
    if field.data and to_speakable_text(field.data) is None:
        raise create_error("not_speakable")


class TextField(wtforms.StringField):
    """One line of text. `data` is None when it is empty."""

    data: Any

    def __init__(self, max_length: int, *, is_required: bool = True, **options: Any) -> None:
        super().__init__(**options)
        self.max_length = max_length
        self.is_required = is_required

    def process_formdata(self, valuelist: list[object]) -> None:
        self.data = self.parse_text(valuelist[0] if valuelist and isinstance(valuelist[0], str) else "")

    def parse_text(self, text: str) -> Any:
        return clean_text(text) or None

    def get_text(self) -> str:
        return self.data or ""

    def _value(self) -> str:
        return self.get_text()

    def pre_validate(self, form: wtforms.Form) -> None:
        if self.is_required and not self.data:
            raise create_error("required")
        if len(self.get_text()) > self.max_length:
            raise create_error("too_long", count=self.max_length)


class EnglishTermField(TextField):
    """A term in which the full-width letters of a Japanese input method become ASCII, as in an imported file."""

    def parse_text(self, text: str) -> Any:
        return super().parse_text(fold_typography(text))


class SentenceField(TextField):
    """One line of text in a control that wraps it."""

    widget = wtforms.widgets.TextArea()


def _split_lines(text: str) -> list[str]:
    return [cleaned_line for line in text.splitlines() if (cleaned_line := clean_text(line))]


class LinesField(TextField):
    """A list of distinct strings, typed one per line."""

    widget = wtforms.widgets.TextArea()

    def parse_text(self, text: str) -> list[str]:
        return list(dict.fromkeys(_split_lines(text)))

    def get_text(self) -> str:
        return "\n".join(self.data or [])

    def post_validate(self, form: wtforms.Form, validation_stopped: bool) -> None:
        # A word list file separates meanings with this character, so an exported meaning would be split.
        if "|" in self.get_text():
            raise create_error("separator")


class ParagraphsField(TextField):
    """Text in which every line is a paragraph. `data` separates paragraphs with one blank line."""

    widget = wtforms.widgets.TextArea()

    def parse_text(self, text: str) -> str:
        return "\n\n".join(_split_lines(text))


class JapanTimeField(TextField):
    widget = wtforms.widgets.DateTimeLocalInput()

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=len("2027-01-01T09:00"), **options)

    def parse_text(self, text: str) -> datetime | None:
        try:
            return datetime.strptime(text, "%Y-%m-%dT%H:%M").replace(tzinfo=JAPAN_TIME_ZONE)
        except ValueError:
            return None

    def get_text(self) -> str:
        if self.data is None:
            return ""
        return str(self.data.astimezone(JAPAN_TIME_ZONE).replace(tzinfo=None).isoformat(timespec="minutes"))

    def pre_validate(self, form: wtforms.Form) -> None:
        if self.data is None or not MINIMUM_YEAR <= self.data.year <= MAXIMUM_YEAR:
            raise create_error("time", min_year=MINIMUM_YEAR, max_year=MAXIMUM_YEAR)


class ChoiceField(wtforms.SelectField):
    """A select whose empty option gives None. Set `choices` before rendering or validating."""

    def __init__(self, parse_value: Callable[[str], object] = str, *, is_required: bool = True, **options: Any) -> None:
        super().__init__(coerce=lambda value: parse_value(str(value)) if value else None, **options)
        self.is_required = is_required

    def get_text(self) -> str:
        return next((str(label) for _, label, is_selected, _ in self.iter_choices() if is_selected), "")

    def pre_validate(self, form: wtforms.Form) -> None:
        is_listed = any(is_selected for _, _, is_selected, _ in self.iter_choices())
        # WTForms reports an unparsable value with a message of its own, which is not translated.
        self.errors.clear()
        if self.process_errors or not is_listed or (self.is_required and self.data is None):
            raise create_error("choice")


class RecordingField(wtforms.Field):
    """The id of a recording. The form posts the current id, an optional file and a checkbox that discards the id."""

    data: str | None
    upload: UploadFile | None = None
    upload_error: wtforms.ValidationError | None = None

    def process(self, formdata: FormData | None, data: object = None, extra_filters: Sequence[object] = ()) -> None:
        recording_id = formdata.get(self.name) if formdata else data
        is_valid_id = isinstance(recording_id, str) and re.fullmatch(MEDIA_ID_PATTERN, recording_id)
        is_discarded = formdata and f"{self.name}-discard" in formdata
        self.data = str(recording_id) if is_valid_id and not is_discarded else None
        upload = formdata.get(f"{self.name}-upload") if formdata else None
        if isinstance(upload, UploadFile) and upload.filename:
            self.upload = upload

    def store_upload(self, media_directory: Path) -> None:
        """Store the file before validation: a browser cannot refill a file input, so a failed form keeps its id."""
        if self.upload is None:
            return
        try:
            self.data = save_recording(media_directory, encode_recording(self.upload.file.read()))
        except InvalidRecordingError as error:
            self.upload_error = create_error(error.code, max_seconds=MAXIMUM_DURATION_SECONDS)

    def pre_validate(self, form: wtforms.Form) -> None:
        if self.upload_error:
            raise self.upload_error


def iterate_fields(container: wtforms.Form | wtforms.FieldList | wtforms.FormField) -> Iterator[wtforms.Field]:
    """Yield the fields of `container`, descending into its lists and subforms."""
    for field in container:
        if isinstance(field, wtforms.FieldList | wtforms.FormField):
            yield from iterate_fields(field)
        else:
            yield field
