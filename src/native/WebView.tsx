import {StyleSheet} from 'react-native';
import NativeWebView, {type WebViewMessageEvent} from 'react-native-webview';

import {useAppTheme} from '../context/ThemeContext';
import type {WebViewProps} from '../services/device/webView';

// The library matches originWhitelist by prefix and opens every other URL in an
// external app, so all requests go to onShouldStartLoadWithRequest instead.
const ALL_ORIGINS = ['*'];

const WebView = ({
  url,
  accessibilityLabel,
  onMessage,
  onLoad,
  onError,
}: WebViewProps) => {
  const {colors} = useAppTheme();
  const {origin} = new URL(url);
  const isSameOrigin = (otherUrl: string) =>
    otherUrl === origin || otherUrl.startsWith(`${origin}/`);

  const handleMessage = ({nativeEvent}: WebViewMessageEvent) => {
    if (isSameOrigin(nativeEvent.url)) {
      onMessage(nativeEvent.data);
    }
  };
  const handleError = () => onError();

  return (
    <NativeWebView
      accessibilityLabel={accessibilityLabel}
      source={{uri: url}}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => isSameOrigin(request.url)}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      allowsLinkPreview={false}
      bounces={false}
      overScrollMode="never"
      onMessage={handleMessage}
      onLoad={() => onLoad?.()}
      onError={handleError}
      onHttpError={handleError}
      onContentProcessDidTerminate={handleError}
      onRenderProcessGone={handleError}
      style={[styles.webView, {backgroundColor: colors.mediaBackground}]}
    />
  );
};

const styles = StyleSheet.create({
  webView: {flex: 1},
});

export default WebView;
