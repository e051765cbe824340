"""Creates the accounts in the repository's `dev/test-logins.json`. An account that exists is left as it is."""

import json
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.sample_history import add_sample_history
from dev.settings import REPOSITORY_DIRECTORY
from genba.clock import get_current_time
from genba.integrations.stores import Purchase
from genba.models import Editor, Store, User
from genba.services.accounts import create_password_user, find_password_user
from genba.services.editors import save_editor
from genba.services.passwords import hash_password
from genba.services.subscriptions import record_purchase

TEST_LOGINS_PATH = REPOSITORY_DIRECTORY / "dev" / "test-logins.json"


def seed_test_logins(session: Session) -> None:
    for login in json.loads(TEST_LOGINS_PATH.read_text(encoding="utf-8")):
        email, password = login["email"], login["password"]
        if login["role"] == "editor":
            if not session.scalar(select(Editor).where(Editor.email == email)):
                save_editor(session, email, password)
        elif not find_password_user(session, email):
            user = create_password_user(session, email, hash_password(password))
            if login["role"] == "premium":
                _grant_premium(session, user)
                add_sample_history(session, user)


def _grant_premium(session: Session, user: User) -> None:
    now = get_current_time()
    purchase = Purchase(
        store=Store.APPLE,
        store_key=f"test-login:{user.id}",
        transaction_id="1",
        product_id="premium.yearly",
        expires_at=now + timedelta(days=305),
        is_revoked=False,
        asserted_at=now,
    )
    record_purchase(session, purchase, claimant_id=user.id)
