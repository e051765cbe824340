import { Directory, File, Paths } from 'expo-file-system';

import type { AudioCache } from './audioCache';

export function createFileAudioCache(): AudioCache {
  // Store guidelines keep downloadable files out of backups, which is what the cache directory does.
  const directory = new Directory(Paths.cache, 'audio');
  const downloadsByUrl = new Map<string, Promise<string>>();

  function getFile(url: string): File {
    return new File(directory, url.slice(url.lastIndexOf('/') + 1));
  }

  async function downloadClip(url: string): Promise<string> {
    directory.create({ idempotent: true });
    const file = getFile(url);
    // An interrupted download leaves a partial file on Android, so it gets its name when complete.
    const download = await File.downloadFileAsync(url, new File(directory, `${file.name}.part`), { idempotent: true });
    await download.move(file);
    return file.uri;
  }

  return {
    hasClip: (url) => getFile(url).exists,
    async loadClip(url) {
      const file = getFile(url);
      if (file.exists) return file.uri;
      const download = downloadsByUrl.get(url) ?? downloadClip(url).finally(() => downloadsByUrl.delete(url));
      downloadsByUrl.set(url, download);
      return download;
    },
    clearClips() {
      if (directory.exists) directory.delete();
    },
  };
}
