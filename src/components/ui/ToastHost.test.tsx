import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {renderComponent} from '../../../dev/testing/renderComponent';
import {showErrorToast, showSuccessToast} from '../../services/toast';

beforeEach(() => renderComponent(<></>));

it('announces the message', () => {
  act(() => showSuccessToast('Saved'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved',
  );
});

it('retries once for a double tap', () => {
  const onRetry = jest.fn();
  act(() => showErrorToast('Saving failed', onRetry));
  const retryButton = screen.getByRole('button', {name: 'Try again'});

  fireEvent.press(retryButton);
  fireEvent.press(retryButton);

  expect(onRetry).toHaveBeenCalledTimes(1);
});

it('removes the message after its timeout and exit animation', () => {
  act(() => showSuccessToast('Saved'));

  act(() => jest.runOnlyPendingTimers());
  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByText('Saved')).toBeNull();
});
