from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from genba.models import Editor
from genba.services.passwords import hash_password


def save_editor(session: Session, email: str, password: str) -> Editor:
    """Create an editor, or replace an existing editor's password and revoke their sessions."""
    statement = insert(Editor).values(email=email, password_hash=hash_password(password))
    return session.scalars(
        statement.on_conflict_do_update(
            index_elements=[Editor.email],
            set_={"password_hash": statement.excluded.password_hash, "session_version": Editor.session_version + 1},
        ).returning(Editor),
        execution_options={"populate_existing": True},
    ).one()
