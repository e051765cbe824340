import re
from typing import Any
from uuid import UUID

from wtforms import BooleanField

from genba.admin.fields import ChoiceField, Form, LinesField, TextField, create_error
from genba.admin.rendering import get_industry_name
from genba.admin.sections.base import Choices, FormScope, Section
from genba.admin.translation import load_messages
from genba.catalogue_files.identifiers import derive_industry_id
from genba.catalogue_files.parsing import SLUG_PATTERN
from genba.models import Industry
from genba.services.editing.item_types import INDUSTRIES
from genba.services.editing.rules import check_slug_is_unused


def list_icon_names() -> list[str]:
    return [key.removeprefix("industry_icons.") for key in load_messages() if key.startswith("industry_icons.")]


def _list_icon_choices(scope: FormScope[Industry]) -> Choices:
    """Label each icon with an industry that has it, where an editor can see it in the app."""
    example_by_icon_name = {
        industry.icon_name: get_industry_name(industry, scope.translate.language)
        for industry in scope.industries.values()
        if industry.parent_id and industry.deleted_at is None and industry is not scope.item
    }
    choices = []
    for name in list_icon_names():
        label = scope.translate(f"industry_icons.{name}")
        if name in example_by_icon_name:
            label = scope.translate("industries.icon_in_use", icon=label, industry=example_by_icon_name[name])
        choices.append((name, label))
    return choices


def _require_slug(form: Form, field: TextField) -> None:
    if field.data and not re.fullmatch(SLUG_PATTERN, field.data):
        raise create_error("slug")


class IndustryForm(Form):
    is_group = BooleanField()
    name_ja = TextField(40)
    name_en = TextField(60)
    parent_id = ChoiceField(UUID)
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
        is_group = scope.item.parent_id is None if scope.item else form.is_group.data
        if is_group:
            del form.parent_id
        else:
            form.parent_id.choices = scope.add_empty_choice(scope.list_industry_choices(is_group=True))
        if scope.item:
            del form.slug
            del form.is_group
        form.icon_name.choices = scope.add_empty_choice(_list_icon_choices(scope))

    def read_changes(self, scope: FormScope[Industry], form: Form) -> dict[str, Any]:
        if scope.item:
            return dict(form.data)
        check_slug_is_unused(scope.session, form.slug.data)
        # With this id, `seed-content` recognises the industry if a later release bundles the same slug.
        changes = {"parent_id": None, **form.data, "id": derive_industry_id(form.slug.data)}
        del changes["is_group"]
        return changes
