"""The overview page, and the full lists of its validation problems and missing dictionary words."""

from collections import Counter
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy.orm import Session

from genba.admin.rendering import render_page
from genba.routes.dependencies import Context
from genba.services.editing import statistics
from genba.services.editing.findings import Findings, FindingsCache
from genba.services.editing.listing import fetch_industries
from genba.services.editing.pagination import paginate_rows

SUMMARY_ROW_COUNT = 10

router = APIRouter()


@router.get("/")
def show_overview(request: Request, context: Context) -> Response:
    with context.session_factory.begin() as session:
        findings = _get_findings(request, session)
        return render_page(
            request,
            "overview/index.html",
            industries=fetch_industries(session),
            industry_rows=statistics.list_industry_statistics(session),
            dictionary_entry_count=statistics.count_dictionary_entries(session),
            problems=findings.problems,
            problem_counts=Counter(problem.industry_id for problem in findings.problems),
            missed_words=statistics.list_most_missed_words(session, SUMMARY_ROW_COUNT),
            missing_words=findings.missing_words,
            summary_row_count=SUMMARY_ROW_COUNT,
        )


@router.get("/problems")
def show_problems(request: Request, context: Context, industry_id: UUID | None = None, page: int = 1) -> Response:
    with context.session_factory.begin() as session:
        all_problems = _get_findings(request, session).problems
        problems = [problem for problem in all_problems if industry_id in (None, problem.industry_id)]
        return _render_report(request, "problems", problems, page, industries=fetch_industries(session))


@router.get("/missing-words")
def show_missing_words(request: Request, context: Context, page: int = 1) -> Response:
    with context.session_factory.begin() as session:
        return _render_report(request, "missing_words", _get_findings(request, session).missing_words, page)


def _get_findings(request: Request, session: Session) -> Findings:
    cache: FindingsCache = request.app.state.findings_cache
    return cache.get_findings(session)


def _render_report(request: Request, report: str, rows: Sequence[object], page: int, **values: Any) -> Response:
    page_rows, pagination = paginate_rows(rows, page)
    return render_page(request, "overview/report.html", report=report, rows=page_rows, pagination=pagination, **values)
