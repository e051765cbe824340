"""Password hashing for learners and editors."""

import secrets
import threading
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's Argon2id parameters: 19 MiB, 2 iterations, 1 lane.
_hasher = PasswordHasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)
# Bounds the memory that a burst of sign-ins takes in one process.
_hashing_slots = threading.BoundedSemaphore(4)


def hash_password(password: str) -> str:
    with _hashing_slots:
        return _hasher.hash(password)


@cache
def _get_decoy_hash() -> str:
    return hash_password(secrets.token_hex())


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. Pass None for an unknown account, so that its response takes as long as a known one's."""
    checked_hash = password_hash or _get_decoy_hash()
    try:
        with _hashing_slots:
            _hasher.verify(checked_hash, password)
    except VerifyMismatchError:
        return False
    return password_hash is not None
