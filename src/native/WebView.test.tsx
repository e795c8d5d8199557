import {fireEvent, render, screen} from '@testing-library/react-native';

import WebView from './WebView';

jest.mock('react-native-webview', () => require('react-native').View);

const renderWebView = () => {
  const handlers = {onMessage: jest.fn(), onError: jest.fn()};
  render(
    <WebView
      url="https://api.example/rooms/1#ticket"
      accessibilityLabel="Call"
      {...handlers}
    />,
  );
  return {nativeView: screen.getByLabelText('Call'), ...handlers};
};

it.each([
  ['https://api.example/rooms/2', true],
  ['https://api.example.other.example/', false],
  ['https://api.example@other.example/', false],
  ['https://api.example:8443/', false],
  ['http://api.example/', false],
  ['file:///photos/a.jpg', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  const {nativeView} = renderWebView();

  expect(nativeView.props.onShouldStartLoadWithRequest({url})).toBe(isAllowed);
});

// Android reports the sender's origin, and iOS its full URL.
it.each(['https://api.example', 'https://api.example/rooms/1'])(
  'forwards a message from %s',
  url => {
    const {nativeView, onMessage} = renderWebView();

    fireEvent(nativeView, 'message', {nativeEvent: {url, data: 'left'}});

    expect(onMessage).toHaveBeenCalledWith('left');
  },
);

it('drops a message from another origin', () => {
  const {nativeView, onMessage} = renderWebView();

  fireEvent(nativeView, 'message', {
    nativeEvent: {url: 'https://other.example', data: 'left'},
  });

  expect(onMessage).not.toHaveBeenCalled();
});

it.each([
  'onError',
  'onHttpError',
  'onContentProcessDidTerminate',
  'onRenderProcessGone',
])('reports %s as an error', propName => {
  const {nativeView, onError} = renderWebView();

  nativeView.props[propName]();

  expect(onError).toHaveBeenCalledTimes(1);
});
