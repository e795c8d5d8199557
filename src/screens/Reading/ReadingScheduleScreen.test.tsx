import {screen, waitFor} from '@testing-library/react-native';

import {buildCheckpoint} from '../../../dev/api/fixtures/readings';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {storeReading} from '../../../dev/testing/readings';
import {api, renderApp} from '../../../dev/testing/renderApp';

const renderSchedule = (overrides: {canManage: boolean}) =>
  renderApp({link: `readings/${storeReading(overrides).id}/schedule`});

it('shows a member the counts and no editing controls', async () => {
  api.records.checkpoints.push(buildCheckpoint({reachedCount: 7}));

  await renderSchedule({canManage: false});

  expect(await screen.findByText('7 members got here')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /checkpoint|First half/}),
  ).toBeNull();
});

it('lists a checkpoint that an admin adds', async () => {
  await renderSchedule({canManage: true});

  await pressButton('Add a checkpoint');
  await fillField('Page', '120');
  await fillField('Label', 'Part one');
  await pressButton('Save');

  expect(await screen.findByText('Part one')).toBeOnTheScreen();
});

it('sends only the changed fields of a checkpoint', async () => {
  api.records.checkpoints.push(buildCheckpoint());
  await renderSchedule({canManage: true});

  await pressButton(/First half/);
  await fillField('Label', 'Part one');
  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('updateCheckpoint')[0]?.body).toEqual({
      label: 'Part one',
    }),
  );
});

it('deletes a checkpoint after a confirmation', async () => {
  api.records.checkpoints.push(buildCheckpoint());
  await renderSchedule({canManage: true});

  await pressButton(/First half/);
  await pressButton('Delete');
  await pressButton('Delete the checkpoint');

  expect(
    await screen.findByText('This reading has no schedule'),
  ).toBeOnTheScreen();
});
