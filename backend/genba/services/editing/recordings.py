"""Validates an uploaded recording by decoding it, and encodes it as the MP3 that the app plays."""

import math
from io import BytesIO

import soundfile

MAXIMUM_DURATION_SECONDS = 60
MINIMUM_PEAK_AMPLITUDE = 0.005
ACCEPTED_FORMATS = frozenset({"MP3", "WAV", "WAVEX"})
MP3_SAMPLE_RATES = frozenset({8000, 11025, 12000, 16000, 22050, 24000, 32000, 44100, 48000})


class InvalidRecordingError(Exception):
    def __init__(self, code: str) -> None:
        super().__init__(f"The recording was refused: {code}.")
        self.code = code


def encode_recording(data: bytes) -> bytes:
    """Return `data` as a mono MP3. Only the decoded samples are kept, so tags and trailing bytes are dropped."""
    try:
        with soundfile.SoundFile(BytesIO(data)) as source:
            sample_rate = source.samplerate
            if source.format not in ACCEPTED_FORMATS:
                raise InvalidRecordingError("recording_format")
            if sample_rate not in MP3_SAMPLE_RATES:
                raise InvalidRecordingError("recording_sample_rate")
            max_frame_count = MAXIMUM_DURATION_SECONDS * sample_rate
            frames = source.read(max_frame_count + 1, dtype="float32", always_2d=True)
    except soundfile.SoundFileError as error:
        raise InvalidRecordingError("recording_format") from error

    if len(frames) > max_frame_count:
        raise InvalidRecordingError("recording_too_long")
    samples = frames.mean(axis=1)
    peak_amplitude = abs(samples).max(initial=0)
    if not math.isfinite(peak_amplitude):
        raise InvalidRecordingError("recording_format")
    if peak_amplitude < MINIMUM_PEAK_AMPLITUDE:
        raise InvalidRecordingError("recording_silent")
    output = BytesIO()
    soundfile.write(output, samples.clip(-1, 1), sample_rate, format="MP3")
    return output.getvalue()
