from uuid import UUID

from wtforms import BooleanField

from genba.admin.fields import ChoiceField, Form, TextField
from genba.admin.sections.base import Section
from genba.models import Unit
from genba.services.editing.item_types import UNITS


class UnitForm(Form):
    title = TextField(100)
    industry_id = ChoiceField(UUID)
    is_free = BooleanField()


class UnitSection(Section[Unit]):
    name = "units"
    item_type = UNITS
    form_class = UnitForm
