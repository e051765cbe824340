from uuid import uuid4

import pytest

from genba.models import Unit, Word
from genba.services.catalogue_removal import remove_items
from genba.services.word_lists.planning import DEFAULT_UNIT_TITLE
from genba.services.word_lists.validation import list_warnings
from tests.support.catalogue import change_item, edit_catalogue
from tests.support.word_lists import import_file, list_problems, load_live_words


@pytest.fixture
def import_hotels(session_factory, catalogue):
    return lambda content, **options: import_file(session_factory, catalogue.hotels, content, **options)


def load_unit(session_factory, word):
    with session_factory.begin() as session:
        return session.get(Unit, word.unit_id)


def test_words_and_meanings_alone_go_into_a_new_paid_unit(import_hotels, session_factory):
    plan = import_hotels("英単語,意味\nsuite,スイートルーム")
    unit = load_unit(session_factory, load_live_words(session_factory)["suite"])
    assert plan.new_unit_titles == [DEFAULT_UNIT_TITLE]
    assert (unit.title, unit.is_free, unit.sort_order) == (DEFAULT_UNIT_TITLE, False, 2)


def test_new_words_go_to_the_end_of_the_unit_named_above_them(import_hotels, session_factory, catalogue):
    import_hotels("ユニット,英単語,意味\n予約,suite,続き部屋\n,deposit,前金")
    word = load_live_words(session_factory)["deposit"]
    assert (word.unit_id, word.sort_order) == (catalogue.free_unit.id, 2)


def test_a_corrected_headword_keeps_its_id(import_hotels, session_factory, catalogue):
    import_hotels(f"id,headword\n{catalogue.free_word.id},vacant room")
    assert load_live_words(session_factory)["vacant room"].id == catalogue.free_word.id


@pytest.mark.parametrize("word_id", ["", uuid4()], ids=["empty", "unknown"])
def test_a_row_without_a_stored_id_matches_on_its_headword(import_hotels, session_factory, catalogue, word_id):
    import_hotels(f"id,headword,meanings_ja\n{word_id},Vacancy,空き部屋")
    word = load_live_words(session_factory)["Vacancy"]
    assert (word.id, word.meanings_ja) == (catalogue.free_word.id, ["空き部屋"])


def test_a_headword_of_another_industry_is_a_new_word(session_factory, catalogue):
    plan = import_file(session_factory, catalogue.dining, "word,meaning\ninvoice,伝票")
    assert [word.status for word in plan.words] == ["added"]


def test_an_absent_column_erases_nothing(import_hotels, session_factory, catalogue):
    change_item(session_factory, catalogue.free_word, distractor_ids=[catalogue.paid_word.id], recording_id="clip")
    import_hotels("word,meaning\nvacancy,空き部屋")
    word = load_live_words(session_factory)["vacancy"]
    assert (word.example_en, word.unit_id) == (catalogue.free_word.example_en, catalogue.free_unit.id)
    assert (word.distractor_ids, word.recording_id) == ([catalogue.paid_word.id], "clip")


def test_an_empty_cell_clears_its_field(import_hotels, session_factory):
    import_hotels("word,part of speech\nvacancy,")
    assert load_live_words(session_factory)["vacancy"].part_of_speech is None


def test_characters_that_cp932_lacks_are_not_lost(import_hotels, session_factory, catalogue):
    change_item(session_factory, catalogue.free_word, meanings_ja=["〜の空室"], example_en="A café vacancy.")
    plan = import_hotels("word,meaning,example\nvacancy,〜の空室,A café vacancy.".encode("cp932", "replace"))
    assert plan.modified_words == []


@pytest.mark.parametrize(("remove_missing", "expected"), [(False, {"vacancy", "invoice"}), (True, {"vacancy"})])
def test_missing_words_are_removed_only_on_request(import_hotels, session_factory, remove_missing, expected):
    plan = import_hotels("word,meaning\nvacancy,空室", remove_missing=remove_missing)
    assert [stored.word.headword for stored in plan.missing_words] == ["invoice"]
    assert load_live_words(session_factory).keys() == expected


def test_a_word_of_a_removed_unit_is_restored_into_a_live_unit(import_hotels, session_factory, catalogue):
    with edit_catalogue(session_factory) as write:
        remove_items(write, Unit, [catalogue.paid_unit.id])
    import_hotels("word,meaning\ninvoice,請求書")
    word = load_live_words(session_factory)["invoice"]
    assert word.id == catalogue.paid_word.id
    assert load_unit(session_factory, word).deleted_at is None


def test_a_removed_word_is_restored_with_its_id(import_hotels, session_factory, catalogue):
    with edit_catalogue(session_factory) as write:
        remove_items(write, Word, [catalogue.paid_word.id])
    import_hotels("word,meaning\ninvoice,請求書")
    assert load_live_words(session_factory)["invoice"].id == catalogue.paid_word.id


def test_errors_name_their_row_and_column(import_hotels):
    plan = import_hotels(f"英単語,意味,品詞\nsuite,,名詞\n,前金\nlobby,広間,冠詞\n{'a' * 101},長い\nkey,鍵\nKey,かぎ")
    assert list_problems(plan.errors) == [
        (2, "meanings_ja", "meanings_missing"),
        (3, "headword", "headword_missing"),
        (4, "part_of_speech", "part_of_speech_unknown"),
        (5, "headword", "cell_too_long"),
        (6, "headword", "headword_duplicate"),
        (7, "headword", "headword_duplicate"),
    ]


def test_renaming_a_word_to_a_stored_headword_is_an_error(import_hotels, catalogue):
    plan = import_hotels(f"id,word\n{catalogue.free_word.id},invoice")
    assert list_problems(plan.errors) == [(2, "headword", "headword_duplicate")]


def test_a_copied_or_damaged_id_is_an_error(import_hotels, catalogue):
    word_id = catalogue.free_word.id
    plan = import_hotels(f"id,word,meaning\n{word_id},vacancy,空室\n{word_id},suite,続き部屋\n3,key,鍵")
    assert list_problems(plan.errors) == [(3, "id", "id_duplicate"), (4, "id", "id_invalid")]


def test_an_id_of_another_industry_is_an_error(session_factory, catalogue):
    plan = import_file(session_factory, catalogue.dining, f"id,word,meaning\n{catalogue.free_word.id},vacancy,空室")
    assert list_problems(plan.errors) == [(2, "id", "id_in_other_industry")]


def test_a_row_that_names_another_industry_is_an_error(import_hotels):
    plan = import_hotels("業界,英単語,意味\nホテル,suite,続き部屋\n飲食,menu,献立")
    assert list_problems(plan.errors) == [(3, "industry", "industry_mismatch")]


def test_a_missing_meanings_column_is_reported_once(import_hotels):
    plan = import_hotels("英単語,品詞,裏面\nsuite,名詞,続き部屋\nkey,名詞,鍵")
    assert list_problems(plan.errors) == [(None, "meanings_ja", "column_missing")]


def test_a_warning_does_not_prevent_the_import(import_hotels, session_factory):
    plan = import_hotels("word,meaning\nADR,平均客室単価")
    assert (2, "tts_text", "tts_text_missing") in list_problems(list_warnings(plan))
    assert "ADR" in load_live_words(session_factory)


def test_an_added_word_is_written_once(import_hotels, executed_statements):
    import_hotels("word,meaning,example\nsuite,続き部屋,Book the suite.")
    writes = [
        statement for statement in executed_statements if statement.startswith(("INSERT INTO words", "UPDATE words"))
    ]
    assert [statement.split()[0] for statement in writes] == ["INSERT"]


def test_a_japanese_tts_text_is_an_error(import_hotels):
    plan = import_hotels("英単語,読み上げ\nvacancy,ベイカンシー")
    assert list_problems(plan.errors) == [(2, "tts_text", "tts_text_not_ascii")]
