"""The overview page, and the full lists of its validation problems and missing dictionary words."""

from collections import Counter
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response

from genba.admin.rendering import render_page
from genba.routes.dependencies import Context
from genba.services.dictionary_coverage import list_missing_article_words
from genba.services.editing import statistics
from genba.services.editing.listing import Pagination, fetch_industries
from genba.services.editing.words import list_word_problems

SUMMARY_ROW_COUNT = 10

router = APIRouter()


@router.get("/")
def show_overview(request: Request, context: Context) -> Response:
    with context.session_factory.begin() as session:
        problems = list_word_problems(session)
        return render_page(
            request,
            "overview/index.html",
            industries=fetch_industries(session),
            industry_rows=statistics.list_industry_statistics(session),
            dictionary_entry_count=statistics.count_dictionary_entries(session),
            problems=problems,
            problem_counts=Counter(problem.industry_id for problem in problems),
            missed_words=statistics.list_most_missed_words(session, SUMMARY_ROW_COUNT),
            missing_words=list_missing_article_words(session),
            summary_row_count=SUMMARY_ROW_COUNT,
        )


@router.get("/problems")
def show_problems(request: Request, context: Context, industry_id: UUID | None = None, page: int = 1) -> Response:
    with context.session_factory.begin() as session:
        problems = list_word_problems(session, industry_id)
        return _render_report(request, "problems", problems, page, industries=fetch_industries(session))


@router.get("/missing-words")
def show_missing_words(request: Request, context: Context, page: int = 1) -> Response:
    with context.session_factory.begin() as session:
        return _render_report(request, "missing_words", list_missing_article_words(session), page)


def _render_report(request: Request, report: str, rows: Sequence[object], page: int, **values: Any) -> Response:
    pagination = Pagination(len(rows), page)
    page_rows = rows[pagination.start_index : pagination.end_index]
    return render_page(request, "overview/report.html", report=report, rows=page_rows, pagination=pagination, **values)
