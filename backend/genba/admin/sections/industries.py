import re
from typing import Any
from uuid import UUID

from genba.admin.fields import ChoiceField, Form, LinesField, TextField, create_error
from genba.admin.sections.base import FormScope, Section
from genba.admin.translation import load_messages
from genba.catalogue_files.identifiers import derive_industry_id
from genba.catalogue_files.parsing import SLUG_PATTERN
from genba.models import Industry
from genba.services.editing.item_types import INDUSTRIES
from genba.services.editing.rules import check_slug_is_unused


def list_icon_names() -> list[str]:
    return [key.removeprefix("industry_icons.") for key in load_messages() if key.startswith("industry_icons.")]


def _require_slug(form: Form, field: TextField) -> None:
    if field.data and not re.fullmatch(SLUG_PATTERN, field.data):
        raise create_error("slug")


class IndustryForm(Form):
    name_ja = TextField(40)
    name_en = TextField(60)
    parent_id = ChoiceField(UUID, is_required=False)
    icon_name = ChoiceField()
    slug = TextField(60, validators=[_require_slug])
    search_aliases = LinesField(500, is_required=False)


class IndustrySection(Section[Industry]):
    name = "industries"
    item_type = INDUSTRIES
    form_class = IndustryForm
    reorder_filter = None

    def prepare_form(self, scope: FormScope[Industry], form: Form) -> None:
        # A group holds only industries and an industry only content, so neither can become the other.
        group_choices = scope.list_industry_choices(is_group=True)
        no_group_choice = ("", scope.translate("industries.no_group"))
        if scope.item is None:
            form.parent_id.choices = [*group_choices, no_group_choice]
            if not form.parent_id.raw_data and group_choices:
                form.parent_id.data = group_choices[0][0]
        else:
            form.parent_id.choices = group_choices if scope.item.parent_id else [no_group_choice]
            del form.slug
        icon_choices = [(name, scope.translate(f"industry_icons.{name}")) for name in list_icon_names()]
        form.icon_name.choices = scope.add_empty_choice(icon_choices)

    def read_changes(self, scope: FormScope[Industry], form: Form) -> dict[str, Any]:
        if scope.item:
            return dict(form.data)
        check_slug_is_unused(scope.session, form.slug.data)
        # With this id, `seed-content` recognises the industry if a later release bundles the same slug.
        return {**form.data, "id": derive_industry_id(form.slug.data)}
