import pytest

from genba.text.coverage import count_vocabulary, measure_coverage
from genba.text.lookup import list_candidate_forms, resolve_forms
from genba.text.occurrences import TokenizedText


@pytest.mark.parametrize(
    ("query", "known_form"),
    [
        ("Company’s", "company"),
        ("didn't", "did"),
        ("won't", "will"),
        ("they're", "they"),
        ("on-site", "on site"),
        ("e-mail", "email"),
        ("check in", "check-in"),
        ("café", "cafe"),
        ("organised", "organized"),
        ("labour", "labor"),
        ("centres", "centers"),
    ],
)
def test_resolves_query_to_known_form(query, known_form):
    assert resolve_forms(query, {known_form}).whole_forms == (known_form,)
    assert known_form in list_candidate_forms(query)


def test_contraction_precedes_its_base():
    assert resolve_forms("it's", {"it", "it's"}).whole_forms == ("it's", "it")


def test_known_word_ignores_spelling_variants():
    assert resolve_forms("re-sign", {"re-sign", "resign"}).whole_forms == ("re-sign",)


def test_known_hyphenated_word_has_no_components():
    assert resolve_forms("know-how", {"know-how", "know", "how"}).component_forms == ()


def test_multi_word_term_resolves_its_content_words():
    assert resolve_forms("bill of lading", {"bill of lading", "bill", "of"}).component_forms == ("bill",)


def test_compound_with_an_unknown_component_is_incomplete():
    assert not resolve_forms("family-run", {"family"}).is_complete


def test_vocabulary_excludes_names_and_numbers():
    assert count_vocabulary(["Tanaka paid 3.5% on the 2nd iPhone, the end."]) == {
        "paid": 1,
        "on": 1,
        "the": 2,
        "end": 1,
    }


def test_coverage_counts_every_occurrence():
    coverage = measure_coverage(count_vocabulary(["the folio, the folio, the end"]), {"the", "end"})

    assert (coverage.covered_token_count, coverage.missing_words) == (4, {"folio": 2})


def test_occurrence_matches_whole_tokens_only():
    assert not TokenizedText("The billing team").contains_any_form(["bill"])


def test_occurrence_matches_a_possessive():
    assert TokenizedText("The front desk’s phone").contains_any_form(["front desk"])
