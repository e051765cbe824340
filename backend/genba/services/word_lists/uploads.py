"""Keeps an uploaded word list between its preview and its confirmation."""

from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from genba.clock import get_current_time
from genba.models.word_lists import WordListUpload
from genba.services.catalogue_write import write_catalogue
from genba.services.word_lists.cells import clean_text
from genba.services.word_lists.importing import apply_import
from genba.services.word_lists.plan import ImportPlan
from genba.services.word_lists.planning import plan_import
from genba.services.word_lists.reader import WordList
from genba.services.word_lists.stored_list import get_word_list_industry

UPLOAD_LIFETIME = timedelta(days=1)

_WORD_LIST_ADAPTER = TypeAdapter(WordList)


class UploadNotFoundError(Exception):
    """The upload has expired, has been applied, or belongs to another editor or industry."""


class PreviewOutdatedError(Exception):
    """The import would no longer do what its preview showed."""


def save_upload(session: Session, editor_id: UUID, industry_id: UUID, file_name: str, word_list: WordList) -> UUID:
    """Store `word_list`, and delete the uploads that have expired."""
    session.execute(delete(WordListUpload).where(WordListUpload.expires_at <= get_current_time()))
    upload = WordListUpload(
        editor_id=editor_id,
        industry_id=industry_id,
        file_name=clean_text(file_name),
        word_list_json=_WORD_LIST_ADAPTER.dump_json(word_list),
        expires_at=get_current_time() + UPLOAD_LIFETIME,
    )
    session.add(upload)
    session.flush()
    return upload.id


def load_upload(
    session: Session, editor_id: UUID, industry_id: UUID, upload_id: UUID
) -> tuple[WordListUpload, WordList]:
    upload = session.scalar(
        select(WordListUpload)
        .filter_by(id=upload_id, editor_id=editor_id, industry_id=industry_id)
        .where(WordListUpload.expires_at > get_current_time())
    )
    if upload is None:
        raise UploadNotFoundError(f"upload_id={upload_id}")
    return upload, _WORD_LIST_ADAPTER.validate_json(upload.word_list_json)


def confirm_upload(
    session: Session, editor_id: UUID, industry_id: UUID, upload_id: UUID, fingerprint: str, *, remove_missing: bool
) -> ImportPlan:
    """Apply the upload if, under the catalogue lock, its plan still has the previewed `fingerprint`."""
    with write_catalogue(session, editor_id) as write:
        upload, word_list = load_upload(session, editor_id, industry_id, upload_id)
        plan = plan_import(session, get_word_list_industry(session, industry_id), word_list)
        if plan.errors or plan.compute_fingerprint() != fingerprint:
            raise PreviewOutdatedError(f"upload_id={upload_id}")
        apply_import(write, industry_id, plan, remove_missing=remove_missing)
        session.delete(upload)
    return plan
