import { File } from 'expo-file-system';

import { createFileAudioCache } from '../fileAudioCache';

const mockUris = new Set();

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
      this.name = name;
    }
    get exists() {
      return mockUris.has(this.uri);
    }
    create() {
      mockUris.add(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`Entry does not exist: uri=${this.uri}`);
      mockUris.forEach((uri) => uri.startsWith(this.uri) && mockUris.delete(uri));
    }
    async move(destination) {
      this.delete();
      destination.create();
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

const CLIP_URL = 'http://localhost/media/speech/abc.mp3';
const CLIP_URI = 'file:///cache/audio/abc.mp3';

let cache;

beforeEach(() => {
  mockUris.clear();
  File.downloadFileAsync = jest.fn(async (_url, destination) => {
    destination.create();
    return destination;
  });
  cache = createFileAudioCache();
});

function interruptNextDownload() {
  File.downloadFileAsync.mockImplementationOnce(async (_url, destination) => {
    destination.create();
    throw new Error('Connection reset');
  });
}

test('a clip is downloaded into the cache directory', async () => {
  expect(await cache.loadClip(CLIP_URL)).toBe(CLIP_URI);
  expect(cache.hasClip(CLIP_URL)).toBe(true);
});

test('a clip is not downloaded again after a relaunch', async () => {
  await cache.loadClip(CLIP_URL);
  await createFileAudioCache().loadClip(CLIP_URL);
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
});

test('concurrent requests share one download', async () => {
  expect(await Promise.all([cache.loadClip(CLIP_URL), cache.loadClip(CLIP_URL)])).toEqual([CLIP_URI, CLIP_URI]);
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
});

test('a partial download does not count as a clip', async () => {
  interruptNextDownload();
  await expect(cache.loadClip(CLIP_URL)).rejects.toThrow('Connection reset');
  expect(cache.hasClip(CLIP_URL)).toBe(false);
});

test('a failed download can be retried', async () => {
  interruptNextDownload();
  await cache.loadClip(CLIP_URL).catch(() => {});
  expect(await cache.loadClip(CLIP_URL)).toBe(CLIP_URI);
});

test('clearing removes the clips', async () => {
  await cache.loadClip(CLIP_URL);
  cache.clearClips();
  expect(cache.hasClip(CLIP_URL)).toBe(false);
});

test('clearing before any download does not throw', () => {
  expect(() => cache.clearClips()).not.toThrow();
});
