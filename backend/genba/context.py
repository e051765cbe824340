"""What an entry point constructs and passes to the API and the worker."""

from dataclasses import dataclass

from genba.config import Settings
from genba.database import SessionFactory


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    session_factory: SessionFactory
