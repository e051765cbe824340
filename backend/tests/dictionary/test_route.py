from datetime import UTC, datetime
from urllib.parse import quote
from uuid import uuid4

import pytest
from sqlalchemy import func, update

from genba.models import PartOfSpeech, Word
from genba.models.dictionary import DictionaryEntry, DictionarySource
from genba.services.catalogue_drafts import UnitDraft, WordDraft
from genba.services.catalogue_removal import remove_items
from tests.support.catalogue import change_item, edit_catalogue, save_drafts
from tests.support.learners import get_error, get_invalid_fields

CORE_ROWS = [
    ("subsidiary", "noun", "子会社"),
    ("go", "verb", "行く"),
    ("company", "noun", "会社"),
    ("better", "adjective", "より良い"),
    ("good", "adjective", "良い"),
    ("well", "adverb", "うまく"),
    ("IT", "abbreviation", "情報技術"),
    ("it", "pronoun", "それ"),
    ("it's", "contraction", "it is の短縮形"),
    ("know-how", "noun", "ノウハウ"),
    ("know", "verb", "知っている"),
    ("family", "noun", "家族"),
    ("run", "verb", "経営する"),
    ("run", "noun", "走ること"),
    ("bill", "noun", "請求書"),
    ("of", "preposition", "〜の"),
    ("premium", "noun", "割増金"),
    ("U.S.", "abbreviation", "米国"),
    ("B/L", "abbreviation", "船荷証券"),
]


@pytest.fixture(autouse=True)
def _seed_core_dictionary(seed_entries):
    seed_entries(*CORE_ROWS)


@pytest.fixture
def add_free_word(session_factory, catalogue):
    def save_word(industry, headword, meaning):
        unit = UnitDraft(industry_id=industry.id, title=headword, is_free=True, sort_order=9)
        word = WordDraft(
            unit_id=unit.id, headword=headword, meanings_ja=[meaning], part_of_speech=PartOfSpeech.NOUN, sort_order=0
        )
        save_drafts(session_factory, unit, word)

    return save_word


def look_up(learner, word, article=None):
    params = {"articleId": str(article.id)} if article else {}
    return learner.get(f"/dictionary/{quote(word, safe='')}", **params)


def list_values(response, collection, field):
    return [item[field] for item in response.raise_for_status().json()[collection]]


def test_returns_the_entry_and_the_lookup_form(learner):
    assert look_up(learner, "“Subsidiaries,”").json() == {
        "query": "subsidiaries",
        "terms": [],
        "entries": [{"headword": "subsidiary", "partOfSpeech": "noun", "definitions": ["子会社"]}],
    }


@pytest.mark.parametrize(
    ("word", "expected_headwords"),
    [
        ("went", ["go"]),
        ("company's", ["company"]),
        ("better", ["better", "good", "well"]),
        ("it", ["it", "IT"]),
        ("It’s", ["it's", "it", "IT"]),
        ("know-how", ["know-how"]),
        ("family-run", ["family", "run", "run"]),
        ("u.s", ["U.S."]),
        ("B/L", ["B/L"]),
    ],
)
def test_returns_every_lemma_in_order(learner, word, expected_headwords):
    assert list_values(look_up(learner, word), "entries", "headword") == expected_headwords


def test_parts_of_speech_keep_their_file_order(learner):
    assert list_values(look_up(learner, "runs"), "entries", "partOfSpeech") == ["verb", "noun"]


def test_core_lemma_ranks_above_an_exact_ejdict_headword(learner, seed_entries):
    seed_entries(("went", "verb", "goの過去"), source=DictionarySource.EJDICT)

    assert list_values(look_up(learner, "went"), "entries", "headword") == ["go", "went"]


@pytest.mark.parametrize(("industry_name", "expected_meaning"), [("hotels", "保険料"), ("dining", "高級品")])
def test_term_of_the_articles_industry_comes_first(
    learner, session_factory, catalogue, add_free_word, industry_name, expected_meaning
):
    add_free_word(catalogue.hotels, "premium", "保険料")
    add_free_word(catalogue.dining, "premium", "高級品")
    change_item(session_factory, catalogue.article, industry_id=getattr(catalogue, industry_name).id)

    meanings = list_values(look_up(learner, "premiums", catalogue.article), "terms", "meaningsJa")

    assert (meanings[0], len(meanings)) == ([expected_meaning], 2)


def test_multi_word_term_comes_with_the_entries_of_its_content_words(learner, catalogue, add_free_word):
    add_free_word(catalogue.hotels, "bill of lading", "船荷証券")
    add_free_word(catalogue.hotels, "bill", "勘定")

    response = look_up(learner, "bills of lading")

    assert list_values(response, "terms", "headword") == ["bill of lading"]
    assert list_values(response, "entries", "headword") == ["bill"]


@pytest.mark.usefixtures("catalogue")
def test_component_known_only_to_the_catalogue_is_a_term(learner):
    assert list_values(look_up(learner, "vacancy-based"), "terms", "headword") == ["vacancy"]


def test_free_term_has_its_example_and_audio(learner, catalogue):
    [term] = look_up(learner, "vacancies").json()["terms"]

    assert (term["isLocked"], term["exampleEn"]) == (False, catalogue.free_word.example_en)
    assert learner.get(term["audioUrl"]).content.endswith(b"vacancy")


@pytest.mark.usefixtures("catalogue")
def test_paid_term_is_open_to_a_premium_learner(premium_learner):
    assert list_values(look_up(premium_learner, "invoice"), "terms", "isLocked") == [False]


def test_locked_term_in_the_article_has_only_its_meaning(learner, session_factory, catalogue):
    change_item(session_factory, catalogue.article, body="Two invoices arrived.")

    assert look_up(learner, "invoice", catalogue.article).json()["terms"] == [
        {
            "wordId": str(catalogue.paid_word.id),
            "industryId": str(catalogue.hotels.id),
            "headword": "invoice",
            "partOfSpeech": "noun",
            "meaningsJa": ["請求書"],
            "exampleEn": None,
            "audioUrl": None,
            "isLocked": True,
        }
    ]


@pytest.mark.usefixtures("catalogue")
def test_locked_term_is_withheld_without_an_article(learner):
    assert look_up(learner, "invoice").status_code == 404


def test_locked_term_is_withheld_when_the_article_lacks_it(learner, catalogue):
    assert look_up(learner, "invoice", catalogue.article).status_code == 404


def test_unpublished_article_unlocks_nothing(learner, session_factory, catalogue):
    change_item(session_factory, catalogue.article, body="An invoice.", published_at=datetime(2999, 1, 1, tzinfo=UTC))

    assert look_up(learner, "invoice", catalogue.article).status_code == 404


def test_unknown_article_is_ignored(learner):
    assert learner.get("/dictionary/went", articleId=str(uuid4())).status_code == 200


def test_removed_word_is_not_returned(learner, session_factory, catalogue):
    with edit_catalogue(session_factory) as write:
        remove_items(write, Word, [catalogue.free_word.id])

    assert look_up(learner, "vacancy").status_code == 404


def test_removed_entry_is_not_returned(learner, session_factory):
    with session_factory.begin() as session:
        session.execute(update(DictionaryEntry).values(deleted_at=func.now()))

    assert look_up(learner, "company").status_code == 404


@pytest.mark.parametrize("word", ["zzzz", "?!", "請求書", "--/--", "'s", "a'b,{\"c\\"])
def test_unknown_word_is_not_found(learner, word):
    assert get_error(look_up(learner, word)) == (404, "not_found")


@pytest.mark.parametrize("word", ["", "a\x00b", "a" * 201])
def test_invalid_word_is_named(learner, word):
    assert get_invalid_fields(look_up(learner, word)) == ["word"]


def test_invalid_article_id_is_named(learner):
    assert get_invalid_fields(learner.get("/dictionary/went", articleId="1")) == ["articleId"]


def test_requires_a_token(client):
    assert get_error(client.get("/dictionary/went")) == (401, "unauthorized")


def test_runs_one_query_besides_authentication(learner, catalogue, executed_statements):
    executed_statements.clear()

    look_up(learner, "family-run invoices", catalogue.article).raise_for_status()

    assert len([statement for statement in executed_statements if "auth_sessions" not in statement]) == 1
