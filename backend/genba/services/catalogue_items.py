"""Creates and updates content in bulk, with its derived data.

Each `save_*` function inserts the drafts with a new id, updates the rows that differ from their draft, and returns
the rows in draft order. An equal draft changes nothing. Saving never restores a removed row, and raises
`ParentRemovedError` for a live row under a removed parent.
"""

from collections.abc import Collection, Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Uuid, any_, delete, literal, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session

from genba.clock import get_current_time, truncate_to_milliseconds
from genba.models import Article, ContentItem, ContentMove, ContentType, Dialogue, DialogueLine, Industry, Unit, Word
from genba.services.catalogue_drafts import (
    ArticleDraft,
    DialogueDraft,
    DialogueLineDraft,
    IndustryDraft,
    UnitDraft,
    WordDraft,
)
from genba.services.catalogue_removal import check_parents_are_live
from genba.services.catalogue_write import CatalogueWrite, write_catalogue
from genba.services.speech_clips import assign_speech_clips
from genba.text.inflection import generate_forms
from genba.text.tokenizer import count_tokens

Item = TypeVar("Item", bound=ContentItem)

CONTENT_TYPE_BY_MODEL: dict[type[ContentItem], ContentType] = {
    Industry: ContentType.INDUSTRY,
    Unit: ContentType.UNIT,
    Word: ContentType.WORD,
    Dialogue: ContentType.DIALOGUE,
    Article: ContentType.ARTICLE,
}


def load_items(session: Session, model: type[Item], ids: Collection[UUID]) -> dict[UUID, Item]:
    """Load rows by id, removed ones included, with one parameter however many ids there are."""
    items = session.scalars(select(model).where(model.id == any_(literal(list(ids), ARRAY(Uuid)))))
    return {item.id: item for item in items}


def save_industries(write: CatalogueWrite, drafts: Sequence[IndustryDraft]) -> list[Industry]:
    return _save_rows(write, Industry, [draft.to_values() for draft in drafts])


def save_units(write: CatalogueWrite, drafts: Sequence[UnitDraft]) -> list[Unit]:
    stored_units = load_items(write.session, Unit, [draft.id for draft in drafts])
    # A word's `isLocked` and `industryId` come from its unit.
    industry_id_by_changed_unit = {
        draft.id: draft.industry_id
        for draft in drafts
        if (unit := stored_units.get(draft.id))
        and (unit.is_free, unit.industry_id) != (draft.is_free, draft.industry_id)
    }
    units = _save_rows(write, Unit, [draft.to_values() for draft in drafts])

    words = write.session.scalars(select(Word).where(Word.unit_id.in_(industry_id_by_changed_unit))).all()
    moves = []
    for word in words:
        industry_id = industry_id_by_changed_unit[word.unit_id]
        if word.industry_id != industry_id:
            moves.append((word.id, word.industry_id, industry_id))
            word.industry_id = industry_id
        write.touch(word)
    _record_moves(write, Word, moves)
    return units


def save_words(write: CatalogueWrite, drafts: Sequence[WordDraft]) -> list[Word]:
    units = load_items(write.session, Unit, {draft.unit_id for draft in drafts})
    rows = [
        draft.to_values()
        | {
            "industry_id": units[draft.unit_id].industry_id,
            "forms": generate_forms(draft.headword, draft.part_of_speech),
        }
        for draft in drafts
    ]
    words = _stage_rows(write, Word, rows)
    # Assigning the clips before the flush writes each word once instead of twice.
    with write.session.no_autoflush:
        assign_speech_clips(write.session, {unit.industry_id for unit in units.values()}, write.touch, words)
    _flush_items(write, Word, words)
    return words


def save_dialogues(write: CatalogueWrite, drafts: Sequence[DialogueDraft]) -> list[Dialogue]:
    rows = [{name: value for name, value in draft.to_values().items() if name != "lines"} for draft in drafts]
    dialogues = _save_rows(write, Dialogue, rows)

    stored_lines: dict[UUID, list[DialogueLineDraft]] = {draft.id: [] for draft in drafts}
    for line in write.session.scalars(
        select(DialogueLine).where(DialogueLine.dialogue_id.in_(stored_lines)).order_by(DialogueLine.order)
    ):
        stored_lines[line.dialogue_id].append(DialogueLineDraft.from_row(line))

    changed_lines = {draft.id: draft.lines for draft in drafts if list(draft.lines) != stored_lines[draft.id]}
    write.session.execute(delete(DialogueLine).where(DialogueLine.dialogue_id.in_(changed_lines)))
    for dialogue in dialogues:
        if dialogue.id in changed_lines:
            write.record_change(dialogue)
            write.stale_speech_industry_ids.add(dialogue.industry_id)
            write.session.add_all(
                DialogueLine(dialogue_id=dialogue.id, order=order, **line.to_values())
                for order, line in enumerate(changed_lines[dialogue.id])
            )
    write.session.flush()
    return dialogues


def save_articles(write: CatalogueWrite, drafts: Sequence[ArticleDraft]) -> list[Article]:
    rows = [
        draft.to_values()
        | {
            "published_at": truncate_to_milliseconds(draft.published_at),
            "word_count": count_tokens(draft.body),
            "is_published": draft.published_at <= get_current_time(),
        }
        for draft in drafts
    ]
    return _save_rows(write, Article, rows)


def publish_due_articles(session: Session) -> None:
    """Publish the scheduled articles whose `published_at` has passed."""
    due_articles = select(Article).where(Article.is_published.is_(False), Article.published_at <= get_current_time())
    if not session.scalar(select(due_articles.exists())):
        return
    with write_catalogue(session, is_edit=False) as write:
        for article in session.scalars(due_articles):
            article.is_published = True
            write.touch(article)


def _save_rows(write: CatalogueWrite, model: type[Item], rows: Sequence[dict[str, Any]]) -> list[Item]:
    items = _stage_rows(write, model, rows)
    _flush_items(write, model, items)
    return items


def _stage_rows(write: CatalogueWrite, model: type[Item], rows: Sequence[dict[str, Any]]) -> list[Item]:
    """Apply `rows` to the session's objects, and return those in the order of `rows`."""
    items = load_items(write.session, model, [values["id"] for values in rows])
    moves = []
    for values in rows:
        item = items.get(values["id"])
        if item is None:
            item = items[values["id"]] = model(**values)
            write.session.add(item)
            write.record_change(item)
            continue
        previous_values = {name: getattr(item, name) for name in values if getattr(item, name) != values[name]}
        for name in previous_values:
            setattr(item, name, values[name])
        if previous_values:
            write.record_change(item)
        if "industry_id" in previous_values:
            moves.append((item.id, previous_values["industry_id"], values["industry_id"]))
    _record_moves(write, model, moves)
    return [items[values["id"]] for values in rows]


def _flush_items(write: CatalogueWrite, model: type[Item], items: Sequence[Item]) -> None:
    write.session.flush()
    check_parents_are_live(write.session, model, [item for item in items if item.deleted_at is None])


def _record_moves(write: CatalogueWrite, model: type[ContentItem], moves: Sequence[tuple[UUID, UUID, UUID]]) -> None:
    """For each (item id, source industry id, target industry id), leave a tombstone in the source only."""
    if not moves:
        return
    arrivals = [(target_id, item_id) for item_id, _, target_id in moves]
    write.session.execute(delete(ContentMove).where(tuple_(ContentMove.industry_id, ContentMove.item_id).in_(arrivals)))
    write.session.execute(
        insert(ContentMove).values(item_type=CONTENT_TYPE_BY_MODEL[model], moved_at=write.timestamp),
        [{"item_id": item_id, "industry_id": source_id} for item_id, source_id, _ in moves],
    )
    write.stale_speech_industry_ids.update(industry_id for _, *industry_ids in moves for industry_id in industry_ids)
