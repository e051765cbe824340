from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from genba.models import AppleRevocation, Subscription
from genba.services.live_events import LiveEvent, publish_event
from genba.services.users import lock_user


def delete_account(session: Session, user_id: UUID) -> None:
    """Delete the user. Foreign keys cascade to sessions, progress, bookmarks, events, reset codes and mail."""
    # Purchases lock subscriptions before users; the same order here prevents a deadlock.
    session.execute(update(Subscription).where(Subscription.user_id == user_id).values(user_id=None))
    user = lock_user(session, user_id)
    if user.apple_refresh_token:
        session.add(AppleRevocation(refresh_token=user.apple_refresh_token))
    session.delete(user)
    publish_event(session, LiveEvent.SESSION, user_id)
