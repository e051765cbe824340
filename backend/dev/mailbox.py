"""The mail stand-in. The worker stores each message in the database, where the API process reads it."""

import structlog
from fastapi import APIRouter
from sqlalchemy import Column, Integer, Table, Text, insert, select

from dev.tables import metadata
from genba.database import SessionFactory
from genba.routes.dependencies import Context
from genba.schemas.auth import Email

_mails = Table(
    "mails",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("recipient", Text),
    Column("subject", Text),
    Column("body", Text),
)

router = APIRouter()
logger = structlog.get_logger()


class MailboxSender:
    def __init__(self, session_factory: SessionFactory) -> None:
        self.session_factory = session_factory

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        with self.session_factory.begin() as session:
            session.execute(insert(_mails).values(recipient=recipient, subject=subject, body=body))
        logger.info("mail", recipient=recipient, subject=subject, body=body)


@router.get("/dev/mailbox")
def list_mails(context: Context, email: Email) -> list[dict[str, str]]:
    """List the messages sent to `email`, newest first."""
    statement = select(_mails.c.subject, _mails.c.body).where(_mails.c.recipient == email).order_by(_mails.c.id.desc())
    with context.session_factory.begin() as session:
        return [row._asdict() for row in session.execute(statement)]
