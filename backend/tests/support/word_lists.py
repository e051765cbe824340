import io

from openpyxl import Workbook
from sqlalchemy import select

from genba.models import Word
from genba.services.word_lists.importing import apply_import
from genba.services.word_lists.planning import plan_import
from genba.services.word_lists.reader import read_word_list
from genba.services.word_lists.stored_list import get_word_list_industry
from tests.support.catalogue import edit_catalogue


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def import_file(session_factory, industry, content, remove_missing=False):
    """Plan the import of text or bytes, apply it unless it has errors, and return the plan."""
    word_list = read_word_list(content.encode() if isinstance(content, str) else content)
    with edit_catalogue(session_factory) as write:
        plan = plan_import(write.session, get_word_list_industry(write.session, industry.id), word_list)
        if not plan.errors:
            apply_import(write, industry.id, plan, remove_missing=remove_missing)
    return plan


def load_live_words(session_factory):
    with session_factory.begin() as session:
        return {word.headword: word for word in session.scalars(select(Word).where(Word.deleted_at.is_(None)))}


def list_problems(problems):
    return [(problem.row_number, problem.column, problem.code) for problem in problems]
