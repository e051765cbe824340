"""What an import would do."""

import hashlib
from dataclasses import dataclass
from enum import StrEnum

from genba.models import Unit
from genba.services.word_lists.cells import MEANING_SEPARATOR, Cells
from genba.services.word_lists.columns import Column
from genba.services.word_lists.problems import ImportProblem
from genba.services.word_lists.stored_list import StoredWord


class RowStatus(StrEnum):
    ADDED = "added"
    CHANGED = "changed"
    RESTORED = "restored"
    UNCHANGED = "unchanged"


@dataclass(frozen=True)
class CellValues:
    """Editable cells as the fields of a word."""

    cells: Cells

    @property
    def headword(self) -> str:
        return self.cells[Column.HEADWORD]

    @property
    def part_of_speech(self) -> str | None:
        return self.cells[Column.PART_OF_SPEECH] or None

    @property
    def meanings_ja(self) -> list[str]:
        return list(filter(None, self.cells[Column.MEANINGS_JA].split(MEANING_SEPARATOR)))

    @property
    def example_en(self) -> str | None:
        return self.cells[Column.EXAMPLE_EN] or None

    @property
    def example_ja(self) -> str | None:
        return self.cells[Column.EXAMPLE_JA] or None

    @property
    def tts_text(self) -> str | None:
        return self.cells[Column.TTS_TEXT] or None


@dataclass(frozen=True)
class PlannedWord(CellValues):
    """A row's word as it will be after the import."""

    row_number: int
    stored: StoredWord | None
    unit: Unit | None
    """None when the import creates the unit."""

    @property
    def changed_columns(self) -> list[Column]:
        previous_cells = self.stored.cells if self.stored else {}
        return [column for column, cell in self.cells.items() if cell != previous_cells.get(column, "")]

    @property
    def status(self) -> RowStatus:
        if self.stored is None:
            return RowStatus.ADDED
        if not self.stored.is_live:
            return RowStatus.RESTORED
        return RowStatus.UNCHANGED if self.cells == self.stored.cells else RowStatus.CHANGED

    @property
    def is_modified(self) -> bool:
        return self.status is not RowStatus.UNCHANGED


@dataclass(frozen=True)
class ImportPlan:
    words: list[PlannedWord]
    """One for each row without an error."""
    missing_words: list[StoredWord]
    """The live words that no row matches."""
    errors: list[ImportProblem]

    @property
    def modified_words(self) -> list[PlannedWord]:
        return [word for word in self.words if word.is_modified]

    @property
    def new_unit_titles(self) -> list[str]:
        return list(dict.fromkeys(word.cells[Column.UNIT_TITLE] for word in self.words if word.unit is None))

    def list_words(self, status: RowStatus) -> list[PlannedWord]:
        return [word for word in self.words if word.status is status]

    def compute_fingerprint(self) -> str:
        """Return a digest that is equal for two plans only if they would make the same changes."""
        modifications = [
            (
                word.row_number,
                word.status,
                word.cells,
                word.stored and (word.stored.word.id, word.stored.cells),
                word.unit and (word.unit.id, word.unit.is_free),
            )
            for word in self.modified_words
        ]
        removals = [(stored.word.id, stored.cells) for stored in self.missing_words]
        return hashlib.sha256(repr((modifications, removals)).encode()).hexdigest()
