from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session
from wtforms import FieldList

from genba.admin.fields import (
    ChoiceField,
    EnglishTermField,
    Form,
    LinesField,
    RecordingField,
    SentenceField,
    require_speakable_text,
    require_token,
)
from genba.admin.rendering import get_industry_name
from genba.admin.sections.base import FormScope, Section
from genba.models import PartOfSpeech, Unit, Word
from genba.services.editing import words
from genba.services.editing.item_types import WORDS
from genba.services.editing.listing import fetch_live_units
from genba.services.word_lists.columns import Column
from genba.services.word_lists.limits import MAXIMUM_LENGTH_BY_COLUMN
from genba.text.distractors import DISTRACTOR_COUNT

MAXIMUM_HEADWORD_LENGTH = MAXIMUM_LENGTH_BY_COLUMN[Column.HEADWORD]


class WordForm(Form):
    headword = EnglishTermField(MAXIMUM_HEADWORD_LENGTH, validators=[require_token])
    part_of_speech = ChoiceField(PartOfSpeech, is_required=False)
    meanings_ja = LinesField(MAXIMUM_LENGTH_BY_COLUMN[Column.MEANINGS_JA])
    unit_id = ChoiceField(UUID)
    example_en = SentenceField(MAXIMUM_LENGTH_BY_COLUMN[Column.EXAMPLE_EN], is_required=False)
    example_ja = SentenceField(MAXIMUM_LENGTH_BY_COLUMN[Column.EXAMPLE_JA], is_required=False)
    distractors = FieldList(
        EnglishTermField(MAXIMUM_HEADWORD_LENGTH, is_required=False),
        min_entries=DISTRACTOR_COUNT,
        max_entries=DISTRACTOR_COUNT,
    )
    tts_text = EnglishTermField(
        MAXIMUM_LENGTH_BY_COLUMN[Column.TTS_TEXT], is_required=False, validators=[require_speakable_text]
    )
    recording_id = RecordingField()
    example_recording_id = RecordingField()


class WordSection(Section[Word]):
    name = "words"
    item_type = WORDS
    form_class = WordForm
    reorder_filter = "unit_id"

    def get_form_data(self, session: Session, item: Word) -> dict[str, Any]:
        return super().get_form_data(session, item) | {"distractors": words.list_distractor_headwords(session, item)}

    def prepare_form(self, scope: FormScope[Word], form: Form) -> None:
        units = list(fetch_live_units(scope.session))
        if scope.item and (own_unit := scope.session.get_one(Unit, scope.item.unit_id)).deleted_at:
            units.append(own_unit)
        language = scope.translate.language
        form.unit_id.choices = scope.add_empty_choice(
            [
                (unit.id, f"{get_industry_name(scope.industries[unit.industry_id], language)} / {unit.title}")
                for unit in units
            ]
        )
        form.part_of_speech.choices = scope.add_empty_choice(
            [(value, scope.translate(f"parts_of_speech.{value}")) for value in PartOfSpeech], "items.not_set"
        )

    def read_changes(self, scope: FormScope[Word], form: Form) -> dict[str, Any]:
        changes = dict(form.data)
        changes["distractor_ids"] = words.resolve_distractor_ids(
            scope.session,
            [headword for headword in changes.pop("distractors") if headword],
            word_id=scope.item.id if scope.item else None,
            unit_id=form.unit_id.data,
            meanings=form.meanings_ja.data,
        )
        return changes

    def get_template_values(self, scope: FormScope[Word], form: Form) -> dict[str, Any]:
        word = scope.item
        unit = scope.session.get(Unit, form.unit_id.data) if form.unit_id.data else None
        problems = words.list_word_problems(scope.session, word.industry_id) if word else []
        return {
            "unit": unit,
            "candidates": words.list_distractor_candidates(scope.session, unit.industry_id) if unit else [],
            "problems": [problem for problem in problems if word and problem.word_id == word.id],
        }
