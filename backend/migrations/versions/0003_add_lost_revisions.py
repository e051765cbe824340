"""Add the revisions that a restore from backup lost."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("lost_revisions", postgresql.INT8MULTIRANGE(), server_default="{}", nullable=False)
    )
