import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import load_workbook

from genba.services.catalogue_drafts import WordDraft
from genba.services.catalogue_write import get_catalogue_version
from genba.services.word_lists.columns import EDITABLE_COLUMNS, recognize_columns
from genba.services.word_lists.escaping import escape_cell, unescape_cell
from genba.services.word_lists.exporting import FileFormat, create_template, export_word_list
from tests.support.catalogue import change_item, save_drafts
from tests.support.word_lists import build_workbook, import_file, save_workbook

FORMULAS = ["=1+1", "+81", "-ish", "@desk", "\t=1+2", "＝SUM(A1)"]
CONVERTIBLE_TEXTS = ["true", "007", "24/7", "1e5", "50%", "May 1", "3月1日", "#N/A"]
OTHER_TEXTS = [
    "null",
    "401(k)",
    "'til",
    "'=1+1",
    "''7",
    '"Hi," he said; ok',
    "a|b",
    "two\r\nlines",
    "_x000D_x",
    "a\x01",
]


@pytest.fixture
def export_hotels(session_factory, catalogue):
    texts = [*FORMULAS, *CONVERTIBLE_TEXTS, *OTHER_TEXTS]
    drafts = [
        WordDraft(unit_id=catalogue.free_unit.id, headword=text, meanings_ja=[text], example_en=text, sort_order=index)
        for index, text in enumerate(texts)
    ]
    save_drafts(session_factory, *drafts)
    change_item(session_factory, catalogue.paid_unit, title=catalogue.free_unit.title)

    def export_hotels(file_format):
        with session_factory.begin() as session:
            return export_word_list(session, catalogue.hotels.id, file_format)

    return export_hotels


def read_version(session_factory):
    with session_factory.begin() as session:
        return get_catalogue_version(session)


def read_csv_rows(content):
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig"))))


@pytest.mark.parametrize("file_format", FileFormat)
def test_export_then_import_changes_nothing(export_hotels, session_factory, catalogue, file_format):
    version = read_version(session_factory)
    plan = import_file(session_factory, catalogue.hotels, export_hotels(file_format), remove_missing=True)
    assert (plan.errors, plan.modified_words, plan.missing_words) == ([], [], [])
    assert read_version(session_factory) == version


def test_an_exported_csv_saved_as_a_workbook_changes_nothing(export_hotels, session_factory, catalogue):
    content = save_workbook(build_workbook(*read_csv_rows(export_hotels(FileFormat.CSV))))
    plan = import_file(session_factory, catalogue.hotels, content)
    assert (plan.errors, plan.modified_words) == ([], [])


def test_csv_escapes_what_excel_would_run_or_convert(export_hotels):
    headwords = {row[1] for row in read_csv_rows(export_hotels(FileFormat.CSV))}
    assert {"'=1+1", "'+81", "'-ish", "'@desk", "'=1+2", *(f"'{text}" for text in CONVERTIBLE_TEXTS)} <= headwords


def test_a_workbook_has_only_text_cells(export_hotels):
    sheet = load_workbook(io.BytesIO(export_hotels(FileFormat.XLSX))).active
    assert {(cell.data_type, cell.number_format) for row in sheet for cell in row if cell.value} == {("s", "@")}


@given(st.text(alphabet="'=-1a ", max_size=4))
def test_unescaping_inverts_escaping(text):
    assert unescape_cell(escape_cell(text)) == text


def test_the_template_names_every_editable_column():
    [header] = read_csv_rows(create_template(FileFormat.CSV))
    assert tuple(recognize_columns(header).values()) == EDITABLE_COLUMNS
