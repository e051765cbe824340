"""Splits an import plan into the tabs and pages of its preview."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from genba.services.editing.pagination import Pagination, paginate_rows
from genba.services.word_lists.plan import ImportPlan, RowStatus
from genba.services.word_lists.validation import list_warnings


class PreviewTab(StrEnum):
    """In order of precedence: the preview opens on the first tab that has items."""

    ERRORS = "errors"
    CHANGED = "changed"
    ADDED = "added"
    RESTORED = "restored"
    WARNINGS = "warnings"
    MISSING = "missing"
    UNCHANGED = "unchanged"


_TABS_HIDDEN_WHEN_EMPTY = frozenset({PreviewTab.ERRORS, PreviewTab.RESTORED, PreviewTab.WARNINGS})


@dataclass(frozen=True)
class PreviewPage:
    count_by_tab: dict[PreviewTab, int]
    tab: PreviewTab
    items: Sequence[object]
    pagination: Pagination


def build_preview_page(plan: ImportPlan, tab: PreviewTab | None, page_number: int) -> PreviewPage:
    items_by_tab: dict[PreviewTab, Sequence[object]] = {
        PreviewTab.ERRORS: plan.errors,
        PreviewTab.WARNINGS: list_warnings(plan),
        PreviewTab.MISSING: plan.missing_words,
        **{PreviewTab(status): plan.list_words(status) for status in RowStatus},
    }
    count_by_tab = {
        key: len(items_by_tab[key]) for key in PreviewTab if items_by_tab[key] or key not in _TABS_HIDDEN_WHEN_EMPTY
    }
    if tab is None or tab not in count_by_tab:
        tab = next(key for key, count in count_by_tab.items() if count)
    return PreviewPage(count_by_tab, tab, *paginate_rows(items_by_tab[tab], page_number))
