"""Verifies RS256 tokens against a provider's published JSON Web Key Set."""

import threading
from datetime import timedelta
from typing import Any

import httpx2
import jwt

from genba.clock import EPOCH, get_current_time
from genba.errors import ServiceUnavailableError

KEY_LIFETIME = timedelta(hours=6)
# Bounds the requests that tokens with made-up key ids can cause.
MIN_REFETCH_INTERVAL = timedelta(minutes=1)
CLOCK_SKEW = timedelta(seconds=30)


class RemoteKeySet:
    def __init__(self, http_client: httpx2.Client, url: str) -> None:
        self._http_client = http_client
        self._url = url
        self._lock = threading.Lock()
        self._keys: dict[str | None, jwt.PyJWK] = {}
        self._fetched_at = EPOCH

    def decode_token(self, token: str, *, issuer: str, audience: str) -> dict[str, Any]:
        """Return the verified claims, or raise `jwt.InvalidTokenError`."""
        key = self._find_key(jwt.get_unverified_header(token).get("kid"))
        if key is None:
            raise jwt.InvalidTokenError("The token's kid is not in the provider's key set.")
        return jwt.decode(
            token,
            key,
            ["RS256"],
            issuer=issuer,
            audience=audience,
            leeway=CLOCK_SKEW,
            options={"require": ["exp", "sub"]},
        )

    def _find_key(self, key_id: str | None) -> jwt.PyJWK | None:
        with self._lock:
            age = get_current_time() - self._fetched_at
            if age > KEY_LIFETIME or (key_id not in self._keys and age > MIN_REFETCH_INTERVAL):
                self._fetch_keys()
            return self._keys.get(key_id)

    def _fetch_keys(self) -> None:
        try:
            key_set = jwt.PyJWKSet.from_dict(self._http_client.get(self._url).raise_for_status().json())
        except (httpx2.HTTPError, ValueError, jwt.PyJWTError) as error:
            raise ServiceUnavailableError(f"The key set at {self._url} is unavailable.") from error
        self._keys = {key.key_id: key for key in key_set.keys}
        self._fetched_at = get_current_time()
