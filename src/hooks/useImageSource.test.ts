import {onlineManager} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';

import {useImageSource} from './useImageSource';

const IMAGE_URL = 'https://derkenar.example/media/first';

const renderFailedImage = () => {
  onlineManager.setOnline(false);
  const hook = renderHook(useImageSource, {initialProps: IMAGE_URL});
  act(() => hook.result.current.onError());
  return hook;
};

it('returns no source after the image fails', () => {
  const {result} = renderFailedImage();

  expect(result.current).toBeNull();
});

it('loads a failed image again when the connection returns', () => {
  const {result} = renderFailedImage();

  act(() => onlineManager.setOnline(true));

  expect(result.current.source).toEqual({uri: IMAGE_URL});
});
