import shutil
from dataclasses import replace
from io import BytesIO

import pytest
import soundfile

from genba.integrations.speech import FliteSynthesizer, SynthesisError, Voice
from genba.services.media import save_recording
from genba.services.speech_text import to_speakable_text
from genba.workers.tasks import pregenerate_audio
from tests.support.catalogue import change_item, find_item
from tests.support.learners import get_error

requires_flite = pytest.mark.skipif(shutil.which("flite") is None, reason="flite is not installed")


def get_word(learner, catalogue):
    return find_item(learner.get_content()["words"], catalogue.free_word)


def list_line_audio(learner, catalogue):
    lines = find_item(learner.get_content()["dialogues"], catalogue.free_dialogue)["lines"]
    return [learner.client.get(line["audioUrl"]).text for line in lines]


def test_a_clip_is_served_without_a_token(client, learner, catalogue):
    response = client.get(get_word(learner, catalogue)["audioUrl"])

    assert (response.text, response.headers["Content-Type"]) == ("rms:vacancy", "audio/mpeg")


def test_a_clip_is_synthesised_once(client, learner, catalogue, speech_synthesizer):
    url = get_word(learner, catalogue)["audioUrl"]
    client.get(url)

    response = client.get(url)

    assert (response.text, response.headers["Content-Type"]) == ("rms:vacancy", "audio/mpeg")
    assert speech_synthesizer.call_count == 1


def test_a_clip_supports_range_requests(client, learner, catalogue):
    response = client.get(get_word(learner, catalogue)["audioUrl"], headers={"Range": "bytes=4-"})

    assert (response.status_code, response.text) == (206, "vacancy")


def test_a_clip_supports_head_requests(client, learner, catalogue):
    response = client.head(get_word(learner, catalogue)["audioUrl"])

    assert (response.status_code, response.headers["Content-Length"]) == (200, "11")


@pytest.mark.parametrize("path", [f"speech/{'0' * 32}", f"recordings/{'0' * 32}", "speech/..%2F..%2Fx", "speech/%00"])
def test_an_unknown_file_is_not_found(client, path):
    assert get_error(client.get(f"/media/{path}.mp3")) == (404, "not_found")


def test_a_failed_synthesis_is_reported_as_unavailable(client, learner, catalogue, speech_synthesizer):
    speech_synthesizer.synthesize_mp3 = FliteSynthesizer("false").synthesize_mp3

    assert get_error(client.get(get_word(learner, catalogue)["audioUrl"])) == (503, "service_unavailable")


def test_changed_text_gets_a_new_url(learner, catalogue, session_factory):
    url = get_word(learner, catalogue)["audioUrl"]

    change_item(session_factory, catalogue.free_word, tts_text="vay can see")

    assert get_word(learner, catalogue)["audioUrl"] != url


def test_a_recording_replaces_the_synthesised_clip(client, learner, catalogue, session_factory, settings):
    change_item(session_factory, catalogue.free_word, recording_id=save_recording(settings.media_directory, b"studio"))

    assert client.get(get_word(learner, catalogue)["audioUrl"]).content == b"studio"


def test_the_second_speaker_has_the_second_voice(learner, catalogue):
    assert list_line_audio(learner, catalogue) == ["rms:Good evening.", "slt:What is your ADR?"]


def test_a_changed_dialogue_line_gets_a_new_clip(learner, catalogue, session_factory):
    changed_line = replace(catalogue.free_dialogue.lines[0], text_en="Good morning.")

    change_item(session_factory, catalogue.free_dialogue, lines=[changed_line])

    assert list_line_audio(learner, catalogue) == ["rms:Good morning."]


def test_a_words_tts_text_applies_in_its_industrys_dialogues(learner, catalogue, session_factory):
    change_item(session_factory, catalogue.paid_word, headword="ADR", tts_text="A D R")

    assert list_line_audio(learner, catalogue)[1] == "slt:What is your A D R?"


@pytest.mark.parametrize("speech_synthesizer", [None])
def test_audio_urls_are_null_without_a_synthesiser(learner, catalogue):
    word = get_word(learner, catalogue)

    assert (word["audioUrl"], word["exampleAudioUrl"]) == (None, None)


@pytest.mark.parametrize(("is_enabled", "expected_file_count"), [(True, 6), (False, 0)])
def test_the_worker_pregenerates_clips_when_enabled(context, catalogue, settings, is_enabled, expected_file_count):
    settings.pregenerate_audio = is_enabled

    pregenerate_audio(context)

    assert len(list(settings.media_directory.rglob("*.mp3"))) == expected_file_count


@pytest.mark.parametrize(
    ("text", "expected"),
    [("The café’s menu", "The cafe's menu"), ("It is ¥1,200.", "It is 1,200 yen."), ("空室", None), ("…", None)],
)
def test_text_is_folded_to_what_flite_can_read(text, expected):
    assert to_speakable_text(text) == expected


@requires_flite
@pytest.mark.parametrize("text", ["invoice", "-o /dev/null"])
def test_flite_produces_audible_mp3(text):
    audio = soundfile.info(BytesIO(FliteSynthesizer("flite").synthesize_mp3(text, Voice.PRIMARY)))

    assert audio.format == "MP3"
    assert audio.duration > 0.4


@requires_flite
def test_flite_output_for_japanese_text_is_refused():
    with pytest.raises(SynthesisError):
        FliteSynthesizer("flite").synthesize_mp3("請求書", Voice.PRIMARY)
