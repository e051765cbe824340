"""Splits a list into pages."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar

PAGE_SIZE = 50

Row = TypeVar("Row")


@dataclass(frozen=True)
class Pagination:
    total_count: int
    requested_page: int

    @property
    def page_count(self) -> int:
        return max(1, math.ceil(self.total_count / PAGE_SIZE))

    @property
    def page(self) -> int:
        return min(max(self.requested_page, 1), self.page_count)

    @property
    def start_index(self) -> int:
        return (self.page - 1) * PAGE_SIZE

    @property
    def end_index(self) -> int:
        return min(self.start_index + PAGE_SIZE, self.total_count)


def paginate_rows(rows: Sequence[Row], page: int) -> tuple[Sequence[Row], Pagination]:
    pagination = Pagination(len(rows), page)
    return rows[pagination.start_index : pagination.end_index], pagination
