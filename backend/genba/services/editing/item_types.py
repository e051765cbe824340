"""What differs between the six kinds of item that editors list, save, reorder, remove and restore."""

from collections.abc import Callable, Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, select
from sqlalchemy.orm import Session, aliased

from genba.models import Article, ContentItem, Dialogue, DialogueLine, DictionaryEntry, Industry, Unit, Word
from genba.services import catalogue_items
from genba.services.catalogue_drafts import ArticleDraft, DialogueDraft, IndustryDraft, ItemDraft, UnitDraft, WordDraft
from genba.services.catalogue_write import CatalogueWrite, write_catalogue
from genba.services.editing import rules
from genba.services.editing.dictionary_entries import DictionaryEntryDraft, save_dictionary_entries, write_dictionary


@dataclass(frozen=True, kw_only=True)
class ItemType:
    model: type[ContentItem]
    draft_class: type[ItemDraft]
    save_drafts: Callable[[CatalogueWrite, Sequence[Any]], Sequence[ContentItem]]
    open_write: Callable[[Session, UUID], AbstractContextManager[CatalogueWrite]] = write_catalogue
    check_row: Callable[[Session, Any], None] | None = None
    # Selects the model first, then any other columns of a list row, in list order.
    list_statement: Select[*tuple[Any, ...]]
    search_columns: Sequence[SQLColumnExpression[Any]]
    # The attributes that a list can be filtered by.
    filter_keys: Sequence[str] = ()
    # Rows that agree on these attributes are ordered by `sort_order`. Empty if the model has no `sort_order`.
    sibling_keys: Sequence[str] = ()


def _join_array(column: SQLColumnExpression[list[str]]) -> SQLColumnExpression[str]:
    return func.array_to_string(column, " ")


_group = aliased(Industry)
_is_own_group = _group.id == func.coalesce(Industry.parent_id, Industry.id)
_INDUSTRY_ORDER = (_group.sort_order, _group.id, Industry.parent_id.is_not(None), Industry.sort_order, Industry.id)
_unit_word_count = select(func.count()).where(Word.unit_id == Unit.id, Word.deleted_at.is_(None)).scalar_subquery()
_dialogue_lines = DialogueLine.dialogue_id == Dialogue.id

INDUSTRIES = ItemType(
    model=Industry,
    draft_class=IndustryDraft,
    save_drafts=catalogue_items.save_industries,
    list_statement=select(Industry).join(_group, _is_own_group).order_by(*_INDUSTRY_ORDER),
    search_columns=(Industry.name_ja, Industry.name_en, Industry.slug, _join_array(Industry.search_aliases)),
    sibling_keys=("parent_id",),
)

UNITS = ItemType(
    model=Unit,
    draft_class=UnitDraft,
    save_drafts=catalogue_items.save_units,
    check_row=rules.check_unit,
    list_statement=select(Unit, _unit_word_count.label("word_count"))
    .join(Industry, Industry.id == Unit.industry_id)
    .join(_group, _is_own_group)
    .order_by(*_INDUSTRY_ORDER, Unit.sort_order, Unit.id),
    search_columns=(Unit.title,),
    filter_keys=("industry_id",),
    sibling_keys=("industry_id",),
)

WORDS = ItemType(
    model=Word,
    draft_class=WordDraft,
    save_drafts=catalogue_items.save_words,
    check_row=rules.check_word,
    list_statement=select(Word, Unit.title.label("unit_title"), Unit.is_free)
    .join(Unit, Unit.id == Word.unit_id)
    .join(Industry, Industry.id == Word.industry_id)
    .join(_group, _is_own_group)
    .order_by(*_INDUSTRY_ORDER, Unit.sort_order, Unit.id, Word.sort_order, Word.id),
    search_columns=(Word.headword, _join_array(Word.meanings_ja)),
    filter_keys=("industry_id", "unit_id"),
    sibling_keys=("unit_id",),
)

DIALOGUES = ItemType(
    model=Dialogue,
    draft_class=DialogueDraft,
    save_drafts=catalogue_items.save_dialogues,
    list_statement=select(Dialogue, select(func.count()).where(_dialogue_lines).scalar_subquery().label("line_count"))
    .join(Industry, Industry.id == Dialogue.industry_id)
    .join(_group, _is_own_group)
    .order_by(*_INDUSTRY_ORDER, Dialogue.sort_order, Dialogue.id),
    search_columns=(
        Dialogue.title,
        Dialogue.scene,
        select(func.string_agg(DialogueLine.text_en + " " + DialogueLine.text_ja, " "))
        .where(_dialogue_lines)
        .scalar_subquery(),
    ),
    filter_keys=("industry_id",),
    sibling_keys=("industry_id",),
)

ARTICLES = ItemType(
    model=Article,
    draft_class=ArticleDraft,
    save_drafts=catalogue_items.save_articles,
    list_statement=select(Article).order_by(Article.published_at.desc(), Article.id),
    search_columns=(Article.title, Article.title_ja, Article.body),
    filter_keys=("industry_id",),
)

DICTIONARY_ENTRIES = ItemType(
    model=DictionaryEntry,
    draft_class=DictionaryEntryDraft,
    save_drafts=save_dictionary_entries,
    open_write=write_dictionary,
    check_row=rules.check_dictionary_entry,
    list_statement=select(DictionaryEntry).order_by(
        func.lower(DictionaryEntry.headword), DictionaryEntry.source, DictionaryEntry.sort_order, DictionaryEntry.id
    ),
    search_columns=(DictionaryEntry.headword, _join_array(DictionaryEntry.definitions_ja)),
    filter_keys=("headword",),
    sibling_keys=("source", "headword"),
)
