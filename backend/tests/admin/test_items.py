"""Behaviour that all six sections share."""

import html
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.processes import wait_until
from genba.admin.app import SECTIONS
from tests.support.locks import block_writes, count_blocked_connections
from tests.support.pages import get_item_id, list_field_errors, list_row_ids, read_form, submit_form

MARKUP = """"'></textarea><script>x</script>{{7*7}}"""
TEXT_FIELDS = {
    "industries": ["name_en", "name_ja", "search_aliases"],
    "units": ["title"],
    "words": ["headword", "meanings_ja", "example_en", "example_ja", "tts_text"],
    "dialogues": ["title", "scene", "lines-0-speaker", "lines-0-text_en", "lines-0-text_ja", "lines-0-tts_text"],
    "articles": ["title", "title_ja", "body"],
    "dictionary": ["headword", "definitions_ja", "irregular_forms"],
}

pytestmark = pytest.mark.parametrize("section", TEXT_FIELDS)


@pytest.fixture
def name_field(section):
    return TEXT_FIELDS[section][0]


@pytest.fixture
def item_url(create_item, section):
    response = create_item(section)
    assert "Saved." in response.text
    return response.url.path


def test_created_item_has_the_typed_values(editor, section, item_url, new_item_values):
    expected = {name: str(value) for name, value in new_item_values[section].items() if name != "slug"}

    assert expected.items() <= read_form(editor.get(item_url)).items()


def test_edit_records_who_made_it(editor, other_editor, section, item_url, name_field):
    submit_form(other_editor, item_url, {name_field: "renamed"})

    assert read_form(editor.get(item_url))[name_field] == "renamed"
    assert "other-editor@example.com" in editor.get(item_url).text
    assert "other-editor@example.com" in editor.get(f"/admin/{section}").text


def test_saving_an_unchanged_form_records_no_change(editor, other_editor, item_url):
    assert "Saved." in submit_form(other_editor, item_url).text
    assert "other-editor@example.com" not in editor.get(item_url).text


def test_failed_form_keeps_what_was_typed(create_item, section, name_field, new_item_values):
    response = create_item(section, **{name_field: "x" * 300})

    expected = {name: str(value) for name, value in new_item_values[section].items()} | {name_field: "x" * 300}
    assert response.status_code == 422
    assert list(list_field_errors(response)) == [name_field]
    assert expected.items() <= read_form(response).items()


@pytest.mark.parametrize("value", ["", "\0", "?" * 40_000], ids=["empty", "nul", "long"])
def test_bad_value_in_every_field_is_reported(editor, section, value):
    page = editor.get(f"/admin/{section}/new")

    response = submit_form(editor, page, {name: value for name in read_form(page) if name != "csrf_token"})

    assert response.status_code == 422
    assert list_field_errors(response)


def test_markup_is_html_escaped(editor, create_item, section):
    form_page = create_item(section, **dict.fromkeys(TEXT_FIELDS[section], MARKUP))
    list_page = editor.get(f"/admin/{section}", params={"search": MARKUP})

    assert {read_form(form_page)[name] for name in TEXT_FIELDS[section]} == {MARKUP}
    assert list_row_ids(list_page) == [get_item_id(form_page)]
    for page in (form_page, list_page, editor.get("/admin/")):
        assert "<script>x" not in page.text


@pytest.fixture
def conflict_page(editor, other_editor, item_url, name_field):
    stale_page = editor.get(item_url)
    submit_form(other_editor, item_url, {name_field: "theirs"})
    return submit_form(editor, stale_page, {name_field: "mine"})


def test_stale_edit_is_refused(editor, conflict_page, item_url, name_field):
    assert conflict_page.status_code == 409
    assert read_form(editor.get(item_url))[name_field] == "theirs"


def test_conflict_page_shows_both_versions(conflict_page, name_field):
    assert "other-editor@example.com changed this item" in html.unescape(conflict_page.text)
    assert "<td>theirs</td>" in conflict_page.text
    assert read_form(conflict_page)[name_field] == "mine"


def test_only_the_first_of_two_simultaneous_saves_is_stored(
    editor, other_editor, session_factory, section, item_url, name_field
):
    saves = [(editor, editor.get(item_url), "first"), (other_editor, other_editor.get(item_url), "second")]
    model = next(candidate.item_type.model for candidate in SECTIONS if candidate.name == section)
    requests = []

    with ThreadPoolExecutor() as executor, block_writes(session_factory, model):
        for author, page, name in saves:
            requests.append(executor.submit(submit_form, author, page, {name_field: name}))
            wait_until(lambda: count_blocked_connections(session_factory) == len(requests))

    assert [request.result().status_code for request in requests] == [200, 409]
    assert read_form(editor.get(item_url))[name_field] == "first"


def test_saving_the_conflict_page_overwrites(editor, conflict_page, item_url, name_field):
    submit_form(editor, conflict_page)

    assert read_form(editor.get(item_url))[name_field] == "mine"


def test_edit_of_a_removed_item_is_refused(editor, other_editor, item_url, name_field):
    stale_page = editor.get(item_url)
    other_editor.post(f"{item_url}/remove")

    response = submit_form(editor, stale_page, {name_field: "mine"})

    assert response.status_code == 409
    assert read_form(response)[name_field] == "mine"


def test_removed_item_moves_to_the_removed_list(editor, section, item_url):
    item_id = get_item_id(editor.post(f"{item_url}/remove"))

    assert item_id not in list_row_ids(editor.get(f"/admin/{section}"))
    assert list_row_ids(editor.get(f"/admin/{section}?status=removed")) == [item_id]


def test_restored_item_is_listed_again(editor, section, item_url):
    editor.post(f"{item_url}/remove")

    item_id = get_item_id(editor.post(f"{item_url}/restore"))

    assert item_id in list_row_ids(editor.get(f"/admin/{section}"))


def test_list_query_count_is_independent_of_the_row_count(
    editor, create_item, catalogue, section, item_url, name_field, executed_statements
):
    def count_queries(path):
        executed_statements.clear()
        editor.get(path).raise_for_status()
        return len(executed_statements)

    paths = [f"/admin/{section}", f"/admin/{section}?industry_id={catalogue.hotels.id}", "/admin/"]
    initial_counts = [count_queries(path) for path in paths]
    for number in range(3):
        create_item(section, **{name_field: f"item {number}", "slug": f"item-{number}"}).raise_for_status()

    assert [count_queries(path) for path in paths] == initial_counts
    assert max(initial_counts[:2]) <= 5
