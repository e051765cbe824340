"""Word lists that wait for an editor's confirmation."""

import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from genba.models.base import Base


class WordListUpload(Base):
    __tablename__ = "word_list_uploads"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    editor_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("editors.id", ondelete="CASCADE"))
    industry_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("industries.id", ondelete="CASCADE"))
    file_name: Mapped[str]
    # A `WordList` as JSON, so that the preview's pages and the confirmation do not parse the file again.
    word_list_json: Mapped[bytes]
    expires_at: Mapped[datetime]
