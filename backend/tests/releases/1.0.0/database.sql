CREATE TYPE public.bookmarkkind AS ENUM (
    'word',
    'phrase'
);
CREATE TYPE public.bookmarksourcetype AS ENUM (
    'article',
    'dialogue',
    'word'
);
CREATE TYPE public.contenttype AS ENUM (
    'industry',
    'unit',
    'word',
    'dialogue',
    'article'
);
CREATE TYPE public.dictionarysource AS ENUM (
    'core',
    'ejdict',
    'editor'
);
CREATE TYPE public.partofspeech AS ENUM (
    'noun',
    'verb',
    'adjective',
    'adverb',
    'phrase'
);
CREATE TYPE public.phase AS ENUM (
    'unstudied',
    'studying',
    'memorised',
    'spelled'
);
CREATE TYPE public.store AS ENUM (
    'apple',
    'google'
);
CREATE TYPE public.studyeventkind AS ENUM (
    'quiz',
    'dialogue',
    'reading'
);
CREATE TABLE public.alembic_version (
    version_num character varying(32) NOT NULL
);
CREATE TABLE public.apple_revocations (
    id uuid NOT NULL,
    refresh_token text NOT NULL,
    next_attempt_at timestamp with time zone,
    failed_attempt_count integer NOT NULL
);
CREATE TABLE public.articles (
    id uuid NOT NULL,
    industry_id uuid NOT NULL,
    title text NOT NULL,
    title_ja text NOT NULL,
    body text NOT NULL,
    level integer NOT NULL,
    published_at timestamp with time zone NOT NULL,
    word_count integer NOT NULL,
    is_published boolean NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    edited_at timestamp with time zone,
    edited_by uuid
);
CREATE TABLE public.auth_sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    last_used_at timestamp with time zone NOT NULL
);
CREATE TABLE public.bookmarks (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    kind public.bookmarkkind NOT NULL,
    text text NOT NULL,
    meaning text,
    note text,
    source_type public.bookmarksourcetype NOT NULL,
    source_id uuid NOT NULL,
    source_title text NOT NULL,
    industry_id uuid,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    updated_at timestamp with time zone NOT NULL,
    revision bigint NOT NULL
);
CREATE TABLE public.catalogue_versions (
    updated_at timestamp with time zone NOT NULL
);
CREATE TABLE public.content_moves (
    industry_id uuid NOT NULL,
    item_id uuid NOT NULL,
    item_type public.contenttype NOT NULL,
    moved_at timestamp with time zone NOT NULL
);
CREATE TABLE public.dialogue_lines (
    dialogue_id uuid NOT NULL,
    "order" integer NOT NULL,
    speaker text NOT NULL,
    text_en text NOT NULL,
    text_ja text NOT NULL,
    tts_text text,
    recording_id text,
    speech_clip_id text
);
CREATE TABLE public.dialogues (
    id uuid NOT NULL,
    industry_id uuid NOT NULL,
    title text NOT NULL,
    scene text NOT NULL,
    is_free boolean NOT NULL,
    sort_order integer NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    edited_at timestamp with time zone,
    edited_by uuid
);
CREATE TABLE public.dictionary_entries (
    id uuid NOT NULL,
    source public.dictionarysource NOT NULL,
    headword text NOT NULL,
    part_of_speech text,
    definitions_ja text[] NOT NULL,
    irregular_forms text[] NOT NULL,
    sort_order integer NOT NULL,
    forms text[] NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    edited_at timestamp with time zone,
    edited_by uuid
);
CREATE TABLE public.editors (
    id uuid NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    session_version integer NOT NULL
);
CREATE TABLE public.industries (
    id uuid NOT NULL,
    parent_id uuid,
    slug text NOT NULL,
    name_ja text NOT NULL,
    name_en text NOT NULL,
    icon_name text NOT NULL,
    search_aliases text[] NOT NULL,
    sort_order integer NOT NULL,
    word_count integer NOT NULL,
    dialogue_count integer NOT NULL,
    article_count integer NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    edited_at timestamp with time zone,
    edited_by uuid
);
CREATE TABLE public.outbox_mails (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    recipient text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    next_attempt_at timestamp with time zone,
    failed_attempt_count integer NOT NULL
);
CREATE TABLE public.password_resets (
    user_id uuid NOT NULL,
    code_digest text NOT NULL,
    failed_attempt_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.rate_limit_counters (
    key_digest text NOT NULL,
    request_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.speech_clips (
    id text NOT NULL,
    digest text NOT NULL,
    voice text NOT NULL,
    text text NOT NULL,
    next_attempt_at timestamp with time zone,
    failed_attempt_count integer NOT NULL
);
CREATE TABLE public.store_transactions (
    subscription_id uuid NOT NULL,
    transaction_id text NOT NULL,
    product_id text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    is_revoked boolean NOT NULL,
    asserted_at timestamp with time zone NOT NULL,
    grace_expires_at timestamp with time zone,
    grace_asserted_at timestamp with time zone
);
CREATE TABLE public.study_events (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    kind public.studyeventkind NOT NULL,
    started_at timestamp with time zone NOT NULL,
    local_date date NOT NULL,
    duration_sec integer NOT NULL,
    words_studied integer NOT NULL,
    reading_words integer,
    reading_sec integer,
    source_id uuid,
    updated_at timestamp with time zone NOT NULL,
    revision bigint NOT NULL
);
CREATE TABLE public.subscriptions (
    id uuid NOT NULL,
    store public.store NOT NULL,
    store_key text NOT NULL,
    user_id uuid,
    is_replaced boolean NOT NULL,
    next_attempt_at timestamp with time zone,
    failed_attempt_count integer NOT NULL
);
CREATE TABLE public.units (
    id uuid NOT NULL,
    industry_id uuid NOT NULL,
    title text NOT NULL,
    is_free boolean NOT NULL,
    sort_order integer NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    edited_at timestamp with time zone,
    edited_by uuid
);
CREATE TABLE public.used_nonces (
    digest text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    email text,
    password_hash text,
    apple_subject text,
    apple_refresh_token text,
    created_at timestamp with time zone NOT NULL,
    premium_until timestamp with time zone,
    timezone text NOT NULL,
    daily_quiz_last_date date,
    reminder_enabled boolean NOT NULL,
    reminder_time text NOT NULL,
    selected_industry_ids uuid[] NOT NULL,
    excluded_word_ids uuid[] NOT NULL,
    revision bigint NOT NULL,
    settings_revision bigint NOT NULL,
    lost_revisions int8multirange DEFAULT '{}'::int8multirange NOT NULL
);
CREATE TABLE public.word_list_uploads (
    id uuid NOT NULL,
    editor_id uuid NOT NULL,
    industry_id uuid NOT NULL,
    file_name text NOT NULL,
    word_list_json bytea NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.word_progress (
    user_id uuid NOT NULL,
    word_id uuid NOT NULL,
    phase public.phase NOT NULL,
    step1_streak integer NOT NULL,
    step2_correct integer NOT NULL,
    last_step2_at timestamp with time zone,
    wrong_count integer NOT NULL,
    memorised_at timestamp with time zone,
    updated_at timestamp with time zone NOT NULL,
    revision bigint NOT NULL
);
CREATE TABLE public.words (
    id uuid NOT NULL,
    unit_id uuid NOT NULL,
    headword text NOT NULL,
    meanings_ja text[] NOT NULL,
    part_of_speech public.partofspeech,
    example_en text,
    example_ja text,
    distractor_ids uuid[] NOT NULL,
    sort_order integer NOT NULL,
    tts_text text,
    recording_id text,
    example_recording_id text,
    industry_id uuid NOT NULL,
    forms text[] NOT NULL,
    speech_clip_id text,
    example_speech_clip_id text,
    updated_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    edited_at timestamp with time zone,
    edited_by uuid
);
INSERT INTO public.alembic_version VALUES ('0003');
INSERT INTO public.apple_revocations VALUES ('1400517f-b473-4114-97b2-e2ee577c5643', 'dev-refresh-token:deleted', '2027-01-10 03:00:05.913+00', 0);
INSERT INTO public.articles VALUES ('7b97622f-fe95-4bcb-af77-f5ffbc2c4490', '9f62e9c7-dcd4-4978-8721-6b4ade062f3a', 'Room Rates', '客室料金', 'U.S. sales rose 3.5%.', 1, '2020-01-01 00:00:00+00', 4, true, '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:00+00', NULL);
INSERT INTO public.articles VALUES ('bf7070b0-2926-4645-9e91-9a6187798fb7', '9f62e9c7-dcd4-4978-8721-6b4ade062f3a', 'Scheduled', '客室料金', 'U.S. sales rose 3.5%.', 1, '2030-01-01 00:00:00+00', 4, false, '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:02.859+00', NULL);
INSERT INTO public.articles VALUES ('70a19cad-24d9-4c37-a4a2-90a12088beea', 'c142c9e6-24cb-4304-a112-473d1f70366c', 'Menus', 'メニュー', 'Menus change.', 1, '2021-01-01 00:00:00+00', 2, true, '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:03.031+00', NULL);
INSERT INTO public.auth_sessions VALUES ('0b79b022-66b1-4a9f-a75a-6ce31385bee9', 'f8d9b61e-a211-4d3a-9d61-639369b289e8', '2027-01-10 03:00:04.014+00');
INSERT INTO public.auth_sessions VALUES ('a1b1857e-3b02-4715-8131-d268c1e9d4e8', '28beb071-eb80-4c00-88c6-c9ed1fc90073', '2027-01-10 03:00:04.724+00');
INSERT INTO public.auth_sessions VALUES ('065a13f7-7cde-4019-b524-08c233745b30', '12e63ebf-3fbc-494a-9806-5bc2048f15e3', '2027-01-10 03:00:05.522+00');
INSERT INTO public.bookmarks VALUES ('f8d9b61e-a211-4d3a-9d61-639369b289e8', '1943e82c-4531-4a4d-97fb-d9da4a9acdd3', 'word', 'vacancy', '空室', 'メモ', 'article', '7b97622f-fe95-4bcb-af77-f5ffbc2c4490', 'Room Rates', '9f62e9c7-dcd4-4978-8721-6b4ade062f3a', '2027-01-10 01:02:03.456+00', NULL, '2027-01-10 01:02:03.456+00', 2);
INSERT INTO public.bookmarks VALUES ('f8d9b61e-a211-4d3a-9d61-639369b289e8', 'b19ee258-921d-4361-819d-1b1cbe79109f', 'phrase', 'Good evening.', NULL, NULL, 'dialogue', '13a3efc2-fe2a-47f3-aae6-86875a647ff6', 'Room Rates', NULL, '2027-01-10 01:02:03.456+00', '2027-01-10 01:02:03.456+00', '2027-01-10 01:02:03.456+00', 2);
INSERT INTO public.catalogue_versions VALUES ('2027-01-10 03:00:00+00');
INSERT INTO public.catalogue_versions VALUES ('2027-01-10 03:00:02.859+00');
INSERT INTO public.catalogue_versions VALUES ('2027-01-10 03:00:03.031+00');
INSERT INTO public.catalogue_versions VALUES ('2027-01-10 03:00:03.335+00');
INSERT INTO public.catalogue_versions VALUES ('2027-01-10 03:00:05.234+00');
INSERT INTO public.content_moves VALUES ('9f62e9c7-dcd4-4978-8721-6b4ade062f3a', '70a19cad-24d9-4c37-a4a2-90a12088beea', 'article', '2027-01-10 03:00:05.234+00');
INSERT INTO public.dialogue_lines VALUES ('4ee8b542-f6e8-4acb-bf28-20cfb4e9941e', 0, 'Clerk', 'Good evening.', 'こんばんは。', NULL, NULL, '2098ceaa4675ede8a80451674b6120f5');
INSERT INTO public.dialogue_lines VALUES ('4ee8b542-f6e8-4acb-bf28-20cfb4e9941e', 1, 'Guest', 'What is your ADR?', '平均客室単価はいくらですか。', NULL, NULL, 'a9f2aea5fca07472c5924a1f33ffb8a7');
INSERT INTO public.dialogue_lines VALUES ('8b2a8192-0422-4bc1-97cd-cf2417c650e5', 0, 'Clerk', 'Good evening.', 'こんばんは。', NULL, NULL, '2098ceaa4675ede8a80451674b6120f5');
INSERT INTO public.dialogue_lines VALUES ('8b2a8192-0422-4bc1-97cd-cf2417c650e5', 1, 'Guest', 'What is your ADR?', '平均客室単価はいくらですか。', NULL, NULL, 'a9f2aea5fca07472c5924a1f33ffb8a7');
INSERT INTO public.dialogues VALUES ('8b2a8192-0422-4bc1-97cd-cf2417c650e5', '9f62e9c7-dcd4-4978-8721-6b4ade062f3a', 'チェックイン', 'フロント', true, 0, '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:00+00', NULL);
INSERT INTO public.dialogues VALUES ('4ee8b542-f6e8-4acb-bf28-20cfb4e9941e', '9f62e9c7-dcd4-4978-8721-6b4ade062f3a', '苦情対応', 'フロント', false, 1, '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:00+00', NULL);
INSERT INTO public.dictionary_entries VALUES ('64a14c01-0ac2-5e69-b980-5b8daebc2cc8', 'core', 'vacancy', 'noun', '{欠員}', '{}', 0, '{vacancy,vacancies}', '2027-01-10 11:35:25.443657+00', NULL, NULL, NULL);
INSERT INTO public.dictionary_entries VALUES ('a15af30b-ea98-5000-aea8-d63b613f9be7', 'core', 'rise', 'verb', '{上がる}', '{rose,risen}', 0, '{rise,rises,rose,risen,rising}', '2027-01-10 11:35:25.443657+00', NULL, NULL, NULL);
INSERT INTO public.editors VALUES ('29cffd06-17db-4371-b004-99814d8d1461', 'editor@example.com', '$argon2id$v=19$m=19456,t=2,p=1$e1j7LRAFNs4FXsF7hjIRNA$aL2/9l5A7X0XvJeYOKycYJOK/OSf720/ElWdHx3tj94', '2027-01-10 03:00:00.998+00', 1);
INSERT INTO public.industries VALUES ('5b96dde3-f93b-45df-8557-4c8115f78061', NULL, 'services', 'サービス', 'Services', 'hotel', '{}', 0, 0, 0, 0, '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:00+00', NULL);
INSERT INTO public.industries VALUES ('c142c9e6-24cb-4304-a112-473d1f70366c', '5b96dde3-f93b-45df-8557-4c8115f78061', 'dining', '飲食', 'Dining', 'hotel', '{}', 1, 0, 0, 1, '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:00+00', NULL);
INSERT INTO public.industries VALUES ('9f62e9c7-dcd4-4978-8721-6b4ade062f3a', '5b96dde3-f93b-45df-8557-4c8115f78061', 'hotels', 'ホテル', 'Hotels', 'hotel', '{}', 0, 2, 2, 1, '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:00+00', NULL);
INSERT INTO public.outbox_mails VALUES ('0480128b-c57a-414e-b6b9-b812eaf821cf', '28beb071-eb80-4c00-88c6-c9ed1fc90073', 'free@example.com', '【Genba English】パスワード再設定の確認コード', 'パスワード再設定の確認コードをお送りします。

329975

15分以内にアプリに入力してください。
お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。

Genba English
', '2027-01-10 03:15:06.083+00', '2027-01-10 03:00:06.145+00', 0);
INSERT INTO public.password_resets VALUES ('28beb071-eb80-4c00-88c6-c9ed1fc90073', '0e0042b626633c268248506aa5c39405728a3674ce604392766843990167425a', 0, '2027-01-10 03:15:06.083+00');
INSERT INTO public.rate_limit_counters VALUES ('1551bd4a1f8d293af11993d561f2d59b226831fa37fef4a39ca41014a6405b4c', 1, '2027-01-10 04:00:02.431+00');
INSERT INTO public.rate_limit_counters VALUES ('409312e86f07be352c454053742b6cb0db4edcd4f19733003cffc4b32b21ee5d', 1, '2027-01-10 04:00:04.11+00');
INSERT INTO public.rate_limit_counters VALUES ('4ada014bb0edc6acd641e374f4c1ba2b1b034ff890d6933db1c1f907451ea23d', 2, '2027-01-10 04:00:03.615+00');
INSERT INTO public.rate_limit_counters VALUES ('6664baf2d5d645b9274d73ab7af03af6c4b30d108c10edc72a94b996f25a7ab1', 1, '2027-01-10 04:00:05.671+00');
INSERT INTO public.rate_limit_counters VALUES ('ae0a04199a741c3686cc608c4542b26a421700171ae5fb7edca50aff0f4a2a5f', 5, '2027-01-10 04:00:03.581+00');
INSERT INTO public.rate_limit_counters VALUES ('7799f43fe124ee533ce4ddf89c808b5797cab64186d1c2378c3100b93b04acb9', 1, '2027-01-10 04:00:05.995+00');
INSERT INTO public.rate_limit_counters VALUES ('efa0e8ded16110c817a3e27a0028bb242199117bb899b49ed9c710ccd1b2d5f5', 1, '2027-01-11 03:00:06.011+00');
INSERT INTO public.speech_clips VALUES ('f0c9758d6bce193d754a9293355b42d1', 'c2a7669cab66db84abc57b8ae3d1fb642c1bf1cadb3a0ffdfe4610267e6b74ce', 'rms', 'vacancy', '2027-01-10 03:00:00.528+00', 0);
INSERT INTO public.speech_clips VALUES ('df2ebd22bfaff1a59f9190563fa513d3', 'eb879d9fc77f8295b3bc0f792a06040a257353ffc9f7c9406b06ef1a26d37479', 'rms', 'We have one vacancy tonight.', '2027-01-10 03:00:00.528+00', 0);
INSERT INTO public.speech_clips VALUES ('0a532273aac69985c9a46299c817b4c4', '767ee840602d440d41ce4e77405ededf823f0406813e3139aa6362540d06b204', 'rms', 'invoice', '2027-01-10 03:00:00.528+00', 0);
INSERT INTO public.speech_clips VALUES ('01cf93c0d527c4b765facabe49d766b2', '281271910717020404029805cdaff1cc4c6c56efe4c7eefb588f16ea480c78b2', 'rms', 'Please send the invoice today.', '2027-01-10 03:00:00.528+00', 0);
INSERT INTO public.speech_clips VALUES ('2098ceaa4675ede8a80451674b6120f5', '837d50aca9a64ad7993a2ccc9456ee2110dccbcfce0bc365646dd81499c983b2', 'rms', 'Good evening.', '2027-01-10 03:00:00.528+00', 0);
INSERT INTO public.speech_clips VALUES ('a9f2aea5fca07472c5924a1f33ffb8a7', '144cadc6f17e956ae58ac54e85ae5b73f21144d68c6b2f14ceb5978319579fdb', 'slt', 'What is your ADR?', '2027-01-10 03:00:00.528+00', 0);
INSERT INTO public.speech_clips VALUES ('9350449bed05b365bd2b30f56b501973', '87adb5b482465241575756d088be3851bf1e9855b1b11606c94aee55b4fcebec', 'rms', 'bellboy', '2027-01-10 03:00:02.98+00', 0);
INSERT INTO public.speech_clips VALUES ('0a4c659ff2229c66d518a749c3c5db52', '1ba4902ef0732d32b4632513dbbf26a4164d53373ed5f55b06c768c5a626ed2c', 'rms', 'in voice', '2027-01-10 03:00:03.462+00', 0);
INSERT INTO public.speech_clips VALUES ('c3a38f38c286af4b0b4807acd624f460', '0baa229bba4270b4835d85e32a940fd88cb1f940377d418e0f1509003323ee7b', 'rms', 'Please send the in voice today.', '2027-01-10 03:00:03.462+00', 0);
INSERT INTO public.store_transactions VALUES ('1bb156d2-f61c-4308-85af-e31a7fb22ea9', 'b7d38b37-4ec3-4a17-8d73-02b97aba81fc', 'premium.monthly', '2027-02-09 03:00:04.057+00', false, '2027-01-10 03:00:04.156+00', NULL, NULL);
INSERT INTO public.store_transactions VALUES ('b304cb62-3e2d-416a-8466-3430f34794f0', '1db9832a-ab85-4978-82c9-04680a9e73f1', 'premium.monthly', '2027-02-09 03:00:05.64+00', false, '2027-01-10 03:00:05.706+00', NULL, NULL);
INSERT INTO public.study_events VALUES ('f8d9b61e-a211-4d3a-9d61-639369b289e8', '37a517a0-ddf7-4ba0-ba3e-10822f6b9651', 'reading', '2027-01-10 01:02:03.456+00', '2027-01-10', 120, 10, 240, 110, '7b97622f-fe95-4bcb-af77-f5ffbc2c4490', '2027-01-10 01:02:03.456+00', 2);
INSERT INTO public.study_events VALUES ('f8d9b61e-a211-4d3a-9d61-639369b289e8', 'f2adcfdd-1c36-403e-a20e-bdc8a4df4b15', 'quiz', '2027-01-10 01:02:03.456+00', '2027-01-10', 120, 10, NULL, NULL, NULL, '2027-01-10 01:02:03.456+00', 2);
INSERT INTO public.study_events VALUES ('28beb071-eb80-4c00-88c6-c9ed1fc90073', 'e4b206d8-83de-4a16-8bdc-ea1a303e9618', 'dialogue', '2027-01-10 01:02:03.456+00', '2027-01-10', 120, 10, NULL, NULL, NULL, '2027-01-10 01:02:03.456+00', 1799550005178);
INSERT INTO public.subscriptions VALUES ('1bb156d2-f61c-4308-85af-e31a7fb22ea9', 'apple', 'b7d38b37-4ec3-4a17-8d73-02b97aba81fc', 'f8d9b61e-a211-4d3a-9d61-639369b289e8', false, '2027-01-10 03:00:04.358+00', 0);
INSERT INTO public.subscriptions VALUES ('b304cb62-3e2d-416a-8466-3430f34794f0', 'apple', '1db9832a-ab85-4978-82c9-04680a9e73f1', NULL, false, '2027-01-10 03:00:05.795+00', 0);
INSERT INTO public.units VALUES ('9b6d6f06-a87f-4a2a-80ed-e93f2d8f5b6d', '9f62e9c7-dcd4-4978-8721-6b4ade062f3a', '予約', true, 0, '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:00+00', NULL);
INSERT INTO public.units VALUES ('fd4fa240-2087-427d-a82c-7f88afeedbf9', '9f62e9c7-dcd4-4978-8721-6b4ade062f3a', '会計', false, 1, '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:00+00', NULL);
INSERT INTO public.used_nonces VALUES ('a94648bd4007f4fc88a47536df934b0716d8ee00c19a27d42b983a4fa36e96d3', '2027-01-10 03:10:05.471+00');
INSERT INTO public.used_nonces VALUES ('596af4ac63b218f473ad23807785c2c2bbc29b96dd3a13291801ce5940c3037f', '2027-01-10 03:10:05.593+00');
INSERT INTO public.users VALUES ('f8d9b61e-a211-4d3a-9d61-639369b289e8', 'premium@example.com', '$argon2id$v=19$m=19456,t=2,p=1$eBNyQyC1ilNo8pIvNQ8suQ$l7WboHejBbeD4aREeuBxzTWPtUmlVnYSapPxJTde0ZM', NULL, NULL, '2027-01-10 03:00:03.979+00', '2027-02-09 03:00:04.057+00', 'Pacific/Honolulu', '2027-01-09', true, '07:30', '{9f62e9c7-dcd4-4978-8721-6b4ade062f3a}', '{47f7dbeb-4881-44ad-9772-6a9f570555e8}', 1799550005177, 2, '{[3,1799550005177)}');
INSERT INTO public.users VALUES ('28beb071-eb80-4c00-88c6-c9ed1fc90073', 'free@example.com', '$argon2id$v=19$m=19456,t=2,p=1$28W3vUsstGm12ne8fJoKNw$AOexhfrBUOquluJ1qPv+gmIZea/b9LoFd5Tx7pwleqA', NULL, NULL, '2027-01-10 03:00:04.708+00', NULL, 'Asia/Tokyo', NULL, false, '20:00', '{}', '{}', 1799550005178, 1, '{[2,1799550005177)}');
INSERT INTO public.users VALUES ('12e63ebf-3fbc-494a-9806-5bc2048f15e3', NULL, NULL, 'kept', 'dev-refresh-token:kept', '2027-01-10 03:00:05.517+00', NULL, 'Asia/Tokyo', NULL, false, '20:00', '{}', '{}', 1, 1, '{}');
INSERT INTO public.word_list_uploads VALUES ('96490809-fcb2-401a-91e1-67ab11ff207a', '29cffd06-17db-4371-b004-99814d8d1461', '9f62e9c7-dcd4-4978-8721-6b4ade062f3a', 'words.csv', '\x7b22636f6c756d6e73223a5b2268656164776f7264222c226d65616e696e67735f6a61225d2c2269676e6f7265645f636f6c756d6e5f6e616d6573223a5b5d2c22726f7773223a5b7b226e756d626572223a322c2263656c6c73223a7b2268656164776f7264223a227375697465222c226d65616e696e67735f6a61223a22e7b69ae3818de983a8e5b18b227d7d5d2c2270726f626c656d73223a5b5d2c2269735f6370393332223a66616c73657d', '2027-01-11 03:00:06.349+00');
INSERT INTO public.word_progress VALUES ('f8d9b61e-a211-4d3a-9d61-639369b289e8', '47f7dbeb-4881-44ad-9772-6a9f570555e8', 'studying', 1, 0, NULL, 0, NULL, '2027-01-10 01:02:03.456+00', 2);
INSERT INTO public.word_progress VALUES ('f8d9b61e-a211-4d3a-9d61-639369b289e8', 'c827e422-1077-42d5-9d15-93e51ce13e76', 'spelled', 1, 0, NULL, 0, NULL, '2027-01-10 01:02:03.456+00', 2);
INSERT INTO public.word_progress VALUES ('f8d9b61e-a211-4d3a-9d61-639369b289e8', 'e988830c-64dd-4ee8-931b-404472ebeeb3', 'memorised', 1, 2, '2027-01-09 00:00:00+00', 3, '2027-01-09 00:00:00+00', '2027-01-10 01:02:03.456+00', 2);
INSERT INTO public.words VALUES ('47f7dbeb-4881-44ad-9772-6a9f570555e8', '9b6d6f06-a87f-4a2a-80ed-e93f2d8f5b6d', 'vacancy', '{空室}', 'noun', 'We have one vacancy tonight.', '空室の例文です。', '{}', 0, NULL, NULL, NULL, '9f62e9c7-dcd4-4978-8721-6b4ade062f3a', '{vacancy,vacancies}', 'f0c9758d6bce193d754a9293355b42d1', 'df2ebd22bfaff1a59f9190563fa513d3', '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:00+00', NULL);
INSERT INTO public.words VALUES ('c827e422-1077-42d5-9d15-93e51ce13e76', '9b6d6f06-a87f-4a2a-80ed-e93f2d8f5b6d', 'bellboy', '{ベルボーイ}', NULL, NULL, NULL, '{}', 1, NULL, NULL, NULL, '9f62e9c7-dcd4-4978-8721-6b4ade062f3a', '{bellboy,bellboys,bellboyed,bellboying}', '9350449bed05b365bd2b30f56b501973', NULL, '2027-01-10 03:00:05.234+00', '2027-01-10 03:00:03.335+00', '2027-01-10 03:00:03.335+00', '29cffd06-17db-4371-b004-99814d8d1461');
INSERT INTO public.words VALUES ('e988830c-64dd-4ee8-931b-404472ebeeb3', 'fd4fa240-2087-427d-a82c-7f88afeedbf9', 'invoice', '{請求書}', 'noun', 'Please send the invoice today.', '請求書の例文です。', '{47f7dbeb-4881-44ad-9772-6a9f570555e8}', 2, 'in voice', NULL, NULL, '9f62e9c7-dcd4-4978-8721-6b4ade062f3a', '{invoice,invoices}', '0a4c659ff2229c66d518a749c3c5db52', 'c3a38f38c286af4b0b4807acd624f460', '2027-01-10 03:00:05.234+00', NULL, '2027-01-10 03:00:03.335+00', '29cffd06-17db-4371-b004-99814d8d1461');
ALTER TABLE ONLY public.alembic_version
    ADD CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num);
ALTER TABLE ONLY public.apple_revocations
    ADD CONSTRAINT pk_apple_revocations PRIMARY KEY (id);
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT pk_articles PRIMARY KEY (id);
ALTER TABLE ONLY public.auth_sessions
    ADD CONSTRAINT pk_auth_sessions PRIMARY KEY (id);
ALTER TABLE ONLY public.bookmarks
    ADD CONSTRAINT pk_bookmarks PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.catalogue_versions
    ADD CONSTRAINT pk_catalogue_versions PRIMARY KEY (updated_at);
ALTER TABLE ONLY public.content_moves
    ADD CONSTRAINT pk_content_moves PRIMARY KEY (industry_id, item_id);
ALTER TABLE ONLY public.dialogue_lines
    ADD CONSTRAINT pk_dialogue_lines PRIMARY KEY (dialogue_id, "order");
ALTER TABLE ONLY public.dialogues
    ADD CONSTRAINT pk_dialogues PRIMARY KEY (id);
ALTER TABLE ONLY public.dictionary_entries
    ADD CONSTRAINT pk_dictionary_entries PRIMARY KEY (id);
ALTER TABLE ONLY public.editors
    ADD CONSTRAINT pk_editors PRIMARY KEY (id);
ALTER TABLE ONLY public.industries
    ADD CONSTRAINT pk_industries PRIMARY KEY (id);
ALTER TABLE ONLY public.outbox_mails
    ADD CONSTRAINT pk_outbox_mails PRIMARY KEY (id);
ALTER TABLE ONLY public.password_resets
    ADD CONSTRAINT pk_password_resets PRIMARY KEY (user_id);
ALTER TABLE ONLY public.rate_limit_counters
    ADD CONSTRAINT pk_rate_limit_counters PRIMARY KEY (key_digest);
ALTER TABLE ONLY public.speech_clips
    ADD CONSTRAINT pk_speech_clips PRIMARY KEY (id);
ALTER TABLE ONLY public.store_transactions
    ADD CONSTRAINT pk_store_transactions PRIMARY KEY (subscription_id, transaction_id);
ALTER TABLE ONLY public.study_events
    ADD CONSTRAINT pk_study_events PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT pk_subscriptions PRIMARY KEY (id);
ALTER TABLE ONLY public.units
    ADD CONSTRAINT pk_units PRIMARY KEY (id);
ALTER TABLE ONLY public.used_nonces
    ADD CONSTRAINT pk_used_nonces PRIMARY KEY (digest);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT pk_users PRIMARY KEY (id);
ALTER TABLE ONLY public.word_list_uploads
    ADD CONSTRAINT pk_word_list_uploads PRIMARY KEY (id);
ALTER TABLE ONLY public.word_progress
    ADD CONSTRAINT pk_word_progress PRIMARY KEY (user_id, word_id);
ALTER TABLE ONLY public.words
    ADD CONSTRAINT pk_words PRIMARY KEY (id);
ALTER TABLE ONLY public.editors
    ADD CONSTRAINT uq_editors_email UNIQUE (email);
ALTER TABLE ONLY public.industries
    ADD CONSTRAINT uq_industries_slug UNIQUE (slug);
ALTER TABLE ONLY public.speech_clips
    ADD CONSTRAINT uq_speech_clips_digest UNIQUE (digest);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT uq_subscriptions_store_store_key UNIQUE (store, store_key);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT uq_users_apple_subject UNIQUE (apple_subject);
CREATE INDEX ix_apple_revocations_next_attempt_at ON public.apple_revocations USING btree (next_attempt_at);
CREATE INDEX ix_articles_industry_id ON public.articles USING btree (industry_id);
CREATE INDEX ix_articles_updated_at ON public.articles USING btree (updated_at);
CREATE INDEX ix_auth_sessions_last_used_at ON public.auth_sessions USING btree (last_used_at);
CREATE INDEX ix_auth_sessions_user_id ON public.auth_sessions USING btree (user_id);
CREATE INDEX ix_bookmarks_user_id_revision ON public.bookmarks USING btree (user_id, revision);
CREATE INDEX ix_dialogues_industry_id ON public.dialogues USING btree (industry_id);
CREATE INDEX ix_dialogues_updated_at ON public.dialogues USING btree (updated_at);
CREATE INDEX ix_dictionary_entries_forms ON public.dictionary_entries USING gin (forms) WITH (fastupdate=off);
CREATE INDEX ix_dictionary_entries_headword ON public.dictionary_entries USING btree (headword);
CREATE INDEX ix_dictionary_entries_updated_at ON public.dictionary_entries USING btree (updated_at);
CREATE INDEX ix_industries_updated_at ON public.industries USING btree (updated_at);
CREATE INDEX ix_outbox_mails_next_attempt_at ON public.outbox_mails USING btree (next_attempt_at);
CREATE INDEX ix_outbox_mails_user_id ON public.outbox_mails USING btree (user_id);
CREATE INDEX ix_speech_clips_next_attempt_at ON public.speech_clips USING btree (next_attempt_at);
CREATE INDEX ix_study_events_user_id_revision ON public.study_events USING btree (user_id, revision);
CREATE INDEX ix_subscriptions_next_attempt_at ON public.subscriptions USING btree (next_attempt_at);
CREATE INDEX ix_subscriptions_user_id ON public.subscriptions USING btree (user_id);
CREATE INDEX ix_units_industry_id ON public.units USING btree (industry_id);
CREATE INDEX ix_units_updated_at ON public.units USING btree (updated_at);
CREATE UNIQUE INDEX ix_users_email ON public.users USING btree (email) WHERE (password_hash IS NOT NULL);
CREATE INDEX ix_word_progress_user_id_revision ON public.word_progress USING btree (user_id, revision);
CREATE INDEX ix_words_forms ON public.words USING gin (forms) WITH (fastupdate=off);
CREATE INDEX ix_words_industry_id_updated_at ON public.words USING btree (industry_id, updated_at);
CREATE INDEX ix_words_unit_id ON public.words USING btree (unit_id);
CREATE INDEX ix_words_updated_at ON public.words USING btree (updated_at);
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT fk_articles_edited_by FOREIGN KEY (edited_by) REFERENCES public.editors(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT fk_articles_industry_id FOREIGN KEY (industry_id) REFERENCES public.industries(id);
ALTER TABLE ONLY public.auth_sessions
    ADD CONSTRAINT fk_auth_sessions_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.bookmarks
    ADD CONSTRAINT fk_bookmarks_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.content_moves
    ADD CONSTRAINT fk_content_moves_industry_id FOREIGN KEY (industry_id) REFERENCES public.industries(id);
ALTER TABLE ONLY public.dialogue_lines
    ADD CONSTRAINT fk_dialogue_lines_dialogue_id FOREIGN KEY (dialogue_id) REFERENCES public.dialogues(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.dialogue_lines
    ADD CONSTRAINT fk_dialogue_lines_speech_clip_id FOREIGN KEY (speech_clip_id) REFERENCES public.speech_clips(id);
ALTER TABLE ONLY public.dialogues
    ADD CONSTRAINT fk_dialogues_edited_by FOREIGN KEY (edited_by) REFERENCES public.editors(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.dialogues
    ADD CONSTRAINT fk_dialogues_industry_id FOREIGN KEY (industry_id) REFERENCES public.industries(id);
ALTER TABLE ONLY public.dictionary_entries
    ADD CONSTRAINT fk_dictionary_entries_edited_by FOREIGN KEY (edited_by) REFERENCES public.editors(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.industries
    ADD CONSTRAINT fk_industries_edited_by FOREIGN KEY (edited_by) REFERENCES public.editors(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.industries
    ADD CONSTRAINT fk_industries_parent_id FOREIGN KEY (parent_id) REFERENCES public.industries(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.outbox_mails
    ADD CONSTRAINT fk_outbox_mails_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.password_resets
    ADD CONSTRAINT fk_password_resets_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.store_transactions
    ADD CONSTRAINT fk_store_transactions_subscription_id FOREIGN KEY (subscription_id) REFERENCES public.subscriptions(id);
ALTER TABLE ONLY public.study_events
    ADD CONSTRAINT fk_study_events_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT fk_subscriptions_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.units
    ADD CONSTRAINT fk_units_edited_by FOREIGN KEY (edited_by) REFERENCES public.editors(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.units
    ADD CONSTRAINT fk_units_industry_id FOREIGN KEY (industry_id) REFERENCES public.industries(id);
ALTER TABLE ONLY public.word_list_uploads
    ADD CONSTRAINT fk_word_list_uploads_editor_id FOREIGN KEY (editor_id) REFERENCES public.editors(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.word_list_uploads
    ADD CONSTRAINT fk_word_list_uploads_industry_id FOREIGN KEY (industry_id) REFERENCES public.industries(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.word_progress
    ADD CONSTRAINT fk_word_progress_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.word_progress
    ADD CONSTRAINT fk_word_progress_word_id FOREIGN KEY (word_id) REFERENCES public.words(id);
ALTER TABLE ONLY public.words
    ADD CONSTRAINT fk_words_edited_by FOREIGN KEY (edited_by) REFERENCES public.editors(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.words
    ADD CONSTRAINT fk_words_example_speech_clip_id FOREIGN KEY (example_speech_clip_id) REFERENCES public.speech_clips(id);
ALTER TABLE ONLY public.words
    ADD CONSTRAINT fk_words_industry_id FOREIGN KEY (industry_id) REFERENCES public.industries(id);
ALTER TABLE ONLY public.words
    ADD CONSTRAINT fk_words_speech_clip_id FOREIGN KEY (speech_clip_id) REFERENCES public.speech_clips(id);
ALTER TABLE ONLY public.words
    ADD CONSTRAINT fk_words_unit_id FOREIGN KEY (unit_id) REFERENCES public.units(id);
