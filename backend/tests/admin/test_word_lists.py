import re

import pytest
import time_machine

from genba.admin.translation import Language, Translator, load_messages
from genba.admin.word_lists.preview import PreviewTab
from genba.clock import get_current_time
from genba.services.editing.pagination import PAGE_SIZE
from genba.services.word_lists.columns import Column, recognize_columns
from genba.services.word_lists.problems import ImportProblemCode
from genba.services.word_lists.uploads import UPLOAD_LIFETIME
from tests.support.catalogue import change_item
from tests.support.word_lists import load_live_words

WORD_LIST = "英単語,意味\nsuite,続き部屋\nvacancy,空き部屋\n"


@pytest.fixture
def industry_url(catalogue):
    return f"/admin/industries/{catalogue.hotels.id}"


@pytest.fixture
def upload_file(editor, industry_url):
    return lambda text, name="words.csv": editor.post(f"{industry_url}/import", files={"file": (name, text.encode())})


def confirm_preview(editor, preview, **fields):
    fingerprint = re.search(r'name="fingerprint" value="(\w+)"', preview.text)[1]
    return editor.post(preview.url, {"fingerprint": fingerprint, **fields})


def build_word_list(row_count):
    return "word,meaning\n" + "".join(f"word{index},意味{index}番\n" for index in range(row_count))


def test_a_preview_saves_nothing(upload_file, session_factory):
    assert "<ins>空き部屋</ins>" in upload_file(WORD_LIST).text
    assert load_live_words(session_factory)["vacancy"].meanings_ja == ["空室"]


def test_confirming_applies_the_preview_in_the_editors_name(editor, upload_file, session_factory):
    response = confirm_preview(editor, upload_file(WORD_LIST))
    assert "1 added, 1 changed, 0 restored, 0 removed" in response.text
    assert load_live_words(session_factory)["suite"].edited_by == editor.id


@pytest.mark.parametrize(("text", "section"), [(WORD_LIST, "units"), ("英単語,意味\nvacancy,空き部屋", "words")])
def test_confirming_opens_the_new_units_or_else_the_words(editor, upload_file, catalogue, text, section):
    response = confirm_preview(editor, upload_file(text))
    assert str(response.url).endswith(f"/admin/{section}?industry_id={catalogue.hotels.id}")


def test_missing_words_are_removed_on_request(editor, upload_file, session_factory):
    confirm_preview(editor, upload_file(WORD_LIST), remove_missing="true")
    assert load_live_words(session_factory).keys() == {"suite", "vacancy"}


@pytest.mark.parametrize("word_name", ["free_word", "paid_word"])
def test_a_change_after_the_preview_needs_a_new_confirmation(
    editor, upload_file, session_factory, catalogue, word_name
):
    preview = upload_file(WORD_LIST)
    change_item(session_factory, getattr(catalogue, word_name), meanings_ja=["別の意味"])
    updated_preview = confirm_preview(editor, preview, remove_missing="true")
    assert "changed while you were reviewing" in updated_preview.text
    assert load_live_words(session_factory).keys() == {"vacancy", "invoice"}
    assert "Imported" in confirm_preview(editor, updated_preview).text


def test_a_change_to_another_industry_leaves_the_preview_valid(editor, upload_file, session_factory, catalogue):
    preview = upload_file(WORD_LIST)
    change_item(session_factory, catalogue.dining, name_en="Restaurants")
    assert "Imported" in confirm_preview(editor, preview).text


def test_an_upload_is_applied_once(editor, upload_file):
    preview = upload_file(WORD_LIST)
    confirm_preview(editor, preview)
    assert "already been imported" in confirm_preview(editor, preview).text


def test_an_upload_expires(editor, upload_file):
    preview = upload_file(WORD_LIST)
    with time_machine.travel(get_current_time() + UPLOAD_LIFETIME):
        assert "has expired" in editor.get(preview.url).text


def test_an_upload_belongs_to_its_editor(upload_file, other_editor, session_factory):
    confirm_preview(other_editor, upload_file(WORD_LIST))
    assert "suite" not in load_live_words(session_factory)


def test_a_preview_with_errors_cannot_be_confirmed(upload_file):
    preview = upload_file("word,meaning\nsuite,\n")
    assert "Enter at least one meaning." in preview.text
    assert 'name="fingerprint"' not in preview.text


def test_unrecognized_columns_are_named_beside_the_template(upload_file):
    response = upload_file("表,裏\nsuite,続き部屋")
    assert response.status_code == 422
    assert re.search(r'表, 裏.*</p>\s*<a href="/admin/word-list-template"', response.text)


@pytest.mark.parametrize("tab", PreviewTab)
def test_markup_is_html_escaped(editor, upload_file, tab):
    preview = upload_file("word,meaning,unit,<b>\n<b>x,<b>,<b>\nvacancy,<b>,<b>\nkey,,", name="<b>.csv")
    page = editor.get(preview.url, params={"tab": tab}).text
    assert "&lt;b&gt;" in page
    assert "<b>" not in page


def test_a_long_preview_is_paged(editor, upload_file):
    page = editor.get(upload_file(build_word_list(PAGE_SIZE + 1)).url, params={"tab": "added", "page": 2}).text
    assert re.findall(r">(word\d+)<", page) == [f"word{PAGE_SIZE}"]


def test_a_preview_runs_a_fixed_number_of_queries(editor, upload_file, executed_statements):
    statement_counts = []
    for url in [upload_file(build_word_list(row_count)).url for row_count in (1, 80)]:
        executed_statements.clear()
        editor.get(url).raise_for_status()
        statement_counts.append(len(executed_statements))
    assert statement_counts[0] == statement_counts[1]


@pytest.mark.parametrize("file_format", ["xlsx", "csv", "tsv"])
def test_a_downloaded_export_previews_without_changes(editor, industry_url, file_format):
    download = editor.get(f"{industry_url}/export", params={"format": file_format})
    assert f"hotels-words.{file_format}" in download.headers["content-disposition"]
    assert "matches the stored list" in editor.post(f"{industry_url}/import", files={"file": download.content}).text


def test_an_export_needs_an_editor(client, industry_url):
    assert client.get(f"{industry_url}/export").url.path == "/admin/login"


def test_every_problem_has_a_message():
    assert {f"word_list_problems.{code}" for code in ImportProblemCode} <= load_messages().keys()


@pytest.mark.parametrize("language", Language)
def test_the_displayed_column_names_are_recognized_as_headers(language):
    names = [Translator(language)(f"word_lists.columns.{column}") for column in Column]
    assert list(recognize_columns(names).values()) == list(Column)
