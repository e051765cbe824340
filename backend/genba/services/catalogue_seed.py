"""Loads the bundled content files. Rows that an editor has changed or removed are left as they are."""

from collections.abc import Callable, Sequence
from dataclasses import replace
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from genba.catalogue_files import Catalogue, CatalogueFileError, IndustryRecord, WordRecord
from genba.catalogue_files.word_rules import list_blocking_problems
from genba.models import Article, ContentItem, Dialogue, Industry, PartOfSpeech, Unit, Word
from genba.services import catalogue_items
from genba.services.catalogue_drafts import (
    ArticleDraft,
    DialogueDraft,
    DialogueLineDraft,
    IndustryDraft,
    ItemDraft,
    UnitDraft,
    WordDraft,
)
from genba.services.catalogue_removal import PARENT_BY_MODEL, remove_items, restore_items
from genba.services.catalogue_write import CatalogueWrite, write_catalogue
from genba.services.dictionary_seed import seed_dictionary

SeedDraft = TypeVar("SeedDraft", bound=ItemDraft)


def seed_catalogue(session: Session, catalogue: Catalogue) -> bool:
    """Make the unedited rows equal the files, and return whether anything changed. The caller commits.

    Raises:
        CatalogueFileError: A word has a problem that `word_rules` marks as blocking. Nothing is written.
    """
    industries = catalogue.industries
    for industry in industries:
        _check_words(industry.words)
    units = [draft for industry in industries for draft in _list_unit_drafts(industry)]
    words = [_build_word_draft(word) for industry in industries for word in industry.words]
    dialogues = [draft for industry in industries for draft in _list_dialogue_drafts(industry)]
    articles = [draft for industry in industries for draft in _list_article_drafts(industry)]

    with write_catalogue(session, is_edit=False) as write:
        _seed_industries(write, industries)
        _seed_items(write, Unit, units, catalogue_items.save_units)
        _seed_items(write, Word, words, catalogue_items.save_words)
        _seed_items(write, Dialogue, dialogues, catalogue_items.save_dialogues)
        _seed_items(write, Article, articles, catalogue_items.save_articles)

        _remove_absent_items(write, Word, words)
        _remove_absent_items(write, Dialogue, dialogues)
        _remove_absent_items(write, Article, articles)
        # A unit that still holds an editor's word stays.
        occupied_unit_ids = set(session.scalars(select(Word.unit_id).where(Word.deleted_at.is_(None)).distinct()))
        _remove_absent_items(write, Unit, units, kept_ids=occupied_unit_ids)

        dictionary = seed_dictionary(session, catalogue.dictionary_entries)
    return write.has_changes or dictionary.written_count + dictionary.removed_count > 0


def _check_words(words: Sequence[WordRecord]) -> None:
    if problems := list_blocking_problems(words):
        index, problem = min(problems, key=lambda indexed_problem: indexed_problem[0])
        raise CatalogueFileError(replace(words[index].location, column=problem.column), problem.message)


def _seed_industries(write: CatalogueWrite, industries: Sequence[IndustryRecord]) -> None:
    """Save the industries. One that leaves the files is never removed, because learners may have selected it."""
    id_by_slug = {row.slug: row.id for row in write.session.execute(select(Industry.slug, Industry.id))}
    for is_group in (True, False):
        drafts = [
            _build_industry_draft(industry)
            for industry in industries
            # An editor may have created an industry with this slug before it entered the files.
            if industry.is_group == is_group and id_by_slug.get(industry.slug, industry.id) == industry.id
        ]
        _seed_items(write, Industry, drafts, catalogue_items.save_industries)


def _seed_items(
    write: CatalogueWrite,
    model: type[ContentItem],
    drafts: Sequence[SeedDraft],
    save_items: Callable[[CatalogueWrite, Sequence[SeedDraft]], object],
) -> None:
    session = write.session
    parent_model, parent_column = PARENT_BY_MODEL[model]
    live_parent_ids = {None, *session.scalars(select(parent_model.id).where(parent_model.deleted_at.is_(None)))}
    edited_ids = set(session.scalars(select(model.id).where(model.edited_at.is_not(None))))
    removed_ids = set(session.scalars(select(model.id).where(model.deleted_at.is_not(None))))

    writable_drafts = [
        draft for draft in drafts if draft.id not in edited_ids and getattr(draft, parent_column.key) in live_parent_ids
    ]
    save_items(write, writable_drafts)
    # An unedited row under a live parent can only have been removed by an earlier seeding.
    restore_items(write, model, removed_ids.intersection(draft.id for draft in writable_drafts))


def _remove_absent_items(
    write: CatalogueWrite, model: type[ContentItem], drafts: Sequence[ItemDraft], kept_ids: set[UUID] | None = None
) -> None:
    seeded_ids = write.session.scalars(select(model.id).where(model.edited_at.is_(None), model.deleted_at.is_(None)))
    remove_items(write, model, set(seeded_ids) - {draft.id for draft in drafts} - (kept_ids or set()))


def _build_industry_draft(industry: IndustryRecord) -> IndustryDraft:
    return IndustryDraft(
        id=industry.id,
        parent_id=industry.parent_id,
        slug=industry.slug,
        name_ja=industry.name_ja,
        name_en=industry.name_en,
        icon_name=industry.icon_name,
        search_aliases=list(industry.aliases),
        sort_order=industry.sort_order,
    )


def _list_unit_drafts(industry: IndustryRecord) -> list[UnitDraft]:
    return [
        UnitDraft(
            id=unit.id, industry_id=industry.id, title=unit.title, is_free=unit.is_free, sort_order=unit.sort_order
        )
        for unit in industry.units
    ]


def _build_word_draft(word: WordRecord) -> WordDraft:
    return WordDraft(
        id=word.id,
        unit_id=word.unit_id,
        headword=word.headword,
        meanings_ja=list(word.meanings_ja),
        part_of_speech=PartOfSpeech(word.part_of_speech) if word.part_of_speech else None,
        example_en=word.example_en,
        example_ja=word.example_ja,
        tts_text=word.tts_text,
        sort_order=word.sort_order,
    )


def _list_dialogue_drafts(industry: IndustryRecord) -> list[DialogueDraft]:
    return [
        DialogueDraft(
            id=dialogue.id,
            industry_id=industry.id,
            title=dialogue.title,
            scene=dialogue.scene,
            is_free=dialogue.is_free,
            sort_order=dialogue.sort_order,
            lines=[
                DialogueLineDraft(
                    speaker=line.speaker, text_en=line.text_en, text_ja=line.text_ja, tts_text=line.tts_text
                )
                for line in dialogue.lines
            ],
        )
        for dialogue in industry.dialogues
    ]


def _list_article_drafts(industry: IndustryRecord) -> list[ArticleDraft]:
    return [
        ArticleDraft(
            id=article.id,
            industry_id=industry.id,
            title=article.title,
            title_ja=article.title_ja,
            body=article.body,
            level=article.level,
            published_at=article.published_at,
        )
        for article in industry.articles
    ]
