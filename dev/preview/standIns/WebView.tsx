import {useEffect, useRef, type CSSProperties} from 'react';

import type {WebViewProps} from '../../../src/services/device/webView';

/** An iframe reports no load error, so `onError` is never called in the preview. */
const WebView = ({
  url,
  accessibilityLabel,
  onMessage,
  onLoad,
}: WebViewProps) => {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const handleMessage = (event: MessageEvent<unknown>) => {
      const isFromPage =
        event.source === frameRef.current?.contentWindow &&
        event.origin === new URL(url).origin;
      if (isFromPage && typeof event.data === 'string') {
        onMessage(event.data);
      }
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [url, onMessage]);

  return (
    <iframe
      ref={frameRef}
      data-testid="web-view"
      title={accessibilityLabel}
      src={url}
      allow="camera; microphone; autoplay"
      onLoad={() => onLoad?.()}
      style={frameStyle}
    />
  );
};

const frameStyle: CSSProperties = {flex: 1, width: '100%', border: 0};

export default WebView;
