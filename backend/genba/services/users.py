from uuid import UUID

from sqlalchemy.orm import Session

from genba.errors import AccountDeletedError
from genba.models import User


def find_and_lock_user(session: Session, user_id: UUID) -> User | None:
    """Lock the user's row until the transaction ends. This serialises syncs, purchases and account deletion."""
    return session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)


def lock_user(session: Session, user_id: UUID) -> User:
    user = find_and_lock_user(session, user_id)
    if user is None:
        raise AccountDeletedError
    return user
