/** `stopped` means that other playback, `stopPlayback` or the system interrupted it. */
export type PlaybackResult = 'finished' | 'stopped' | 'failed';

/** Begins a playback, reports its end through `settle`, and returns the function that cleans it up. */
export type StartPlayback = (settle: (result: PlaybackResult) => void) => (result: PlaybackResult) => void;
