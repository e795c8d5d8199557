import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildAuditEntry,
  buildReportEvidence,
  buildReportGroup,
  buildSanction,
  buildSnapshot,
} from '../../../dev/api/fixtures/moderation';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

const EMPTY_TITLE = 'No reports are waiting';

const renderQueue = async (tab = 'reports') => {
  api.records.currentUser.role = 'moderator';
  api.records.reportGroups.push(buildReportGroup());
  await renderApp({link: `moderation?tab=${tab}`});
};

const listDecisions = () =>
  api.getRequests('decideReportGroup').map(({body}) => body);

it('is closed to other users', async () => {
  await renderApp({link: 'moderation'});

  expect(await screen.findByText(/Only moderators/)).toBeOnTheScreen();
});

it.each([
  ['Dismiss', 'dismiss'],
  ['Remove', 'remove'],
])('closes a group with one tap on %s', async (label, decision) => {
  await renderQueue();

  await pressButton(label);

  await screen.findByText(EMPTY_TITLE);
  expect(listDecisions()).toEqual([{decision}]);
});

it('says what Remove does to a reported user', async () => {
  api.records.currentUser.role = 'moderator';
  api.records.reportGroups.push(buildReportGroup({targetType: 'user'}));

  await renderApp({link: 'moderation'});

  expect(
    await screen.findByText(/messages and comments stay/),
  ).toBeOnTheScreen();
});

it('suspends for the chosen duration and removes the content', async () => {
  await renderQueue();

  await pressButton('Suspend');
  await pressButton('For 7 days');

  await screen.findByText(EMPTY_TITLE);
  expect(listDecisions()).toEqual([
    {decision: 'suspend_temporarily', removeContent: true},
  ]);
});

it('undoes a removal from its toast', async () => {
  const sanction = buildSanction();
  api.records.sanctions.push(sanction);
  await renderQueue();
  await pressButton('Remove');

  await pressButton('Undo');

  await screen.findByText('Decision reversed');
  expect(api.getRequests('reverseSanction')[0].path).toEqual({
    sanctionId: sanction.id,
  });
});

it('drops a group that another moderator decided', async () => {
  api.failRoute('decideReportGroup', {status: 409, code: 'already_decided'});
  await renderQueue();

  await pressButton('Remove');

  await screen.findByText('Another moderator decided first.');
  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

it('keeps the group when the request fails', async () => {
  api.failRoute('decideReportGroup');
  await renderQueue();

  await pressButton('Remove');

  await screen.findByRole('button', {name: 'Try again'});
  expect(screen.getByText('Reported text')).toBeOnTheScreen();
});

it('opens the context of a group', async () => {
  api.records.groupReports.push(
    buildReportEvidence({context: [buildSnapshot('An earlier message')]}),
  );
  await renderQueue();

  await pressButton('See context');

  expect(await screen.findByText('An earlier message')).toBeOnTheScreen();
});

it('counts an appeal that arrived before its tab was opened', async () => {
  await renderQueue();
  await screen.findByRole('tab', {name: 'Open 1'});
  api.records.sanctions.push(buildSanction({appealState: 'open'}));

  fireEvent.press(screen.getByRole('tab', {name: 'Appeals'}));

  expect(await screen.findByRole('tab', {name: 'Appeals 1'})).toBeOnTheScreen();
});

it('rejects an appeal', async () => {
  api.records.sanctions.push(buildSanction({appealState: 'open'}));
  await renderQueue('appeals');

  await pressButton('Reject');

  expect(await screen.findByText('No appeals are waiting')).toBeOnTheScreen();
});

it('reverses a sanction from the history after a confirmation', async () => {
  api.records.auditEntries.push(buildAuditEntry());
  await renderQueue('history');
  await pressButton('Reverse');
  await screen.findByText('Reverse this decision?');

  await pressButton('Reverse');

  await waitFor(() =>
    expect(api.getRequests('reverseSanction')).toHaveLength(1),
  );
});
