from dataclasses import dataclass

import pytest

from genba.catalogue_files.word_rules import validate_word, validate_word_list


@dataclass
class Word:
    headword: str = "invoice"
    meanings_ja: tuple = ("請求書",)
    part_of_speech: str | None = None
    example_en: str | None = None
    example_ja: str | None = None
    tts_text: str | None = None


FOUR_WORDS = [Word(), Word("room", ("客室",)), Word("key", ("鍵",)), Word("towel", ("タオル",))]


def list_codes(free_words, paid_words):
    return [(index, problem.code) for index, problem in validate_word_list(free_words, paid_words)]


@pytest.mark.parametrize(
    "word",
    [
        Word(),
        Word("ROI", tts_text="R O I"),
        Word(example_en="We sent both invoices.", example_ja="送りました。"),
        Word("check in", part_of_speech="verb", example_en="I checked the group in.", example_ja="済みました。"),
    ],
)
def test_accepts_word(word):
    assert validate_word(word) == []


@pytest.mark.parametrize(
    ("word", "code", "is_blocking"),
    [
        (Word("?"), "headword_missing", True),
        (Word(meanings_ja=()), "meanings_missing", True),
        (Word(part_of_speech="article"), "part_of_speech_unknown", True),
        (Word("café"), "headword_not_ascii", False),
        (Word("one two three four five"), "headword_too_long", False),
        (Word("ROI"), "tts_text_missing", False),
        (Word("b/l"), "tts_text_missing", False),
        (Word(tts_text="インボイス"), "tts_text_not_ascii", False),
        (Word(example_en="Send the bill.", example_ja="送って。"), "example_lacks_headword", False),
        (Word(example_en="Send the invoice."), "example_incomplete", False),
    ],
)
def test_reports_word_problem(word, code, is_blocking):
    assert [(problem.code, problem.is_blocking) for problem in validate_word(word)] == [(code, is_blocking)]


def test_accepts_four_unrelated_words():
    assert list_codes(FOUR_WORDS, []) == []


def test_duplicate_headword_ignores_case():
    assert list_codes(FOUR_WORDS, [Word("Invoice", ("送り状",))]) == [(4, "headword_duplicate")]


def test_reports_duplicate_first_meaning():
    assert list_codes(FOUR_WORDS, [Word("bill", ("請求書",))]) == [(4, "first_meaning_duplicate")]


def test_reports_word_that_overlaps_too_many_others():
    assert list_codes(FOUR_WORDS, [Word("room key", ("客室の鍵",))]) == [(4, "too_few_distractors")]


def test_free_word_needs_free_distractors():
    assert list_codes(FOUR_WORDS[:1], FOUR_WORDS[1:]) == [(0, "too_few_free_distractors")]
