/**
 * A web page that fills its parent, may use the camera and microphone, and cannot
 * navigate away from the origin of `url`.
 */
export type WebViewProps = {
  url: string;
  accessibilityLabel: string;
  /** Receives each string that the page posts to the app. */
  onMessage(data: string): void;
  onLoad?(): void;
  /** Called on a network error, an HTTP error status or a terminated web content process. */
  onError(): void;
};
