import {onlineManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

type ImageSourceProps = {source: {uri: string}; onError: () => void};

/** Props for an Image of `url`, or null when there is no URL or it failed to load. */
export const useImageSource = (
  url: string | null | undefined,
): ImageSourceProps | null => {
  // The URL, not a flag, because a recycled list row keeps its state.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  // A failed image loads again when the connection returns.
  useEffect(
    () =>
      failedUrl === null
        ? undefined
        : onlineManager.subscribe(isOnline => isOnline && setFailedUrl(null)),
    [failedUrl],
  );

  return url && url !== failedUrl
    ? {source: {uri: url}, onError: () => setFailedUrl(url)}
    : null;
};
