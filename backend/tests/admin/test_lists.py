import pytest

from genba.services.catalogue_drafts import WordDraft
from genba.services.editing.pagination import PAGE_SIZE
from tests.support.catalogue import find_item, save_drafts
from tests.support.pages import get_item_id, list_row_ids, submit_form


def add_words(session_factory, unit, count):
    words = [
        WordDraft(unit_id=unit.id, headword=f"word {index}", meanings_ja=[f"意味{index}"], sort_order=index + 1)
        for index in range(count)
    ]
    save_drafts(session_factory, *words)
    return [str(word.id) for word in words]


@pytest.mark.parametrize("search", ["VACAN", "空室", "ｖａｃａｎｃｙ", " vacancy\0"])
def test_search_finds_a_word(editor, catalogue, search):
    assert list_row_ids(editor.get("/admin/words", params={"search": search})) == [str(catalogue.free_word.id)]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_has_no_wildcards(editor, catalogue, search):
    assert "Nothing matches" in editor.get("/admin/words", params={"search": search}).text


def test_search_covers_dialogue_lines(editor, create_item):
    dialogue_id = get_item_id(create_item("dialogues"))

    assert list_row_ids(editor.get("/admin/dialogues?search=station")) == [dialogue_id]


def test_unit_of_another_industry_is_ignored_as_a_filter(editor, catalogue):
    response = editor.get(f"/admin/words?industry_id={catalogue.dining.id}&unit_id={catalogue.free_unit.id}")

    assert "Nothing has been added yet." in response.text


def test_pages_cover_every_row_once(editor, catalogue, session_factory):
    word_ids = add_words(session_factory, catalogue.free_unit, PAGE_SIZE)

    pages = [list_row_ids(editor.get(f"/admin/words?page={page}")) for page in (1, 2)]

    assert len(pages[0]) == PAGE_SIZE
    assert pages[0] + pages[1] == [str(catalogue.free_word.id), *word_ids, str(catalogue.paid_word.id)]


@pytest.mark.parametrize("page", [-1, 10**30])
def test_page_out_of_range_shows_the_nearest_page(editor, catalogue, page):
    assert len(list_row_ids(editor.get(f"/admin/words?page={page}"))) == 2


@pytest.mark.parametrize(("position", "expected_index"), [(1, 0), (3, 2), (-5, 0), (10**30, 3)])
def test_word_moves_to_a_position(editor, catalogue, session_factory, position, expected_index):
    word_id = add_words(session_factory, catalogue.free_unit, 3)[0]
    list_url = f"/admin/words?industry_id={catalogue.hotels.id}&unit_id={catalogue.free_unit.id}"

    response = editor.post(f"/admin/words/{word_id}/move", {"position": position, "return_url": list_url})

    assert list_row_ids(response).index(word_id) == expected_index


@pytest.mark.parametrize(
    ("section", "draft_name"), [("industries", "dining"), ("units", "paid_unit"), ("dialogues", "paid_dialogue")]
)
def test_new_order_reaches_learners(editor, catalogue, learner, section, draft_name):
    draft = getattr(catalogue, draft_name)
    since = learner.get_content()["nextSince"]

    editor.post(f"/admin/{section}/{draft.id}/move", {"position": 1})

    assert find_item(learner.get_content(since=since)[section], draft)["sortOrder"] == 0


def test_dictionary_entries_of_a_headword_can_be_reordered(editor, create_item):
    verb_id = get_item_id(create_item("dictionary"))
    noun_id = get_item_id(create_item("dictionary", part_of_speech="noun"))

    editor.post(f"/admin/dictionary/{noun_id}/move", {"position": 1})

    assert list_row_ids(editor.get("/admin/dictionary?headword=go")) == [noun_id, verb_id]


def test_reordering_does_not_conflict_with_an_open_form(editor, other_editor, catalogue):
    url = f"/admin/units/{catalogue.paid_unit.id}"
    page = editor.get(url)
    other_editor.post(f"{url}/move", {"position": 1})

    submit_form(editor, page, {"title": "精算"}).raise_for_status()

    assert list_row_ids(editor.get("/admin/units"))[0] == str(catalogue.paid_unit.id)
