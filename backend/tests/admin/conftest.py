import pytest

from tests.support.editors import sign_in_editor
from tests.support.pages import submit_form


@pytest.fixture
def editor(client, session_factory):
    return sign_in_editor(client, session_factory)


@pytest.fixture
def other_editor(client, session_factory):
    return sign_in_editor(client, session_factory, "other-editor@example.com")


@pytest.fixture
def new_item_values(catalogue):
    """The form values of a valid new item, by section."""
    industry_id = catalogue.hotels.id
    return {
        "industries": {
            "name_ja": "不動産",
            "name_en": "Real Estate",
            "icon_name": "house",
            "parent_id": catalogue.services.id,
            "slug": "real-estate",
        },
        "units": {"title": "客室", "industry_id": industry_id},
        "words": {"headword": "lobby", "meanings_ja": "ロビー", "unit_id": catalogue.free_unit.id},
        "dialogues": {
            "title": "道案内",
            "industry_id": industry_id,
            "scene": "ロビー",
            "is_free": "y",
            "lines-0-speaker": "Guest",
            "lines-0-text_en": "Where is the station?",
            "lines-0-text_ja": "駅はどこですか。",
            "lines-1-speaker": "Clerk",
            "lines-1-text_en": "Across the street.",
            "lines-1-text_ja": "通りの向かいです。",
        },
        "articles": {
            "title": "Lobbies",
            "title_ja": "ロビー",
            "industry_id": industry_id,
            "level": 2,
            "body": "Hi all.",
        },
        "dictionary": {"headword": "go", "part_of_speech": "verb", "definitions_ja": "行く", "irregular_forms": "went"},
    }


@pytest.fixture
def create_item(editor, new_item_values):
    """Submit a section's form for a new item, and return the page that follows."""
    return lambda section, **changes: submit_form(editor, f"/admin/{section}/new", new_item_values[section] | changes)
