"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from genba.clock import get_current_time
from genba.database import SessionFactory
from genba.errors import RateLimitedError
from genba.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta

    def consume(self, session_factory: SessionFactory, key: str) -> None:
        """Count one request for `key`, and raise `RateLimitedError` when it exceeds `max_requests`.

        The count has its own transaction, so a request that fails is still counted. Call it with no session open.
        """
        now = get_current_time()
        is_expired = RateLimitCounter.expires_at <= now
        statement = (
            insert(RateLimitCounter)
            .values(key_digest=self._digest_key(key), request_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_digest],
                set_={
                    "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                    "expires_at": case((is_expired, now + self.window), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
        )
        with session_factory.begin() as session:
            request_count, expires_at = session.execute(statement).one()
        if request_count > self.max_requests:
            raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))

    def reset(self, session_factory: SessionFactory, key: str) -> None:
        with session_factory.begin() as session:
            session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_digest == self._digest_key(key)))

    def _digest_key(self, key: str) -> str:
        # Keys hold e-mail and network addresses, which are not stored in clear text.
        return hashlib.sha256(f"{self.name}:{key}".encode()).hexdigest()
