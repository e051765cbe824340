"""Speech synthesis."""

import shutil
import subprocess
import tempfile
from enum import StrEnum
from io import BytesIO
from pathlib import Path
from typing import Protocol

import soundfile
import structlog

SYNTHESIS_TIMEOUT_SECONDS = 30
# flite exits with status 0 for text that it cannot read, and writes silence.
MIN_PEAK_AMPLITUDE = 0.05

logger = structlog.get_logger()


class Voice(StrEnum):
    PRIMARY = "rms"
    SECONDARY = "slt"


class SynthesisError(Exception):
    pass


class SpeechSynthesizer(Protocol):
    def synthesize_mp3(self, text: str, voice: Voice) -> bytes:
        """Return `text` as MP3 audio, or raise `SynthesisError`."""


class FliteSynthesizer:
    def __init__(self, executable: str) -> None:
        self.executable = executable

    def synthesize_mp3(self, text: str, voice: Voice) -> bytes:
        with tempfile.TemporaryDirectory() as directory:
            text_path, wav_path = Path(directory, "input.txt"), Path(directory, "output.wav")
            text_path.write_text(f"{text}\n", encoding="utf-8")
            command = [self.executable, "-voice", voice.value, "-f", str(text_path), "-o", str(wav_path)]
            try:
                subprocess.run(command, check=True, capture_output=True, timeout=SYNTHESIS_TIMEOUT_SECONDS)
                samples, sample_rate = soundfile.read(wav_path, dtype="float32")
            except (OSError, subprocess.SubprocessError, soundfile.SoundFileError) as error:
                raise SynthesisError(f"flite failed with voice {voice.value}") from error
        if abs(samples).max(initial=0) < MIN_PEAK_AMPLITUDE:
            raise SynthesisError(f"flite produced silence with voice {voice.value}")
        output = BytesIO()
        soundfile.write(output, samples, sample_rate, format="MP3")
        return output.getvalue()


def find_speech_synthesizer() -> SpeechSynthesizer | None:
    executable = shutil.which("flite")
    if executable is None:
        logger.warning("flite_not_found", detail="Audio URLs are null except for recordings. Install flite for audio.")
        return None
    return FliteSynthesizer(executable)
