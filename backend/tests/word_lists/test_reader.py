import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from genba.services.word_lists import limits
from genba.services.word_lists.problems import WordListFileError
from genba.services.word_lists.reader import read_word_list
from tests.support.word_lists import build_workbook, list_problems, save_workbook

CLEAN_TEXT = "headword,meanings_ja\nvacancy,空室\nthird floor,髙層階Ⅲ|10㎝\n"
EXPECTED_CELLS = [
    {"headword": "vacancy", "meanings_ja": "空室"},
    {"headword": "third floor", "meanings_ja": "髙層階Ⅲ|10㎝"},
]


def read_cells(content):
    return [row.cells for row in read_word_list(content.encode() if isinstance(content, str) else content).rows]


def read_file_problem(content):
    with pytest.raises(WordListFileError) as error:
        read_word_list(content)
    return error.value.problem


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp932"])
def test_each_encoding_gives_the_same_rows(encoding):
    assert read_cells(CLEAN_TEXT.encode(encoding)) == EXPECTED_CELLS


@pytest.mark.parametrize(
    "text",
    [
        CLEAN_TEXT.replace(",", ";"),
        CLEAN_TEXT.replace(",", "\t"),
        CLEAN_TEXT.replace("\n", "\r\n"),
        CLEAN_TEXT.replace("\n", "\n\n,\n"),
        CLEAN_TEXT.replace(",", " \u3000, \xa0").replace("d f", "d  f").replace("|", " ｜ "),
        "ホテル単語集, 2027年版\n\n" + CLEAN_TEXT,
        CLEAN_TEXT.replace("headword,meanings_ja", "HEADWORD,Meanings JA"),
        CLEAN_TEXT.replace("headword,meanings_ja", "英単語（必須）,意味"),
        CLEAN_TEXT.replace("vacancy", "ｖａｃａｎｃｙ"),
        CLEAN_TEXT.replace("third", "headword,meanings_ja\nthird"),
        'ID,意味,メモ,英単語\n1,空室,確認済み,vacancy\n2,"髙層階Ⅲ\n10㎝",,third floor\n',
        "英単語,意味1,意味2\nvacancy,空室\nthird floor,髙層階Ⅲ,10㎝\n",
    ],
)
def test_each_layout_gives_the_same_rows(text):
    assert read_cells(text) == EXPECTED_CELLS


def test_a_workbook_with_a_title_and_a_notes_sheet_gives_the_same_rows():
    workbook = build_workbook(
        ["単語集"], [], [None, "英単語", "意味"], *([None, *row.values()] for row in EXPECTED_CELLS)
    )
    workbook.create_sheet("メモ", 0).append(["更新日", date(2027, 1, 4)])
    assert read_cells(save_workbook(workbook)) == EXPECTED_CELLS


@pytest.mark.parametrize("headword", ["null", "NA", "TRUE", "401(k)", "007", "'til"])
def test_a_headword_stays_text(headword):
    assert read_cells(f"word,meaning\n{headword},意味の例")[0]["headword"] == headword


@pytest.mark.parametrize(("value", "expected"), [(True, "TRUE"), (911, "911"), (3.5, "3.5")])
def test_a_boolean_or_number_cell_is_read_as_excel_shows_it(value, expected):
    content = save_workbook(build_workbook(["word", "meaning"], [value, "例"]))
    assert read_cells(content)[0]["headword"] == expected


@pytest.mark.parametrize("value", [date(2027, 7, 24), "#NAME?"])
def test_a_cell_that_excel_converted_is_reported(value):
    word_list = read_word_list(save_workbook(build_workbook(["word", "meaning"], [value, "年中無休"])))
    assert list_problems(word_list.problems) == [(2, "headword", "cell_converted")]


def test_a_curly_apostrophe_in_a_headword_is_straightened():
    assert read_cells("word,meaning\nchef’s table,特別席")[0]["headword"] == "chef's table"


def test_japanese_parts_of_speech_are_recognized():
    assert read_cells("英単語,品詞\nbook,他動詞")[0]["part_of_speech"] == "verb"


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("英語,日本語", ["headword", "meanings_ja"]),
        ("英単語,意味,例文,和訳", ["headword", "meanings_ja", "example_en", "example_ja"]),
        ("例文,訳,英単語,訳", ["example_en", "example_ja", "headword", "meanings_ja"]),
    ],
)
def test_a_translation_column_is_recognized_by_its_neighbors(header, expected):
    assert read_word_list(f"{header}\na,b".encode()).columns == expected


def test_rows_are_numbered_as_in_excel():
    word_list = read_word_list('title\n\nword,meaning\na,"一\n二"\nb,三'.encode())
    assert [row.number for row in word_list.rows] == [4, 5]


def test_an_unquoted_separator_is_reported():
    word_list = read_word_list("word,meaning\nfee,3,800円".encode())
    assert list_problems(word_list.problems) == [(2, None, "too_many_cells")]


def test_an_unclosed_quote_is_reported_at_its_row():
    problem = read_file_problem('word,meaning\na,"一\nb,二\n'.encode())
    assert (problem.code, problem.row_number) == ("quote_unbalanced", 2)


def test_unrecognized_columns_are_named():
    problem = read_file_problem("題名\n表;裏\nvacancy;空室".encode())
    assert (problem.code, problem.parameters) == ("columns_unrecognized", {"names": "表, 裏"})


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "file_empty"),
        (b"word,meaning\n", "file_empty"),
        (b"word,meaning,headword\na,b,c", "column_duplicate"),
        (b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR\xff", "file_unreadable"),
        (b"PK\x03\x04 truncated", "file_unreadable"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "workbook_unsupported"),
    ],
)
def test_an_unusable_file_is_refused_with_its_cause(content, expected_code):
    assert read_file_problem(content).code == expected_code


def test_a_workbook_with_two_word_lists_is_refused():
    workbook = build_workbook(["word", "meaning"], ["a", "一"])
    workbook.copy_worksheet(workbook.active)
    assert read_file_problem(save_workbook(workbook)).code == "sheet_ambiguous"


def test_the_row_limit_is_inclusive():
    content = b"word,meaning\n" + b"a,b\n" * limits.MAXIMUM_ROW_COUNT
    assert len(read_word_list(content).rows) == limits.MAXIMUM_ROW_COUNT
    assert read_file_problem(content + b"a,b\n").code == "too_many_rows"


def test_a_file_above_the_size_limit_is_refused():
    assert read_file_problem(b"a" * (limits.MAXIMUM_FILE_BYTES + 1)).code == "file_too_large"


def test_a_workbook_above_the_unpacked_size_limit_is_refused():
    output = io.BytesIO(save_workbook(build_workbook(["word", "meaning"], ["a", "一"])))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/media/image.bmp", bytes(limits.MAXIMUM_UNPACKED_MEBIBYTES * limits.BYTES_PER_MEBIBYTE))
    assert read_file_problem(output.getvalue()).code == "workbook_too_large"
