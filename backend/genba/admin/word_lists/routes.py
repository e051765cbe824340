"""The routes that download, upload, preview and confirm a word list."""

from functools import partial
from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Form, Query, Request, Response, UploadFile

from genba.admin.rendering import get_translator, redirect_to, render_page
from genba.admin.security import CurrentEditor
from genba.admin.word_lists.messages import describe_cause, describe_problem, summarize_plan
from genba.admin.word_lists.preview import PreviewTab, build_preview_page
from genba.models import Industry
from genba.routes.dependencies import Context
from genba.services.word_lists import limits, uploads
from genba.services.word_lists.exporting import FileFormat, create_template, export_word_list
from genba.services.word_lists.planning import plan_import
from genba.services.word_lists.problems import WordListFileError
from genba.services.word_lists.reader import read_word_list
from genba.services.word_lists.stored_list import get_word_list_industry

MEDIA_TYPE_BY_FORMAT = {
    FileFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    FileFormat.CSV: "text/csv",
    FileFormat.TSV: "text/tab-separated-values",
}

FormatQuery = Annotated[FileFormat, Query(alias="format")]

router = APIRouter()


@router.get("/word-list-template")
def download_template(file_format: FormatQuery = FileFormat.XLSX) -> Response:
    return _create_download(create_template(file_format), "word-list-template", file_format)


@router.get("/industries/{industry_id}/export")
def download_word_list(context: Context, industry_id: UUID, file_format: FormatQuery = FileFormat.XLSX) -> Response:
    with context.session_factory.begin() as session:
        industry = get_word_list_industry(session, industry_id)
        content = export_word_list(session, industry.id, file_format)
    return _create_download(content, f"{industry.slug}-words", file_format)


@router.get("/industries/{industry_id}/import")
def show_upload_form(request: Request, context: Context, industry_id: UUID) -> Response:
    with context.session_factory.begin() as session:
        industry = get_word_list_industry(session, industry_id)
    return _render_upload_form(request, industry)


@router.post("/industries/{industry_id}/import")
def upload_word_list(
    request: Request, context: Context, editor: CurrentEditor, industry_id: UUID, file: UploadFile
) -> Response:
    with context.session_factory.begin() as session:
        industry = get_word_list_industry(session, industry_id)
    try:
        word_list = read_word_list(file.file.read(limits.MAXIMUM_FILE_BYTES + 1))
    except WordListFileError as error:
        return _render_upload_form(request, industry, describe_problem(error.problem, get_translator(request)))
    with context.session_factory.begin() as session:
        upload_id = uploads.save_upload(session, editor.id, industry_id, file.filename or "", word_list)
    return redirect_to(request, f"{_get_import_url(industry_id)}/{upload_id}")


@router.get("/industries/{industry_id}/import/{upload_id}")
def show_preview(
    request: Request,
    context: Context,
    editor: CurrentEditor,
    industry_id: UUID,
    upload_id: UUID,
    tab: PreviewTab | None = None,
    page: int = 1,
) -> Response:
    with context.session_factory.begin() as session:
        industry = get_word_list_industry(session, industry_id)
        try:
            upload, word_list = uploads.load_upload(session, editor.id, industry_id, upload_id)
        except uploads.UploadNotFoundError:
            return _redirect_from_missing_upload(request, industry_id)
        plan = plan_import(session, industry, word_list)
    return render_page(
        request,
        "word_lists/preview.html",
        industry=industry,
        import_url=_get_import_url(industry_id),
        file_name=upload.file_name,
        word_list=word_list,
        plan=plan,
        page=build_preview_page(plan, tab, page),
        describe_cause=partial(describe_cause, translate=get_translator(request)),
    )


@router.post("/industries/{industry_id}/import/{upload_id}")
def confirm_import(
    request: Request,
    context: Context,
    editor: CurrentEditor,
    industry_id: UUID,
    upload_id: UUID,
    fingerprint: Annotated[str, Form()],
    remove_missing: Annotated[bool, Form()] = False,
) -> Response:
    translate = get_translator(request)
    import_url = _get_import_url(industry_id)
    try:
        with context.session_factory.begin() as session:
            plan = uploads.confirm_upload(
                session, editor.id, industry_id, upload_id, fingerprint, remove_missing=remove_missing
            )
    except uploads.UploadNotFoundError:
        return _redirect_from_missing_upload(request, industry_id)
    except uploads.PreviewOutdatedError:
        return redirect_to(request, f"{import_url}/{upload_id}", translate("word_lists.preview_outdated"), "error")
    summary = summarize_plan(plan, translate, remove_missing=remove_missing)
    message = translate("word_lists.imported", summary=summary)
    if plan.new_unit_titles:
        message += f" {translate('word_lists.review_units')}"
        return redirect_to(request, f"/admin/units?industry_id={industry_id}", message)
    return redirect_to(request, f"/admin/words?industry_id={industry_id}", message)


def _get_import_url(industry_id: UUID) -> str:
    return f"/admin/industries/{industry_id}/import"


def _redirect_from_missing_upload(request: Request, industry_id: UUID) -> Response:
    message = get_translator(request)("word_lists.upload_not_found")
    return redirect_to(request, _get_import_url(industry_id), message, "error")


def _render_upload_form(request: Request, industry: Industry, error: str | None = None) -> Response:
    status_code = 422 if error else 200
    return render_page(request, "word_lists/upload.html", status_code, industry=industry, error=error, limits=limits)


def _create_download(content: bytes, file_stem: str, file_format: FileFormat) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{quote(file_stem)}.{file_format}"'}
    return Response(content, media_type=MEDIA_TYPE_BY_FORMAT[file_format], headers=headers)
