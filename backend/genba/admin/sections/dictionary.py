from typing import Any

from genba.admin.fields import ChoiceField, EnglishTermField, Form, LinesField, require_token
from genba.admin.sections.base import FormScope, Section
from genba.models import DictionaryEntry
from genba.models.dictionary import DictionarySource
from genba.services.editing.item_types import DICTIONARY_ENTRIES
from genba.text.parts_of_speech import DICTIONARY_PARTS_OF_SPEECH


class DictionaryEntryForm(Form):
    headword = EnglishTermField(100, validators=[require_token])
    part_of_speech = ChoiceField(is_required=False)
    definitions_ja = LinesField(10_000)
    irregular_forms = LinesField(500, is_required=False)


class DictionarySection(Section[DictionaryEntry]):
    name = "dictionary"
    item_type = DICTIONARY_ENTRIES
    form_class = DictionaryEntryForm
    reorder_filter = "headword"

    def prepare_form(self, scope: FormScope[DictionaryEntry], form: Form) -> None:
        form.part_of_speech.choices = scope.add_empty_choice(
            [(value, scope.translate(f"parts_of_speech.{value}")) for value in DICTIONARY_PARTS_OF_SPEECH],
            "items.not_set",
        )

    def read_changes(self, scope: FormScope[DictionaryEntry], form: Form) -> dict[str, Any]:
        return {**form.data, "source": scope.item.source if scope.item else DictionarySource.EDITOR}
