"""Delivers `live_events` from one `LISTEN` connection to the sockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
import structlog

from genba.database import CONNECTION_TIMEOUTS, parse_database_url
from genba.services.live_events import CHANNEL, LiveEvent, parse_event

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class Subscriber:
    """One socket's undelivered events. Repeats coalesce, so a slow client takes no more memory."""

    def __init__(self) -> None:
        self._pending_events: set[LiveEvent] = set()
        self._has_events = asyncio.Event()

    def add_event(self, event: LiveEvent) -> None:
        self._pending_events.add(event)
        self._has_events.set()

    async def take_events(self) -> set[LiveEvent]:
        await self._has_events.wait()
        self._has_events.clear()
        events, self._pending_events = self._pending_events, set()
        return events


class LiveHub:
    def __init__(self, database_url: str) -> None:
        url = parse_database_url(database_url).set(drivername="postgresql")
        self._connection_url = url.render_as_string(hide_password=False)
        self._subscribers: defaultdict[UUID, set[Subscriber]] = defaultdict(set)
        self._has_tried_connecting = asyncio.Event()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            await self._has_tried_connecting.wait()
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        self._subscribers[user_id].add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers[user_id].discard(subscriber)
            if not self._subscribers[user_id]:
                del self._subscribers[user_id]

    def _dispatch(self, event: LiveEvent, user_id: UUID | None) -> None:
        groups = self._subscribers.values() if user_id is None else [self._subscribers.get(user_id, set())]
        for subscribers in groups:
            for subscriber in subscribers:
                subscriber.add_event(event)

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("live_connection_lost", error=str(error))
            finally:
                self._has_tried_connecting.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url, autocommit=True, **CONNECTION_TIMEOUTS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._has_tried_connecting.set()
            # Any event may have been missed while there was no connection.
            for event in LiveEvent:
                self._dispatch(event, None)
            async for notification in connection.notifies():
                self._dispatch(*parse_event(notification.payload))
