import { clear, createStore, get, set } from 'idb-keyval';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type {
  ImageCache,
  ImageProps,
  MediaSource,
  VideoPlayerProps,
} from '../../../src/adapters/media';
import { readLocalUri } from './files';

const cacheStore = createStore('quayside-image-cache', 'images');

export const imageCache: ImageCache = { clear: () => clear(cacheStore) };

/** `<img>` and `<video>` cannot send headers, so the file is fetched and shown as a blob. */
async function loadBlob(source: MediaSource, signal: AbortSignal): Promise<Blob> {
  const { uri, headers, isCacheOnly } = source;
  if (!uri.startsWith('http')) {
    return readLocalUri(uri);
  }
  const cachedBlob = await get<Blob>(uri, cacheStore);
  if (cachedBlob) {
    return cachedBlob;
  }
  if (isCacheOnly) {
    throw new Error(`${uri} is not cached, and isCacheOnly is true.`);
  }
  const response = await fetch(uri, { headers, signal, cache: 'no-store' });
  if (!response.ok) {
    throw new Error(`${uri} answered with status ${response.status}.`);
  }
  const blob = await response.blob();
  if (blob.type.startsWith('image/')) {
    await set(uri, blob, cacheStore);
  }
  return blob;
}

/** Returns undefined until the first load ends, and null after a failure. */
function useObjectUrl(source: MediaSource, onError?: () => void): string | null | undefined {
  const [objectUrl, setObjectUrl] = useState<string | null>();
  const reportError = useEffectEvent(() => onError?.());
  // Native views also compare sources by value.
  const sourceJson = JSON.stringify(source);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadBlob(JSON.parse(sourceJson), signal).then(
      blob => {
        if (!signal.aborted) {
          setObjectUrl(URL.createObjectURL(blob));
        }
      },
      () => {
        if (!signal.aborted) {
          setObjectUrl(null);
          reportError();
        }
      },
    );
    return () => controller.abort();
  }, [sourceJson]);

  return objectUrl;
}

export function Image({ source, resizeMode, onLoad, onError }: ImageProps): ReactElement {
  const objectUrl = useObjectUrl(source, onError);
  if (!objectUrl) {
    return <div data-loading={objectUrl === undefined} />;
  }
  return (
    <img
      alt=""
      className="media"
      draggable={false}
      src={objectUrl}
      style={{ objectFit: resizeMode }}
      onLoad={() => {
        URL.revokeObjectURL(objectUrl);
        onLoad?.();
      }}
      onError={() => onError?.()}
    />
  );
}

export function VideoPlayer({ source, onError }: VideoPlayerProps): ReactElement {
  const objectUrl = useObjectUrl(source, onError);
  if (!objectUrl) {
    return <div data-loading={objectUrl === undefined} />;
  }
  return (
    <video autoPlay controls playsInline className="media" src={objectUrl} onError={onError} />
  );
}
