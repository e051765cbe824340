import re
from typing import Any
from uuid import UUID

from wtforms import BooleanField, FieldList, FormField

from genba.admin.fields import ChoiceField, Form, RecordingField, SentenceField, TextField, require_speakable_text
from genba.admin.sections.base import FormScope, Section
from genba.models import Dialogue
from genba.services.catalogue_drafts import DialogueLineDraft
from genba.services.editing.item_types import DIALOGUES
from genba.services.editing.rules import check_speakers

MINIMUM_LINE_COUNT = 2
MAXIMUM_LINE_COUNT = 40

_LINE_ACTION_PATTERN = re.compile(r"(up|down|remove):([0-9]{1,2})")


class DialogueLineForm(Form):
    speaker = TextField(40)
    text_en = SentenceField(1000)
    text_ja = SentenceField(1000)
    tts_text = TextField(1000, is_required=False, validators=[require_speakable_text])
    recording_id = RecordingField()


class DialogueForm(Form):
    title = TextField(100)
    industry_id = ChoiceField(UUID)
    scene = SentenceField(500)
    is_free = BooleanField()
    lines = FieldList(FormField(DialogueLineForm), min_entries=MINIMUM_LINE_COUNT, max_entries=MAXIMUM_LINE_COUNT)


class DialogueSection(Section[Dialogue]):
    name = "dialogues"
    item_type = DIALOGUES
    form_class = DialogueForm

    def read_changes(self, scope: FormScope[Dialogue], form: Form) -> dict[str, Any]:
        lines = [DialogueLineDraft(**line) for line in form.lines.data]
        check_speakers(lines)
        return {**form.data, "lines": lines}

    def apply_action(self, form: Form, action: str) -> Form:
        """Apply `add`, `up:<index>`, `down:<index>` or `remove:<index>` to the lines, without saving."""
        lines = form.lines.data
        if action == "add" and len(lines) < MAXIMUM_LINE_COUNT:
            # Speakers usually take turns.
            lines.append({"speaker": lines[-2]["speaker"]})
        elif (match := _LINE_ACTION_PATTERN.fullmatch(action)) and (index := int(match[2])) < len(lines):
            line = lines.pop(index)
            if match[1] != "remove":
                lines.insert(max(index - 1, 0) if match[1] == "up" else index + 1, line)
        return DialogueForm(data=form.data | {"lines": lines})

    def get_template_values(self, scope: FormScope[Dialogue], form: Form) -> dict[str, Any]:
        # A line's position changes while the form is edited, so its stored clip is found by its content.
        stored_lines = scope.item.lines if scope.item else []
        return {"clip_ids": {(line.speaker, line.text_en, line.tts_text): line.speech_clip_id for line in stored_lines}}
