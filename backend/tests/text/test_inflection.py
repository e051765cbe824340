import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from genba.text.inflection import generate_forms
from genba.text.parts_of_speech import DICTIONARY_PARTS_OF_SPEECH


@pytest.mark.parametrize(
    ("headword", "part_of_speech", "form"),
    [
        ("subsidiary", "noun", "subsidiaries"),
        ("survey", "noun", "surveys"),
        ("tax", "noun", "taxes"),
        ("analysis", "noun", "analyses"),
        ("chairman", "noun", "chairmen"),
        ("criterion", "noun", "criteria"),
        ("no-show", "noun", "no-shows"),
        ("check-in", "noun", "check-ins"),
        ("runner-up", "noun", "runners-up"),
        ("bill of lading", "noun", "bills of lading"),
        ("room rate", "noun", "room rates"),
        ("KPI", "noun", "kpis"),
        ("PO", "noun", "pos"),
        ("401(k)", "noun", "401(k"),
        ("shareholders’ equity", "noun", "shareholders equity"),
        ("go", "verb", "went"),
        ("go", "verb", "goes"),
        ("be", "auxiliary", "were"),
        ("underwrite", "verb", "underwritten"),
        ("ship", "verb", "shipped"),
        ("quit", "verb", "quitting"),
        ("refer", "verb", "referred"),
        ("cancel", "verb", "canceled"),
        ("cancel", "verb", "cancelled"),
        ("apply", "verb", "applied"),
        ("tie", "verb", "tying"),
        ("agree", "verb", "agreeing"),
        ("panic", "verb", "panicked"),
        ("check in", "verb", "checked in"),
        ("back up", "verb", "backed up"),
        ("apply for", "verb", "applied for"),
        ("speed up", "verb", "sped up"),
        ("bring forward", "verb", "brought forward"),
        ("double-check", "verb", "double-checked"),
        ("cold call", "verb", "cold calling"),
        ("take a message", "phrase", "took a message"),
        ("raise one's hand", "phrase", "raised her hand"),
        ("good", "adjective", "better"),
        ("well", "adverb", "better"),
        ("big", "adjective", "biggest"),
        ("busy", "adjective", "busier"),
        ("lively", "adjective", "livelier"),
        ("invoice", None, "invoiced"),
    ],
)
def test_generates_form(headword, part_of_speech, form):
    assert form in generate_forms(headword, part_of_speech)


@pytest.mark.parametrize(
    ("headword", "part_of_speech", "unrelated_word"),
    [
        ("be", "verb", "bed"),
        ("see", "verb", "seed"),
        ("hop", "verb", "hoping"),
        ("a", "noun", "as"),
        ("IT", "noun", "its"),
        ("ha", "abbreviation", "has"),
        ("book", "noun", "booked"),
    ],
)
def test_does_not_generate_unrelated_word(headword, part_of_speech, unrelated_word):
    assert unrelated_word not in generate_forms(headword, part_of_speech)


def test_adds_given_irregular_forms():
    assert "cacti" in generate_forms("cactus", "noun", ["Cacti"])


@settings(max_examples=300)
@given(st.text(alphabet="abesyIT -'/.1", max_size=12), st.sampled_from([None, *DICTIONARY_PARTS_OF_SPEECH]))
def test_forms_are_distinct_and_start_with_the_headword(headword, part_of_speech):
    forms = generate_forms(headword, part_of_speech)

    assert forms[0] == headword.lower()
    assert len(forms) == len(set(forms))
