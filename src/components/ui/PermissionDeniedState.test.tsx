import {fireEvent, screen} from '@testing-library/react-native';

import {renderComponent} from '../../../dev/testing/renderComponent';
import PermissionDeniedState from './PermissionDeniedState';

it('opens the system settings', async () => {
  const {services} = await renderComponent(
    <PermissionDeniedState
      permission="camera"
      message="Scanning uses the camera."
    />,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Open Settings'}));

  expect(services.permissions.openSettings).toHaveBeenCalled();
});
