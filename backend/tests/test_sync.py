from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from genba.models import Word
from genba.services import sync
from genba.services.catalogue_removal import remove_items
from tests.support.catalogue import edit_catalogue
from tests.support.learners import get_invalid_fields, log_in
from tests.support.sync_rows import EARLIER, LATER, build_bookmark, build_event, build_progress


def test_a_second_device_receives_the_pushed_rows_unchanged(client, learner, catalogue):
    rows = {
        "progress": [build_progress(catalogue.free_word.id)],
        "bookmarks": [build_bookmark(note='<b>"メモ"</b> \\ 😀\n')],
        "events": [build_event()],
    }
    learner.sync(**rows)

    response = log_in(client, learner.email).sync()

    assert {name: response[name] for name in rows} == rows


def test_times_are_returned_in_utc_with_three_fraction_digits(learner):
    event = build_event(startedAt="2027-01-10T09:00:00+09:00", updatedAt="2027-01-10T00:00:00.123999Z")

    [stored] = learner.sync(events=[event])["events"]

    assert (stored["startedAt"], stored["updatedAt"]) == ("2027-01-10T00:00:00.000Z", "2027-01-10T00:00:00.123Z")


def test_a_sync_with_nothing_new_is_empty_and_small(learner):
    cursor = learner.sync(events=[build_event()])["cursor"]

    response = learner.post("/sync", {"cursor": cursor})

    assert (response.json()["cursor"], response.json()["events"], response.json()["settings"]) == (cursor, [], None)
    assert len(response.content) < 1024


def test_a_retry_after_a_lost_response_stores_events_once(learner):
    events = [build_event() for _ in range(10)]
    first = learner.sync(events=events)

    retry = learner.sync(events=events)

    assert (len(retry["events"]), retry["cursor"]) == (10, first["cursor"])


def test_a_newer_event_replaces_the_stored_one(learner):
    event = build_event(durationSec=10)
    learner.sync(events=[event])

    assert learner.sync(events=[event | {"durationSec": 60, "updatedAt": LATER}])["events"][0]["durationSec"] == 60


def test_a_row_with_an_equal_timestamp_does_not_replace_the_stored_one(learner):
    bookmark = build_bookmark(note="first")
    learner.sync(bookmarks=[bookmark])

    assert learner.sync(bookmarks=[bookmark | {"note": "second"}])["bookmarks"] == [bookmark]


def test_a_stale_device_does_not_restore_a_deleted_bookmark(learner):
    bookmark = build_bookmark()
    deleted = bookmark | {"deletedAt": LATER, "updatedAt": LATER}
    learner.sync(bookmarks=[deleted])

    assert learner.sync(bookmarks=[bookmark])["bookmarks"] == [deleted]


def test_the_newest_of_duplicate_rows_in_one_request_is_stored(learner):
    bookmark = build_bookmark()

    assert learner.sync(bookmarks=[bookmark, bookmark | {"updatedAt": EARLIER}])["bookmarks"] == [bookmark]


def test_another_users_rows_are_not_returned(learner, other_learner, catalogue):
    learner.sync(
        progress=[build_progress(catalogue.free_word.id)], bookmarks=[build_bookmark()], events=[build_event()]
    )

    response = other_learner.sync()

    assert (response["progress"], response["bookmarks"], response["events"]) == ([], [], [])


def test_another_users_rows_cannot_be_overwritten_by_id(learner, other_learner, catalogue):
    rows = {"progress": build_progress(catalogue.free_word.id), "bookmarks": build_bookmark(), "events": build_event()}
    before = learner.sync(**{name: [row] for name, row in rows.items()})
    newer_rows = {name: [row | {"updatedAt": LATER, "userId": str(learner.id)}] for name, row in rows.items()}

    other_learner.sync(**newer_rows)

    assert learner.sync() == before


def test_a_settings_patch_changes_only_its_fields(learner):
    learner.sync(settings={"timezone": "Pacific/Honolulu", "dailyQuizLastDate": "2027-01-10"})

    settings = learner.sync(settings={"reminderEnabled": True})["settings"]

    assert (settings["timezone"], settings["dailyQuizLastDate"]) == ("Pacific/Honolulu", "2027-01-10")
    assert settings["reminderEnabled"] is True


def test_settings_are_returned_only_when_they_changed_after_the_cursor(learner):
    word_ids = [str(uuid4())]
    cursor = learner.sync()["cursor"]
    assert learner.sync(cursor=cursor, events=[build_event()])["settings"] is None

    learner.sync(settings={"excludedWordIds": word_ids})

    assert learner.sync(cursor=cursor)["settings"]["excludedWordIds"] == word_ids


def test_an_unchanged_setting_takes_no_revision(learner):
    settings = {"selectedIndustryIds": [str(uuid4())], "excludedWordIds": [], "dailyQuizLastDate": None}
    cursor = learner.sync(settings=settings)["cursor"]

    assert learner.sync(cursor=cursor, settings=settings)["cursor"] == cursor


def test_pages_end_on_revision_boundaries_and_cover_every_row(learner, monkeypatch):
    monkeypatch.setattr(sync, "PAGE_ROWS", 4)
    for _ in range(5):
        learner.sync(events=[build_event(), build_event()], bookmarks=[build_bookmark()])

    pages = [learner.sync()]
    while pages[-1]["hasMore"]:
        pages.append(learner.sync(cursor=pages[-1]["cursor"]))

    assert [len(page["events"]) + len(page["bookmarks"]) for page in pages] == [6, 6, 3]


def test_a_cursor_ahead_of_the_server_stores_the_rows_and_returns_everything(learner):
    cursor = learner.sync(events=[build_event()])["cursor"]

    response = learner.sync(cursor=cursor + 1, events=[build_event()])

    assert (response["isCursorAhead"], len(response["events"])) == (True, 2)
    assert response["settings"] is not None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("text", "a\x00b"),
        ("text", "\ud800"),
        ("text", "x" * 1001),
        ("kind", "sentence"),
        ("sourceId", "not-a-uuid"),
        ("updatedAt", "9999-12-31T23:59:59-23:00"),
        ("updatedAt", "0001-01-01T00:00:00+23:00"),
        ("updatedAt", "2027-01-10T00:00:00"),
        ("createdAt", 1_800_000_000),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_an_invalid_row_is_rejected_and_the_others_are_stored(learner, field, value):
    invalid, valid = build_bookmark(**{field: value}), build_bookmark()

    response = learner.sync(bookmarks=[invalid, valid])

    assert response["rejected"] == [{"collection": "bookmarks", "id": invalid["id"], "field": field}]
    assert response["bookmarks"] == [valid]


def test_progress_on_an_unknown_word_is_rejected(learner, catalogue):
    unknown, known = build_progress(uuid4()), build_progress(catalogue.free_word.id)

    response = learner.sync(progress=[unknown, known])

    assert response["rejected"] == [{"collection": "progress", "id": unknown["wordId"], "field": "wordId"}]
    assert response["progress"] == [known]


def test_progress_on_a_removed_word_is_stored(learner, catalogue, session_factory):
    with edit_catalogue(session_factory) as write:
        remove_items(write, Word, [catalogue.free_word.id])
    row = build_progress(catalogue.free_word.id)

    assert learner.sync(progress=[row])["progress"] == [row]


def test_an_invalid_setting_is_rejected_and_the_others_are_stored(learner):
    response = learner.sync(settings={"reminderTime": "25:00", "reminderEnabled": True})

    assert response["rejected"] == [{"collection": "settings", "id": "reminderTime", "field": "reminderTime"}]
    assert (response["settings"]["reminderTime"], response["settings"]["reminderEnabled"]) == ("20:00", True)


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"cursor": -1}, "cursor"),
        ({"cursor": 10**30}, "cursor"),
        ({"events": "none"}, "events"),
        ({"events": [build_event(id="7")]}, "events.0.id"),
        ({"events": [build_event() for _ in range(501)]}, "events"),
        ({"settings": []}, "settings"),
        ([], "body"),
    ],
)
def test_a_malformed_envelope_names_the_field(learner, body, field):
    response = learner.post("/sync", body)

    assert (response.status_code, get_invalid_fields(response)) == (422, [field])


def test_the_statement_count_does_not_depend_on_the_row_count(learner, executed_statements):
    def count_statements(row_count):
        cursor = learner.sync()["cursor"]
        executed_statements.clear()
        learner.sync(cursor=cursor, events=[build_event() for _ in range(row_count)])
        return len(executed_statements)

    assert count_statements(1) == count_statements(500)


def test_concurrent_requests_get_distinct_revisions_and_lose_no_row(learner):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: learner.sync(events=[build_event()]), range(16)))

    assert len({response["cursor"] for response in responses}) == 16
    assert len(learner.sync()["events"]) == 16
