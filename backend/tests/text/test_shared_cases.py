"""The rules that the app also implements, tested against the cases that both sides share."""

import json
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from genba.text.distractors import has_enough_distractors, is_usable_distractor
from genba.text.tokenizer import count_tokens, list_lookup_forms, normalize_term

CASE_DIRECTORY = Path(__file__).resolve().parents[3] / "test-cases"


def parametrize_cases(file_name):
    cases = json.loads((CASE_DIRECTORY / file_name).read_text(encoding="utf-8"))["cases"]
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])


@parametrize_cases("tokens.json")
def test_text_splits_into_the_expected_lookup_forms(case):
    assert list_lookup_forms(case["text"]) == case["tokens"]


@parametrize_cases("tokens.json")
def test_token_count_equals_the_number_of_lookup_forms(case):
    assert count_tokens(case["text"]) == len(case["tokens"])


@settings(max_examples=200)
@given(st.text())
def test_normalization_is_idempotent(text):
    assert normalize_term(normalize_term(text)) == normalize_term(text)


@parametrize_cases("distractors.json")
def test_a_distractor_is_usable_unless_the_meanings_overlap(case):
    assert is_usable_distractor(case["wordMeanings"], case["candidateMeanings"]) is case["isUsable"]


@parametrize_cases("distractors.json")
def test_distractor_overlap_is_symmetric(case):
    assert is_usable_distractor(case["candidateMeanings"], case["wordMeanings"]) is case["isUsable"]


def test_three_unrelated_candidates_are_enough():
    assert has_enough_distractors(["請求書"], [["予約"], ["客室"], ["朝食"]])


def test_candidates_that_overlap_each_other_count_once():
    assert not has_enough_distractors(["請求書"], [["予約"], ["予約確認"], ["朝食"]])
