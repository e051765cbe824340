"""Devices that hold data which a restore from backup removed from the server."""

import pytest
from typer.testing import CliRunner

from genba.cli import app
from genba.models import Base
from genba.services import sync
from tests.support.catalogue import change_item, find_item, list_ids
from tests.support.sync_rows import build_event


@pytest.fixture
def create_backup(engine, database_url):
    """Copy all rows, and return a function that restores them by the documented procedure."""
    tables = Base.metadata.sorted_tables

    def create_backup():
        with engine.connect() as connection:
            rows_by_table = {table: connection.execute(table.select()).mappings().all() for table in tables}

        def restore_backup():
            with engine.begin() as connection:
                for table in reversed(tables):
                    connection.execute(table.delete())
                for table, rows in rows_by_table.items():
                    if rows:
                        connection.execute(table.insert(), [dict(row) for row in rows])
            assert CliRunner().invoke(app, ["mark-restored"], env={"DATABASE_URL": database_url}).exit_code == 0

        return restore_backup

    return create_backup


def push_events(learner, count):
    """Push each event in a revision of its own, and return the last cursor."""
    return [learner.sync(events=[build_event()]) for _ in range(count)][-1]["cursor"]


def test_a_lost_cursor_is_detected_after_other_devices_have_synced(learner, create_backup):
    restore_backup = create_backup()
    lost_cursor = push_events(learner, 2)
    restore_backup()
    push_events(learner, 3)

    response = learner.sync(cursor=lost_cursor)

    assert (response["isCursorAhead"], len(response["events"])) == (True, 3)


def test_a_cursor_within_the_backup_stays_valid(learner, create_backup):
    cursor = push_events(learner, 2)
    create_backup()()
    event = build_event()

    response = learner.sync(cursor=cursor, events=[event])

    assert (response["isCursorAhead"], list_ids(response["events"])) == (False, [event["id"]])


def test_a_lost_cursor_is_detected_when_one_backup_is_restored_twice(learner, create_backup):
    restore_backup = create_backup()
    restore_backup()
    lost_cursor = push_events(learner, 1)
    restore_backup()
    push_events(learner, 2)

    assert learner.sync(cursor=lost_cursor)["isCursorAhead"] is True


def test_a_lost_cursor_is_detected_after_a_later_backup_is_restored(learner, create_backup):
    restore_first_backup = create_backup()
    lost_cursor = push_events(learner, 1)
    restore_first_backup()
    push_events(learner, 2)
    create_backup()()

    assert learner.sync(cursor=lost_cursor)["isCursorAhead"] is True


def test_paging_crosses_the_lost_revisions(learner, create_backup, monkeypatch):
    monkeypatch.setattr(sync, "PAGE_ROWS", 1)
    push_events(learner, 2)
    create_backup()()
    push_events(learner, 2)

    pages = [learner.sync()]
    for _ in range(3):
        pages.append(learner.sync(cursor=pages[-1]["cursor"]))

    assert [(len(page["events"]), page["isCursorAhead"]) for page in pages] == [(1, False)] * 4
    assert pages[-1]["hasMore"] is False


def test_a_lost_edit_is_replaced_after_editors_have_written_again(learner, catalogue, session_factory, create_backup):
    restore_backup = create_backup()
    change_item(session_factory, catalogue.free_word, meanings_ja=["空き"])
    since = learner.get_content()["nextSince"]
    restore_backup()
    change_item(session_factory, catalogue.article, title="New Rates")

    words = learner.get_content(since=since)["words"]

    assert find_item(words, catalogue.free_word)["meaningsJa"] == ["空室"]
