import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx2
import pytest
from websockets.sync.client import connect

from dev.processes import HOST, WAIT_TIMEOUT_SECONDS, wait_until
from genba.models import StudyEvent
from tests.support.catalogue import list_ids
from tests.support.learners import get_error, sign_up
from tests.support.locks import block_writes, count_blocked_connections
from tests.support.sync_rows import build_bookmark, build_event


@pytest.fixture
def api_process(start_api):
    return start_api()


@pytest.fixture
def learner(api_process, api_client):
    return sign_up(api_client, "learner@example.com")


@contextmanager
def pause_sync(learner, session_factory, body):
    """Yield the future of a sync that has written its bookmarks and waits to write its events."""
    with ThreadPoolExecutor() as executor, block_writes(session_factory, StudyEvent):
        request = executor.submit(learner.post, "/sync", body)
        wait_until(lambda: count_blocked_connections(session_factory))
        yield request


def receive_event_types(websocket, count):
    return {json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS))["type"] for _ in range(count)}


def test_killing_the_api_mid_sync_keeps_exactly_the_acknowledged_rows(api_process, start_api, learner, session_factory):
    acknowledged = learner.sync(bookmarks=[build_bookmark()], events=[build_event()])
    body = {"bookmarks": [build_bookmark()], "events": [build_event()]}

    with pause_sync(learner, session_factory, body) as request:
        api_process.kill()
        assert isinstance(request.exception(), httpx2.TransportError)
    start_api()

    assert learner.sync() == acknowledged
    assert list_ids(learner.sync(cursor=acknowledged["cursor"], **body)["events"]) == list_ids(body["events"])


def test_a_sync_that_a_database_restart_interrupts_stores_nothing_and_can_be_retried(
    learner, database_proxy, session_factory
):
    acknowledged = learner.sync(events=[build_event()])
    body = {"bookmarks": [build_bookmark()], "events": [build_event()]}

    with pause_sync(learner, session_factory, body) as request, database_proxy.simulate_outage():
        assert get_error(request.result()) == (503, "service_unavailable")

    assert learner.sync() == acknowledged
    assert list_ids(learner.sync(cursor=acknowledged["cursor"], **body)["events"]) == list_ids(body["events"])


def test_an_open_socket_receives_events_after_a_database_restart(learner, database_proxy, api_client, api_port):
    with connect(f"ws://{HOST}:{api_port}/live", proxy=None) as websocket:
        websocket.send(json.dumps({"token": learner.token}))
        assert receive_event_types(websocket, 1) == {"ready"}
        learner.sync(events=[build_event()])
        assert receive_event_types(websocket, 1) == {"learner"}

        with database_proxy.simulate_outage():
            assert api_client.get("/health").status_code == 503

        assert receive_event_types(websocket, 3) == {"content", "entitlement", "learner"}
        learner.sync(events=[build_event()])
        assert receive_event_types(websocket, 1) == {"learner"}
