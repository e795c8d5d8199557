import {Platform} from 'react-native';

import {getTextStyle} from './textStyle';

it('sets fontStyle for an italic font on iOS only', () => {
  expect(getTextStyle('handle').fontStyle).toBe(
    Platform.OS === 'ios' ? 'italic' : undefined,
  );
});
