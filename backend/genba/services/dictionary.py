"""Looks a word up in the catalogue and the general dictionary."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from sqlalchemy.orm import Session

from genba.errors import NotFoundError
from genba.models.dictionary import DictionarySource
from genba.services.dictionary_candidates import ArticleContext, EntryCandidate, TermCandidate, fetch_candidates
from genba.text.lookup import ResolvedForms, list_candidate_forms, resolve_forms
from genba.text.occurrences import TokenizedText
from genba.text.tokenizer import normalize_term

_RANK_BY_SOURCE = {DictionarySource.EDITOR: 0, DictionarySource.CORE: 1, DictionarySource.EJDICT: 2}

# Readers look up many words in the same few articles. The key is the body, so an edit is never stale.
_tokenize_article = lru_cache(maxsize=128)(TokenizedText)


@dataclass(frozen=True)
class TermMatch:
    word: TermCandidate
    is_locked: bool


@dataclass(frozen=True)
class LookupResult:
    query: str
    terms: list[TermMatch]
    entries: list[EntryCandidate]


def look_up_word(session: Session, word: str, *, article_id: UUID | None, is_premium: bool) -> LookupResult:
    """Return the catalogue terms and general entries that explain `word`, in display order.

    A locked term is returned only if the article contains it. An `article_id` that names no published article is
    ignored, because a reader may still have a removed article open.

    Raises:
        NotFoundError: No term or entry matches.
    """
    query = normalize_term(word)
    candidates = fetch_candidates(session, list_candidate_forms(query), article_id)
    article = candidates.article
    matches = [TermMatch(term, is_locked=not (term.is_free or is_premium)) for term in candidates.terms]
    visible_matches = [match for match in matches if not match.is_locked or _is_in_article(match.word, query, article)]

    entry_forms = {form for entry in candidates.entries for form in entry.forms}
    term_forms = {form for match in visible_matches for form in match.word.forms}
    resolved = resolve_forms(query, entry_forms | term_forms)
    # A component is shown as a term only if nothing else explains it: `bill of lading` does not list the term `bill`.
    forms_for_terms = resolved.whole_forms or [form for form in resolved.component_forms if form not in entry_forms]

    result = LookupResult(
        query=query,
        terms=_select_terms(visible_matches, forms_for_terms, article),
        entries=_select_entries(candidates.entries, resolved),
    )
    if not result.terms and not result.entries:
        raise NotFoundError(f"The dictionary has no entry for {query!r}.", field="word")
    return result


def _is_in_article(term: TermCandidate, query: str, article: ArticleContext | None) -> bool:
    # `query` covers a term that the article spells differently, such as `on-site` for `on site`.
    return article is not None and _tokenize_article(article.body).contains_any_form([query, *term.forms])


def _select_terms(matches: list[TermMatch], forms: Sequence[str], article: ArticleContext | None) -> list[TermMatch]:
    article_industry_id = article.industry_id if article else None
    return sorted(
        (match for match in matches if any(form in match.word.forms for form in forms)),
        key=lambda match: (
            match.word.industry_id != article_industry_id,
            _get_headword_rank(match.word.headword, forms),
            match.is_locked,
            match.word.id,
        ),
    )


def _select_entries(entries: list[EntryCandidate], resolved: ResolvedForms) -> list[EntryCandidate]:
    """Return the entries of the whole query, then those of each of its components."""
    selected: list[EntryCandidate] = []
    for forms in (resolved.whole_forms, *([form] for form in resolved.component_forms)):
        matches = [entry for entry in entries if entry not in selected and any(form in entry.forms for form in forms)]
        selected += _sort_entries(matches, forms)
    return selected


def _sort_entries(entries: list[EntryCandidate], forms: Sequence[str]) -> list[EntryCandidate]:
    return sorted(
        entries,
        key=lambda entry: (
            _RANK_BY_SOURCE[entry.source],
            _get_headword_rank(entry.headword, forms),
            entry.headword,
            entry.sort_order,
            entry.part_of_speech or "",
        ),
    )


def _get_headword_rank(headword: str, forms: Sequence[str]) -> tuple[bool, int]:
    """Rank common words before names and acronyms (`it`, `IT`), and exact headwords before lemmas (`left`, `leave`)."""
    form = normalize_term(headword)
    return not headword.islower(), forms.index(form) if form in forms else len(forms)
