"""Seeds the content only when its files, or the code that derives rows from them, changed since the last time."""

import hashlib
import os
from pathlib import Path

from sqlalchemy import Column, Table, Text, delete, insert, select
from sqlalchemy.orm import Session

import genba
from dev.tables import metadata
from genba.catalogue_files import read_catalogue
from genba.garbage_collection import tune_garbage_collector
from genba.services.catalogue_seed import seed_catalogue

_seeded_content = Table("seeded_content", metadata, Column("digest", Text, primary_key=True))


def seed_content_if_changed(session: Session, content_directory: Path) -> None:
    content_paths = [
        Path(parent, name) for parent, _, names in os.walk(content_directory, followlinks=True) for name in names
    ]
    digest = _digest_files([*content_paths, *Path(genba.__file__).parent.rglob("*.py")])
    if session.scalar(select(_seeded_content.c.digest)) == digest:
        return
    tune_garbage_collector()
    seed_catalogue(session, read_catalogue(content_directory))
    session.execute(delete(_seeded_content))
    session.execute(insert(_seeded_content).values(digest=digest))


def _digest_files(paths: list[Path]) -> str:
    digest = hashlib.sha256()
    for path in sorted(paths):
        digest.update(bytes(path) + b"\0" + path.read_bytes() + b"\0")
    return digest.hexdigest()
