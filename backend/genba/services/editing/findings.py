"""The checks of the whole catalogue, which take too long to repeat on every visit to the overview."""

from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from genba.models import DictionaryEntry
from genba.services.catalogue_write import get_catalogue_version
from genba.services.dictionary_coverage import MissingWord, list_missing_article_words
from genba.services.editing.words import ListedProblem, list_word_problems


@dataclass(frozen=True)
class Findings:
    content_version: tuple[object, ...]
    problems: list[ListedProblem]
    missing_words: list[MissingWord]


class FindingsCache:
    """Keeps the latest findings. Each read compares their version with the database's, so none is ever stale."""

    def __init__(self) -> None:
        self._findings: Findings | None = None

    def get_findings(self, session: Session) -> Findings:
        # The row count reveals the entries that seeding deletes.
        dictionary_version = session.execute(select(func.max(DictionaryEntry.updated_at), func.count())).one()
        content_version = (get_catalogue_version(session), *dictionary_version)
        findings = self._findings
        if findings is None or findings.content_version != content_version:
            findings = Findings(content_version, list_word_problems(session), list_missing_article_words(session))
            self._findings = findings
        return findings
