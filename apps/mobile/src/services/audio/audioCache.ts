/** Audio files on the device, keyed by absolute URL. A URL's content never changes. */
export interface AudioCache {
  hasClip(url: string): boolean;
  /** Resolves to a playable local URI, after a download if the clip is not cached. */
  loadClip(url: string): Promise<string>;
  clearClips(): void;
}
