from contextlib import contextmanager
from dataclasses import replace
from datetime import UTC, datetime
from types import SimpleNamespace

from genba.models import PartOfSpeech
from genba.services import catalogue_items
from genba.services.catalogue_drafts import (
    ArticleDraft,
    DialogueDraft,
    DialogueLineDraft,
    IndustryDraft,
    UnitDraft,
    WordDraft,
)
from genba.services.catalogue_write import write_catalogue

_SAVE_BY_DRAFT_CLASS = {
    IndustryDraft: catalogue_items.save_industries,
    UnitDraft: catalogue_items.save_units,
    WordDraft: catalogue_items.save_words,
    DialogueDraft: catalogue_items.save_dialogues,
    ArticleDraft: catalogue_items.save_articles,
}


@contextmanager
def edit_catalogue(session_factory, editor_id=None):
    with session_factory.begin() as session, write_catalogue(session, editor_id) as write:
        yield write


def save_drafts(session_factory, *drafts):
    with edit_catalogue(session_factory) as write:
        for draft_class, save_items in _SAVE_BY_DRAFT_CLASS.items():
            save_items(write, [draft for draft in drafts if isinstance(draft, draft_class)])


def change_item(session_factory, draft, **changes):
    save_drafts(session_factory, replace(draft, **changes))


def _build_industry(slug, name_ja, parent=None, sort_order=0):
    parent_id = parent.id if parent else None
    return IndustryDraft(
        slug=slug, name_ja=name_ja, name_en=slug.title(), icon_name="hotel", parent_id=parent_id, sort_order=sort_order
    )


def _build_word(unit, headword, meaning, example):
    return WordDraft(
        unit_id=unit.id,
        headword=headword,
        meanings_ja=[meaning],
        part_of_speech=PartOfSpeech.NOUN,
        example_en=example,
        example_ja=f"{meaning}の例文です。",
        sort_order=0,
    )


def _build_dialogue(industry, title, is_free, sort_order):
    lines = [
        DialogueLineDraft(speaker="Clerk", text_en="Good evening.", text_ja="こんばんは。"),
        DialogueLineDraft(speaker="Guest", text_en="What is your ADR?", text_ja="平均客室単価はいくらですか。"),
    ]
    return DialogueDraft(
        industry_id=industry.id, title=title, scene="フロント", is_free=is_free, sort_order=sort_order, lines=lines
    )


def create_sample_catalogue(session_factory):
    """Save Hotels with one free and one paid item of each kind, and an empty Dining. Return the drafts by name."""
    services = _build_industry("services", "サービス")
    hotels = _build_industry("hotels", "ホテル", services)
    free_unit = UnitDraft(industry_id=hotels.id, title="予約", is_free=True, sort_order=0)
    paid_unit = UnitDraft(industry_id=hotels.id, title="会計", is_free=False, sort_order=1)
    drafts = {
        "services": services,
        "hotels": hotels,
        "dining": _build_industry("dining", "飲食", services, sort_order=1),
        "free_unit": free_unit,
        "paid_unit": paid_unit,
        "free_word": _build_word(free_unit, "vacancy", "空室", "We have one vacancy tonight."),
        "paid_word": _build_word(paid_unit, "invoice", "請求書", "Please send the invoice today."),
        "free_dialogue": _build_dialogue(hotels, "チェックイン", is_free=True, sort_order=0),
        "paid_dialogue": _build_dialogue(hotels, "苦情対応", is_free=False, sort_order=1),
        "article": ArticleDraft(
            industry_id=hotels.id,
            title="Room Rates",
            title_ja="客室料金",
            body="U.S. sales rose 3.5%.",
            level=1,
            published_at=datetime(2020, 1, 1, tzinfo=UTC),
        ),
    }
    save_drafts(session_factory, *drafts.values())
    return SimpleNamespace(**drafts)


def find_item(items, draft):
    return next(item for item in items if item["id"] == str(draft.id))


def list_ids(items):
    return [item["id"] for item in items]
