"""Stable ids for bundled content. Changing a key here orphans learners' progress."""

from uuid import UUID, uuid5

_NAMESPACE = UUID("6f1d3c52-8b47-4e0a-9c35-d2a7e41b90f8")


def derive_industry_id(slug: str) -> UUID:
    return uuid5(_NAMESPACE, f"industry/{slug}")


def derive_unit_id(industry_slug: str, title: str) -> UUID:
    return uuid5(_NAMESPACE, f"unit/{industry_slug}/{title}")


def derive_word_id(industry_slug: str, headword: str) -> UUID:
    return uuid5(_NAMESPACE, f"word/{industry_slug}/{headword.lower()}")


def derive_dialogue_id(industry_slug: str, slug: str) -> UUID:
    return uuid5(_NAMESPACE, f"dialogue/{industry_slug}/{slug}")


def derive_article_id(industry_slug: str, slug: str) -> UUID:
    return uuid5(_NAMESPACE, f"article/{industry_slug}/{slug}")


def derive_dictionary_entry_id(source: str, headword: str, part_of_speech: str | None) -> UUID:
    return uuid5(_NAMESPACE, f"dictionary/{source}/{headword}/{part_of_speech or ''}")
