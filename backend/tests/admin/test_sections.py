"""The rules of each section."""

from datetime import UTC, datetime

import pytest
import time_machine

from genba.services.catalogue_items import publish_due_articles
from tests.support.catalogue import find_item, list_ids
from tests.support.pages import get_item_id, list_field_errors, read_form, submit_form


@pytest.mark.parametrize("slug", ["hotels", "Real Estate"])
def test_industry_needs_a_valid_unused_slug(create_item, slug):
    assert list(list_field_errors(create_item("industries", slug=slug))) == ["slug"]


def test_industry_needs_a_group(create_item):
    assert list(list_field_errors(create_item("industries", parent_id=""))) == ["parent_id"]


def test_group_page_leads_to_a_new_industry_in_it(editor, catalogue):
    url = f"/admin/industries/new?parent_id={catalogue.services.id}"

    assert url in editor.get(f"/admin/industries/{catalogue.services.id}").text
    assert read_form(editor.get(url))["parent_id"] == str(catalogue.services.id)


def test_group_can_be_renamed(editor, catalogue):
    page = submit_form(editor, f"/admin/industries/{catalogue.services.id}", {"name_en": "Hospitality"})

    assert read_form(page.raise_for_status())["name_en"] == "Hospitality"


def test_refused_group_form_stays_a_group_form(editor):
    page = submit_form(editor, "/admin/industries/new?is_group=true")

    assert "<h1>New group</h1>" in page.text
    assert read_form(page)["is_group"] == "y"


def test_group_can_be_created(editor, new_item_values, learner):
    group_id = get_item_id(submit_form(editor, "/admin/industries/new?is_group=true", new_item_values["industries"]))

    assert next(row for row in learner.get_content()["industries"] if row["id"] == group_id)["parentId"] is None


def test_industry_cannot_become_a_group(editor, catalogue):
    response = submit_form(editor, f"/admin/industries/{catalogue.hotels.id}", {"parent_id": ""})

    assert list(list_field_errors(response)) == ["parent_id"]


def test_group_holds_no_units(create_item, catalogue):
    assert list(list_field_errors(create_item("units", industry_id=catalogue.services.id))) == ["industry_id"]


def test_unit_title_is_unique_in_its_industry(create_item, catalogue):
    assert list(list_field_errors(create_item("units", title=catalogue.free_unit.title))) == ["title"]


def test_freeing_a_unit_unlocks_its_words(editor, catalogue, learner):
    submit_form(editor, f"/admin/units/{catalogue.paid_unit.id}", {"is_free": "y"})

    assert find_item(learner.get_content()["words"], catalogue.paid_word)["isLocked"] is False


def test_unit_cannot_bring_a_duplicate_headword_into_an_industry(editor, create_item, catalogue):
    unit_page = create_item("units", industry_id=catalogue.dining.id)
    create_item("words", headword="invoice", unit_id=get_item_id(unit_page))

    response = submit_form(editor, unit_page, {"industry_id": catalogue.hotels.id})

    assert list_field_errors(response) == {"industry_id": "This industry already has “invoice”."}


def test_headword_is_unique_in_its_industry(create_item, learner):
    response = create_item("words", headword="Invoice")

    assert list(list_field_errors(response)) == ["headword"]
    assert len(learner.get_content()["words"]) == 2


@pytest.mark.parametrize("section", ["words", "dictionary"])
def test_full_width_headword_becomes_ascii(create_item, section):
    assert read_form(create_item(section, headword="ｆｒｏｎｔ　ｄｅｓｋ"))["headword"] == "front desk"


def test_word_cannot_be_added_to_a_removed_unit(editor, create_item, catalogue):
    editor.post(f"/admin/units/{catalogue.free_unit.id}/remove")

    assert list(list_field_errors(create_item("words"))) == ["unit_id"]


def test_word_is_not_restored_while_its_headword_is_taken(editor, create_item, catalogue, learner):
    url = f"/admin/words/{catalogue.free_word.id}"
    editor.post(f"{url}/remove")
    create_item("words", headword="vacancy")

    assert "Not restored." in editor.post(f"{url}/restore").text
    assert str(catalogue.free_word.id) not in list_ids(learner.get_content()["words"])


def test_word_is_not_restored_before_its_unit(editor, catalogue):
    editor.post(f"/admin/units/{catalogue.free_unit.id}/remove")

    assert "First restore" in editor.post(f"/admin/words/{catalogue.free_word.id}/restore").text


def test_distractors_are_chosen_by_headword(editor, catalogue, premium_learner):
    response = submit_form(editor, f"/admin/words/{catalogue.free_word.id}", {"distractors-1": "Invoice"})

    word = find_item(premium_learner.get_content()["words"], catalogue.free_word)
    assert word["distractorIds"] == [str(catalogue.paid_word.id)]
    assert read_form(response)["distractors-0"] == "invoice"


@pytest.mark.parametrize(
    "changes",
    [
        {"distractors-0": "unknown"},
        {"distractors-0": "invoice", "meanings_ja": "請求"},
        {"distractors-0": "invoice", "distractors-1": "invoice"},
    ],
)
def test_unusable_distractor_is_refused(create_item, changes):
    assert list(list_field_errors(create_item("words", **changes))) == ["distractors"]


def test_word_page_shows_its_warnings(create_item):
    assert "The example does not contain the headword." in create_item("words", example_en="No.", example_ja="否").text


def test_dialogue_needs_two_speakers(create_item):
    assert list(list_field_errors(create_item("dialogues", **{"lines-1-speaker": "Guest"}))) == ["lines"]


@pytest.mark.parametrize(
    ("action", "expected"), [("up:2", "ACB"), ("down:0", "BAC"), ("remove:0", "BC"), ("up:0", "ABC"), ("up:9", "ABC")]
)
def test_line_action_applies_when_the_dialogue_is_saved(editor, catalogue, learner, action, expected):
    def read_lines():
        lines = find_item(learner.get_content()["dialogues"], catalogue.free_dialogue)["lines"]
        return "".join(line["textEn"] for line in lines)

    page = submit_form(editor, f"/admin/dialogues/{catalogue.free_dialogue.id}", {"action": "add"})
    texts = {"lines-0-text_en": "A", "lines-1-text_en": "B", "lines-2-text_en": "C", "lines-2-text_ja": "シー"}
    page = submit_form(editor, page, texts | {"action": action})
    assert read_lines().startswith("Good evening.")

    submit_form(editor, page)

    assert read_lines() == expected


def test_line_action_keeps_the_form_stale(editor, other_editor, catalogue):
    url = f"/admin/dialogues/{catalogue.free_dialogue.id}"
    stale_page = editor.get(url)
    submit_form(other_editor, url, {"lines-0-text_en": "Theirs."})

    stale_page = submit_form(editor, stale_page, {"action": "down:0"})

    assert submit_form(editor, stale_page).status_code == 409


def test_article_preview_counts_words_without_saving(create_item, learner):
    response = create_item("articles", body="U.S. sales rose.\r\nThey fell—twice.", action="preview")

    assert "6 words" in response.text
    assert '<p class="english" lang="en">They fell—twice.</p>' in response.text
    assert len(learner.get_content()["articles"]) == 1


def test_new_article_is_published_at_once_by_default(create_item, learner):
    assert get_item_id(create_item("articles")) in list_ids(learner.get_content()["articles"])


def test_scheduled_article_appears_when_its_japan_time_passes(create_item, learner, session_factory):
    article_id = get_item_id(create_item("articles", published_at="2090-01-01T09:00"))

    def is_visible_at(time):
        with time_machine.travel(time, tick=False), session_factory.begin() as session:
            publish_due_articles(session)
        return article_id in list_ids(learner.get_content()["articles"])

    assert not is_visible_at(datetime(2089, 12, 31, 23, 59, tzinfo=UTC))
    assert is_visible_at(datetime(2090, 1, 1, tzinfo=UTC))


@pytest.mark.parametrize("time", ["0001-01-01T00:00", "9999-12-31T23:59", "2027-02-30T09:00"])
def test_impossible_publication_time_is_refused(create_item, time):
    assert list(list_field_errors(create_item("articles", published_at=time))) == ["published_at"]


def test_edited_dictionary_entry_answers_for_its_new_forms(editor, create_item, learner):
    page = create_item("dictionary")

    submit_form(editor, page, {"headword": "swim", "irregular_forms": "swam"})

    statuses = [learner.get(f"/dictionary/{form}").status_code for form in ("swims", "swam", "went")]
    assert statuses == [200, 200, 404]


def test_dictionary_entry_is_unique_per_part_of_speech(create_item):
    create_item("dictionary")

    assert list(list_field_errors(create_item("dictionary"))) == ["headword"]


def test_dictionary_edit_creates_no_catalogue_version(create_item, learner):
    since = learner.get_content()["nextSince"]

    create_item("dictionary").raise_for_status()

    assert learner.get_content()["nextSince"] == since
