from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class Location:
    """A position in a content file. `row` is a 1-based line number."""

    path: Path
    row: int | None = None
    column: str | None = None

    def __str__(self) -> str:
        parts = [str(self.path)]
        if self.row is not None:
            parts.append(f"row {self.row}")
        if self.column is not None:
            parts.append(f"column {self.column}")
        return ", ".join(parts)


class CatalogueFileError(Exception):
    """A content file cannot be parsed."""

    def __init__(self, location: Location, reason: str) -> None:
        super().__init__(f"{location}: {reason}")
        self.location = location
