from uuid import UUID

from wtforms import BooleanField

from genba.admin.fields import ChoiceField, Form, TextField
from genba.admin.sections.base import Section
from genba.models import Unit
from genba.services.editing.item_types import UNITS
from genba.services.word_lists.columns import Column
from genba.services.word_lists.limits import MAXIMUM_LENGTH_BY_COLUMN


class UnitForm(Form):
    title = TextField(MAXIMUM_LENGTH_BY_COLUMN[Column.UNIT_TITLE])
    industry_id = ChoiceField(UUID)
    is_free = BooleanField()


class UnitSection(Section[Unit]):
    name = "units"
    item_type = UNITS
    form_class = UnitForm
