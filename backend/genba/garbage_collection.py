"""Tunes Python's cycle collector for this process."""

import gc

# At Python's default of 700, a request or a seeding that builds many rows spends a large part of its time in
# collections that free nothing.
ALLOCATIONS_PER_COLLECTION = 50_000


def tune_garbage_collector() -> None:
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
