import math
from io import BytesIO

import pytest
import soundfile

from tests.support.catalogue import find_item
from tests.support.pages import list_field_errors, submit_form

CYCLE_FRAME_COUNT = 20


def create_audio(audio_format="WAV", *, seconds=0.5, amplitude=0.5, sample_rate=8000, subtype=None):
    cycle = [amplitude * math.sin(math.tau * index / CYCLE_FRAME_COUNT) for index in range(CYCLE_FRAME_COUNT)]
    frames = [(sample, sample) for sample in cycle] * int(seconds * sample_rate / CYCLE_FRAME_COUNT)
    output = BytesIO()
    soundfile.write(output, frames, sample_rate, format=audio_format, subtype=subtype)
    return output.getvalue()


def build_upload(data, field_name="recording_id"):
    return {f"{field_name}-upload": ("voice.mp3", data, "audio/mpeg")}


@pytest.fixture
def word_url(catalogue):
    return f"/admin/words/{catalogue.free_word.id}"


@pytest.fixture
def get_word(catalogue, learner):
    return lambda: find_item(learner.get_content()["words"], catalogue.free_word)


def test_form_plays_the_clips_that_learners_hear(editor, word_url, get_word):
    page, word = editor.get(word_url), get_word()

    assert f'src="{word["audioUrl"]}"' in page.text
    assert f'src="{word["exampleAudioUrl"]}"' in page.text


def test_tts_text_gives_the_word_a_new_clip(editor, word_url, get_word):
    previous_url = get_word()["audioUrl"]

    submit_form(editor, word_url, {"tts_text": "vay can see"})

    assert get_word()["audioUrl"] not in (previous_url, None)


def test_japanese_tts_text_is_refused(editor, word_url):
    assert list(list_field_errors(submit_form(editor, word_url, {"tts_text": "ベイカンシー"}))) == ["tts_text"]


@pytest.mark.parametrize("audio_format", ["WAV", "MP3"])
def test_recording_replaces_the_synthesised_clip(editor, client, word_url, get_word, audio_format):
    submit_form(editor, word_url, files=build_upload(create_audio(audio_format)))

    url = get_word()["audioUrl"]
    assert url.startswith("/media/recordings/")
    assert soundfile.info(BytesIO(client.get(url).content)).format == "MP3"


@pytest.mark.parametrize(
    ("create_data", "expected"),
    [
        (lambda: b"<html><script>x</script></html>", "not MP3 or WAV"),
        (lambda: b"", "not MP3 or WAV"),
        (lambda: create_audio()[:30], "not MP3 or WAV"),
        (lambda: create_audio("FLAC"), "not MP3 or WAV"),
        (lambda: create_audio(amplitude=math.nan, subtype="FLOAT"), "not MP3 or WAV"),
        (lambda: create_audio(amplitude=0), "silent"),
        (lambda: create_audio(seconds=61), "at most 60 seconds"),
        (lambda: create_audio(sample_rate=7000), "sample rate"),
    ],
    ids=["html", "empty", "truncated", "flac", "nan", "silent", "long", "sample_rate"],
)
def test_upload_with_unusable_audio_is_refused(editor, word_url, get_word, create_data, expected):
    response = submit_form(editor, word_url, files=build_upload(create_data()))

    assert expected in list_field_errors(response)["recording_id"]
    assert get_word()["audioUrl"].startswith("/media/speech/")


def test_failed_form_keeps_the_upload(editor, word_url, get_word):
    failed_page = submit_form(editor, word_url, {"headword": ""}, build_upload(create_audio(), "example_recording_id"))

    submit_form(editor, failed_page, {"headword": "vacancy"})

    assert get_word()["exampleAudioUrl"].startswith("/media/recordings/")


def test_discarding_a_recording_restores_the_synthesised_clip(editor, word_url, get_word):
    synthesised_url = get_word()["audioUrl"]
    page = submit_form(editor, word_url, files=build_upload(create_audio()))

    submit_form(editor, page, {"recording_id-discard": "on"})

    assert get_word()["audioUrl"] == synthesised_url


def test_recording_moves_with_its_dialogue_line(editor, catalogue, learner):
    url = f"/admin/dialogues/{catalogue.free_dialogue.id}"
    page = submit_form(editor, url, {"action": "down:0"}, build_upload(create_audio(), "lines-0-recording_id"))

    submit_form(editor, page)

    lines = find_item(learner.get_content()["dialogues"], catalogue.free_dialogue)["lines"]
    assert [line["audioUrl"].split("/")[2] for line in lines] == ["speech", "recordings"]
