import {Platform} from 'react-native';

import {buildMapUrl} from './events';

it('builds the map link of the platform with the location as one parameter', () => {
  const prefix = Platform.select({
    ios: 'https://maps.apple.com/',
    android: 'geo:0,0',
  });

  expect(buildMapUrl('Çay & Simit #2')).toBe(
    `${prefix}?q=%C3%87ay%20%26%20Simit%20%232`,
  );
});
