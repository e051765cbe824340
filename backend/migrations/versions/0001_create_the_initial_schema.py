"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "apple_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apple_revocations")),
    )
    op.create_index(
        op.f("ix_apple_revocations_next_attempt_at"), "apple_revocations", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "catalogue_versions",
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("updated_at", name=op.f("pk_catalogue_versions")),
    )
    op.create_table(
        "editors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("session_version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editors")),
        sa.UniqueConstraint("email", name=op.f("uq_editors_email")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_digest", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_digest", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "speech_clips",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("voice", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_speech_clips")),
        sa.UniqueConstraint("digest", name=op.f("uq_speech_clips_digest")),
    )
    op.create_index(op.f("ix_speech_clips_next_attempt_at"), "speech_clips", ["next_attempt_at"], unique=False)
    op.create_table(
        "used_nonces",
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_used_nonces")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("apple_subject", sa.Text(), nullable=True),
        sa.Column("apple_refresh_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("daily_quiz_last_date", sa.Date(), nullable=True),
        sa.Column("reminder_enabled", sa.Boolean(), nullable=False),
        sa.Column("reminder_time", sa.Text(), nullable=False),
        sa.Column("selected_industry_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("excluded_word_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("settings_revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("apple_subject", name=op.f("uq_users_apple_subject")),
    )
    op.create_index(
        op.f("ix_users_email"), "users", ["email"], unique=True, postgresql_where=sa.text("password_hash IS NOT NULL")
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_last_used_at"), "auth_sessions", ["last_used_at"], unique=False)
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "bookmarks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("word", "phrase", name="bookmarkkind"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("meaning", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("source_type", sa.Enum("article", "dialogue", "word", name="bookmarksourcetype"), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("source_title", sa.Text(), nullable=False),
        sa.Column("industry_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bookmarks_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_bookmarks")),
    )
    op.create_index(op.f("ix_bookmarks_user_id_revision"), "bookmarks", ["user_id", "revision"], unique=False)
    op.create_table(
        "dictionary_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Enum("core", "ejdict", "editor", name="dictionarysource"), nullable=False),
        sa.Column("headword", sa.Text(), nullable=False),
        sa.Column("part_of_speech", sa.Text(), nullable=True),
        sa.Column("definitions_ja", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("irregular_forms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("forms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["edited_by"], ["editors.id"], name=op.f("fk_dictionary_entries_edited_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dictionary_entries")),
    )
    op.create_index(
        op.f("ix_dictionary_entries_forms"),
        "dictionary_entries",
        ["forms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_dictionary_entries_headword"), "dictionary_entries", ["headword"], unique=False)
    op.create_index(op.f("ix_dictionary_entries_updated_at"), "dictionary_entries", ["updated_at"], unique=False)
    op.create_table(
        "industries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("name_ja", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("icon_name", sa.Text(), nullable=False),
        sa.Column("search_aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("word_count", sa.Integer(), nullable=False),
        sa.Column("dialogue_count", sa.Integer(), nullable=False),
        sa.Column("article_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["edited_by"], ["editors.id"], name=op.f("fk_industries_edited_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"],
            ["industries.id"],
            name=op.f("fk_industries_parent_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_industries")),
        sa.UniqueConstraint("slug", name=op.f("uq_industries_slug")),
    )
    op.create_index(op.f("ix_industries_updated_at"), "industries", ["updated_at"], unique=False)
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_outbox_mails_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_index(op.f("ix_outbox_mails_next_attempt_at"), "outbox_mails", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_outbox_mails_user_id"), "outbox_mails", ["user_id"], unique=False)
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "study_events",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("quiz", "dialogue", "reading", name="studyeventkind"), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("words_studied", sa.Integer(), nullable=False),
        sa.Column("reading_words", sa.Integer(), nullable=True),
        sa.Column("reading_sec", sa.Integer(), nullable=True),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_study_events_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_study_events")),
    )
    op.create_index(op.f("ix_study_events_user_id_revision"), "study_events", ["user_id", "revision"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store", sa.Enum("apple", "google", name="store"), nullable=False),
        sa.Column("store_key", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("store", "store_key", name=op.f("uq_subscriptions_store_store_key")),
    )
    op.create_index(op.f("ix_subscriptions_next_attempt_at"), "subscriptions", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("industry_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_ja", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("word_count", sa.Integer(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["edited_by"], ["editors.id"], name=op.f("fk_articles_edited_by"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["industry_id"], ["industries.id"], name=op.f("fk_articles_industry_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_index(op.f("ix_articles_industry_id"), "articles", ["industry_id"], unique=False)
    op.create_index(op.f("ix_articles_updated_at"), "articles", ["updated_at"], unique=False)
    op.create_table(
        "content_moves",
        sa.Column("industry_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column(
            "item_type", sa.Enum("industry", "unit", "word", "dialogue", "article", name="contenttype"), nullable=False
        ),
        sa.Column("moved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["industry_id"], ["industries.id"], name=op.f("fk_content_moves_industry_id")),
        sa.PrimaryKeyConstraint("industry_id", "item_id", name=op.f("pk_content_moves")),
    )
    op.create_table(
        "dialogues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("industry_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("scene", sa.Text(), nullable=False),
        sa.Column("is_free", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["edited_by"], ["editors.id"], name=op.f("fk_dialogues_edited_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["industry_id"], ["industries.id"], name=op.f("fk_dialogues_industry_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dialogues")),
    )
    op.create_index(op.f("ix_dialogues_industry_id"), "dialogues", ["industry_id"], unique=False)
    op.create_index(op.f("ix_dialogues_updated_at"), "dialogues", ["updated_at"], unique=False)
    op.create_table(
        "store_transactions",
        sa.Column("subscription_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("asserted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("grace_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("grace_asserted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["subscriptions.id"], name=op.f("fk_store_transactions_subscription_id")
        ),
        sa.PrimaryKeyConstraint("subscription_id", "transaction_id", name=op.f("pk_store_transactions")),
    )
    op.create_table(
        "units",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("industry_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("is_free", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["edited_by"], ["editors.id"], name=op.f("fk_units_edited_by"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["industry_id"], ["industries.id"], name=op.f("fk_units_industry_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_units")),
    )
    op.create_index(op.f("ix_units_industry_id"), "units", ["industry_id"], unique=False)
    op.create_index(op.f("ix_units_updated_at"), "units", ["updated_at"], unique=False)
    op.create_table(
        "dialogue_lines",
        sa.Column("dialogue_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("speaker", sa.Text(), nullable=False),
        sa.Column("text_en", sa.Text(), nullable=False),
        sa.Column("text_ja", sa.Text(), nullable=False),
        sa.Column("tts_text", sa.Text(), nullable=True),
        sa.Column("recording_id", sa.Text(), nullable=True),
        sa.Column("speech_clip_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["dialogue_id"], ["dialogues.id"], name=op.f("fk_dialogue_lines_dialogue_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["speech_clip_id"], ["speech_clips.id"], name=op.f("fk_dialogue_lines_speech_clip_id")),
        sa.PrimaryKeyConstraint("dialogue_id", "order", name=op.f("pk_dialogue_lines")),
    )
    op.create_table(
        "words",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("headword", sa.Text(), nullable=False),
        sa.Column("meanings_ja", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "part_of_speech",
            sa.Enum("noun", "verb", "adjective", "adverb", "phrase", name="partofspeech"),
            nullable=True,
        ),
        sa.Column("example_en", sa.Text(), nullable=True),
        sa.Column("example_ja", sa.Text(), nullable=True),
        sa.Column("distractor_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("tts_text", sa.Text(), nullable=True),
        sa.Column("recording_id", sa.Text(), nullable=True),
        sa.Column("example_recording_id", sa.Text(), nullable=True),
        sa.Column("industry_id", sa.Uuid(), nullable=False),
        sa.Column("forms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("speech_clip_id", sa.Text(), nullable=True),
        sa.Column("example_speech_clip_id", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["edited_by"], ["editors.id"], name=op.f("fk_words_edited_by"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(
            ["example_speech_clip_id"], ["speech_clips.id"], name=op.f("fk_words_example_speech_clip_id")
        ),
        sa.ForeignKeyConstraint(["industry_id"], ["industries.id"], name=op.f("fk_words_industry_id")),
        sa.ForeignKeyConstraint(["speech_clip_id"], ["speech_clips.id"], name=op.f("fk_words_speech_clip_id")),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("fk_words_unit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_words")),
    )
    op.create_index(
        op.f("ix_words_forms"),
        "words",
        ["forms"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_words_industry_id_updated_at"), "words", ["industry_id", "updated_at"], unique=False)
    op.create_index(op.f("ix_words_unit_id"), "words", ["unit_id"], unique=False)
    op.create_index(op.f("ix_words_updated_at"), "words", ["updated_at"], unique=False)
    op.create_table(
        "word_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("word_id", sa.Uuid(), nullable=False),
        sa.Column("phase", sa.Enum("unstudied", "studying", "memorised", "spelled", name="phase"), nullable=False),
        sa.Column("step1_streak", sa.Integer(), nullable=False),
        sa.Column("step2_correct", sa.Integer(), nullable=False),
        sa.Column("last_step2_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("wrong_count", sa.Integer(), nullable=False),
        sa.Column("memorised_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_word_progress_user_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["word_id"], ["words.id"], name=op.f("fk_word_progress_word_id")),
        sa.PrimaryKeyConstraint("user_id", "word_id", name=op.f("pk_word_progress")),
    )
    op.create_index(op.f("ix_word_progress_user_id_revision"), "word_progress", ["user_id", "revision"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_word_progress_user_id_revision"), table_name="word_progress")
    op.drop_table("word_progress")
    op.drop_index(op.f("ix_words_updated_at"), table_name="words")
    op.drop_index(op.f("ix_words_unit_id"), table_name="words")
    op.drop_index(op.f("ix_words_industry_id_updated_at"), table_name="words")
    op.drop_index(
        op.f("ix_words_forms"), table_name="words", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
    )
    op.drop_table("words")
    op.drop_table("dialogue_lines")
    op.drop_index(op.f("ix_units_updated_at"), table_name="units")
    op.drop_index(op.f("ix_units_industry_id"), table_name="units")
    op.drop_table("units")
    op.drop_table("store_transactions")
    op.drop_index(op.f("ix_dialogues_updated_at"), table_name="dialogues")
    op.drop_index(op.f("ix_dialogues_industry_id"), table_name="dialogues")
    op.drop_table("dialogues")
    op.drop_table("content_moves")
    op.drop_index(op.f("ix_articles_updated_at"), table_name="articles")
    op.drop_index(op.f("ix_articles_industry_id"), table_name="articles")
    op.drop_table("articles")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_attempt_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_study_events_user_id_revision"), table_name="study_events")
    op.drop_table("study_events")
    op.drop_table("password_resets")
    op.drop_index(op.f("ix_outbox_mails_user_id"), table_name="outbox_mails")
    op.drop_index(op.f("ix_outbox_mails_next_attempt_at"), table_name="outbox_mails")
    op.drop_table("outbox_mails")
    op.drop_index(op.f("ix_industries_updated_at"), table_name="industries")
    op.drop_table("industries")
    op.drop_index(op.f("ix_dictionary_entries_updated_at"), table_name="dictionary_entries")
    op.drop_index(op.f("ix_dictionary_entries_headword"), table_name="dictionary_entries")
    op.drop_index(
        op.f("ix_dictionary_entries_forms"),
        table_name="dictionary_entries",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_table("dictionary_entries")
    op.drop_index(op.f("ix_bookmarks_user_id_revision"), table_name="bookmarks")
    op.drop_table("bookmarks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_last_used_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_users_email"), table_name="users", postgresql_where=sa.text("password_hash IS NOT NULL"))
    op.drop_table("users")
    op.drop_table("used_nonces")
    op.drop_index(op.f("ix_speech_clips_next_attempt_at"), table_name="speech_clips")
    op.drop_table("speech_clips")
    op.drop_table("rate_limit_counters")
    op.drop_table("editors")
    op.drop_table("catalogue_versions")
    op.drop_index(op.f("ix_apple_revocations_next_attempt_at"), table_name="apple_revocations")
    op.drop_table("apple_revocations")
    op.execute("DROP TYPE bookmarkkind, bookmarksourcetype, contenttype, dictionarysource")
    op.execute("DROP TYPE partofspeech, phase, store, studyeventkind")
