"""Applies an import plan."""

from collections.abc import Mapping
from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from genba.models import PartOfSpeech, Unit, Word
from genba.services.catalogue_drafts import UnitDraft, WordDraft
from genba.services.catalogue_items import save_units, save_words
from genba.services.catalogue_removal import remove_items, restore_items
from genba.services.catalogue_write import CatalogueWrite
from genba.services.word_lists.columns import Column
from genba.services.word_lists.plan import ImportPlan, PlannedWord


def apply_import(write: CatalogueWrite, industry_id: UUID, plan: ImportPlan, *, remove_missing: bool) -> None:
    """Save `plan`, which must have been made inside `write` so that no other writer can have outdated it."""
    if plan.errors:
        raise ValueError(f"plan has {len(plan.errors)} errors and cannot be applied")

    words = plan.modified_words
    restored_ids = [word.stored.word.id for word in words if word.stored and not word.stored.is_live]
    new_unit_ids = _create_units(write, industry_id, plan.new_unit_titles)
    save_words(write, _build_word_drafts(write, industry_id, words, new_unit_ids))
    restore_items(write, Word, restored_ids)
    if remove_missing:
        remove_items(write, Word, [stored.word.id for stored in plan.missing_words])


def _create_units(write: CatalogueWrite, industry_id: UUID, titles: list[str]) -> dict[str, UUID]:
    """Append a paid unit for each of `titles`, and return their ids by title."""
    next_sort_order = write.session.execute(
        select(func.coalesce(func.max(Unit.sort_order) + 1, 0)).where(Unit.industry_id == industry_id)
    ).scalar_one()
    drafts = [
        UnitDraft(industry_id=industry_id, title=title, is_free=False, sort_order=sort_order)
        for sort_order, title in enumerate(titles, start=next_sort_order)
    ]
    return {unit.title: unit.id for unit in save_units(write, drafts)}


def _build_word_drafts(
    write: CatalogueWrite, industry_id: UUID, words: list[PlannedWord], new_unit_ids: Mapping[str, UUID]
) -> list[WordDraft]:
    """A word that enters a unit goes to its end. Every other word keeps its position."""
    rows = write.session.execute(
        select(Word.unit_id, func.max(Word.sort_order)).where(Word.industry_id == industry_id).group_by(Word.unit_id)
    )
    last_sort_order_by_unit_id: dict[UUID, int] = dict(rows.all())

    drafts = []
    for word in words:
        values = _get_changed_values(word)
        unit_id = word.unit.id if word.unit else new_unit_ids[word.cells[Column.UNIT_TITLE]]
        if word.stored is None or word.stored.unit.id != unit_id:
            last_sort_order_by_unit_id[unit_id] = last_sort_order_by_unit_id.get(unit_id, -1) + 1
            values |= {"unit_id": unit_id, "sort_order": last_sort_order_by_unit_id[unit_id]}
        drafts.append(replace(WordDraft.from_row(word.stored.word), **values) if word.stored else WordDraft(**values))
    return drafts


def _get_changed_values(word: PlannedWord) -> dict[str, Any]:
    values = {column.value: getattr(word, column) for column in word.changed_columns if column != Column.UNIT_TITLE}
    if values.get("part_of_speech"):
        values["part_of_speech"] = PartOfSpeech(values["part_of_speech"])
    return values
