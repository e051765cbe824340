import pytest

from genba.services.pronunciations import Pronunciation, Pronunciations

PRONUNCIATIONS = Pronunciations(
    [
        Pronunciation("IT", "I T"),
        Pronunciation("KPI", "K P I"),
        Pronunciation("mg", "milligrams"),
        Pronunciation("401(k)", "four oh one K"),
        Pronunciation("lead", "led"),
        Pronunciation("lead time", "leed time"),
        Pronunciation("datum", "daytum"),
        Pronunciation("suppository", "suh pozza tory"),
        Pronunciation("live", "lyve"),
        Pronunciation("rebook", "ree-book", is_verb=True),
        Pronunciation("aggregate", "aggra gate", is_verb=True),
        Pronunciation("debug", "dee bug", is_verb=True),
        Pronunciation("close out", "cloze out", is_verb=True),
        Pronunciation("tear down", "tair down", is_verb=True),
    ]
)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("Ask IT about it.", "Ask I T about it."),
        ("Take 5mg daily.", "Take 5 milligrams daily."),
        ("AUDIT the ITEM.", "AUDIT the ITEM."),
        ("Open a 401(k).", "Open a four oh one K."),
        ("Lead time is short.", "leed time is short."),
    ],
)
def test_longest_whole_headword_is_replaced(sentence, expected):
    assert PRONUNCIATIONS.apply(sentence) == expected


@pytest.mark.parametrize(
    ("form", "expected"),
    [
        ("KPIs", "K P I's"),
        ("suppositories", "suh pozza tory's"),
        ("rebooked", "ree-booked"),
        ("aggregating", "aggra gating"),
        ("debugged", "dee bugged"),
        ("closes out", "clozes out"),
    ],
)
def test_regular_inflected_form_is_replaced(form, expected):
    assert PRONUNCIATIONS.apply(form) == expected


@pytest.mark.parametrize("form", ["data", "tore down"])
def test_irregular_form_is_unchanged(form):
    assert PRONUNCIATIONS.apply(form) == form


def test_only_a_verb_has_verb_forms():
    assert PRONUNCIATIONS.apply("living") == "living"
