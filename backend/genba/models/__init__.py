"""SQLAlchemy models. Importing this package registers every table in `Base.metadata`."""

from genba.models.accounts import AuthSession, Editor, PasswordReset, RateLimitCounter, UsedNonce, User
from genba.models.base import Base
from genba.models.billing import Store, StoreTransaction, Subscription
from genba.models.catalogue import (
    Article,
    CatalogueVersion,
    ContentItem,
    ContentMove,
    ContentType,
    Dialogue,
    DialogueLine,
    Industry,
    PartOfSpeech,
    Unit,
    Word,
)
from genba.models.dictionary import DictionaryEntry
from genba.models.jobs import AppleRevocation, Job, OutboxMail, SpeechClip
from genba.models.learning import (
    Bookmark,
    BookmarkKind,
    BookmarkSourceType,
    Phase,
    StudyEvent,
    StudyEventKind,
    SyncedRow,
    WordProgress,
)
from genba.models.word_lists import WordListUpload

__all__ = [
    "AppleRevocation",
    "Article",
    "AuthSession",
    "Base",
    "Bookmark",
    "BookmarkKind",
    "BookmarkSourceType",
    "CatalogueVersion",
    "ContentItem",
    "ContentMove",
    "ContentType",
    "Dialogue",
    "DialogueLine",
    "DictionaryEntry",
    "Editor",
    "Industry",
    "Job",
    "OutboxMail",
    "PartOfSpeech",
    "PasswordReset",
    "Phase",
    "RateLimitCounter",
    "SpeechClip",
    "Store",
    "StoreTransaction",
    "StudyEvent",
    "StudyEventKind",
    "Subscription",
    "SyncedRow",
    "Unit",
    "UsedNonce",
    "User",
    "Word",
    "WordListUpload",
    "WordProgress",
]
