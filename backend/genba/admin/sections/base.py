"""What `item_routes` needs to know about a section."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from genba.admin.fields import Form
from genba.admin.rendering import get_industry_name
from genba.admin.translation import Translator
from genba.models import ContentItem, Industry
from genba.services.editing.item_types import ItemType
from genba.services.editing.items import get_item_values

Item = TypeVar("Item", bound=ContentItem)
Choices = Sequence[tuple[object, str]]


@dataclass(frozen=True)
class FormScope(Generic[Item]):
    """The surroundings of one form. `item` is None on the page that creates one."""

    session: Session
    translate: Translator
    industries: Mapping[UUID, Industry]
    item: Item | None

    def list_industry_choices(self, *, is_group: bool = False) -> Choices:
        """List the live industries or groups, and the removed one that a removed `item` belongs to."""
        own_id = getattr(self.item, "parent_id" if is_group else "industry_id", None)
        return [
            (industry.id, get_industry_name(industry, self.translate.language))
            for industry in self.industries.values()
            if (industry.parent_id is None) == is_group and (industry.deleted_at is None or industry.id == own_id)
        ]

    def add_empty_choice(self, choices: Choices, label_key: str = "items.choose") -> Choices:
        return [("", self.translate(label_key)), *choices]


class Section(Generic[Item]):
    # The path segment, the template directory and the translation area.
    name: ClassVar[str]
    item_type: ClassVar[ItemType]
    form_class: ClassVar[type[Form]]
    # The list offers reordering when it has this filter, and so shows whole sets of siblings. None needs no filter.
    reorder_filter: ClassVar[str | None] = "industry_id"

    def get_form_data(self, session: Session, item: Item) -> dict[str, Any]:
        return get_item_values(self.item_type, item)

    def prepare_form(self, scope: FormScope[Item], form: Form) -> None:
        """Set the choices of the form's selects."""
        form.industry_id.choices = scope.add_empty_choice(scope.list_industry_choices())

    def read_changes(self, scope: FormScope[Item], form: Form) -> dict[str, Any]:
        """Return the draft's values from a valid form, or raise `RuleViolationError`."""
        return dict(form.data)

    def apply_action(self, form: Form, action: str) -> Form:
        """Return the form to show after a button other than Save, such as Preview."""
        return form

    def get_template_values(self, scope: FormScope[Item], form: Form) -> dict[str, Any]:
        return {}
