"""Both orders of a sync and an account deletion. test_account_deletion.py covers arbitrary interleavings."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from dev.processes import wait_until
from genba.models import Bookmark, StudyEvent, User
from tests.support.locks import block_writes, count_blocked_connections
from tests.support.sync_rows import build_bookmark, build_event


@pytest.mark.parametrize(
    ("order", "expected_statuses"), [(("sync", "deletion"), [200, 204]), (("deletion", "sync"), [204, 401])]
)
def test_overlapping_sync_and_deletion_leave_no_row(learner, session_factory, order, expected_statuses):
    actions = {
        "sync": lambda: learner.post("/sync", {"bookmarks": [build_bookmark()], "events": [build_event()]}),
        "deletion": learner.delete_account,
    }
    requests = []

    with ThreadPoolExecutor() as executor, block_writes(session_factory, StudyEvent):
        for name in order:
            requests.append(executor.submit(actions[name]))
            wait_until(lambda: count_blocked_connections(session_factory) == len(requests))

    assert [request.result().status_code for request in requests] == expected_statuses
    with session_factory() as session:
        row_counts = [session.scalar(select(func.count()).select_from(model)) for model in (User, Bookmark, StudyEvent)]
    assert row_counts == [0, 0, 0]
