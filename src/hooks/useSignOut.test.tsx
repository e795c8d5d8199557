import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';

import {enqueueThought} from '../../dev/testing/outbox';
import {api, renderApp} from '../../dev/testing/renderApp';
import {ServicesContext} from '../context/ServicesContext';
import {createQueryClient} from '../services/query/createQueryClient';
import {updateMessageDraft} from '../stores/chatStore';
import {EMPTY_DRAFT, storeDraft} from '../stores/draftStore';
import {getToken} from '../stores/sessionStore';
import {useSignOut} from './useSignOut';

const renderSignOut = async () => {
  const services = await renderApp({isOnline: false});
  const queryClient = createQueryClient();
  const wrapper = ({children}) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  return {services, ...renderHook(useSignOut, {wrapper})};
};

const waitForSignOut = services =>
  waitFor(async () =>
    expect(await services.tokenStorage.getToken()).toBeNull(),
  );

it('revokes the session and deletes its token', async () => {
  const {result, services} = await renderSignOut();

  act(() => result.current.requestSignOut());

  await waitForSignOut(services);
  expect(api.getRequests('signOut')).toHaveLength(1);
});

it('asks first when an item is unsent', async () => {
  const {result} = await renderSignOut();
  await enqueueThought('Unsent');

  act(() => result.current.requestSignOut());

  expect(result.current.dialogProps).toMatchObject({
    visible: true,
    message: 'Signing out now deletes 1 unsent change.',
  });
  expect(getToken()).not.toBeNull();
});

it.each([
  ['post', () => storeDraft('thought', {...EMPTY_DRAFT, text: 'Draft'})],
  ['message', () => updateMessageDraft('dm:1', {text: 'Draft'})],
])('asks first when a %s draft is stored', async (_kind, saveDraft) => {
  const {result} = await renderSignOut();
  await act(async () => saveDraft());

  act(() => result.current.requestSignOut());

  expect(result.current.dialogProps).toMatchObject({
    visible: true,
    message: '1 draft on this phone will be deleted.',
  });
});

it('erases unsent items when the session was already revoked', async () => {
  api.failRoute('signOut', {status: 401, code: 'unauthorized'});
  const {result, services} = await renderSignOut();
  await enqueueThought('Unsent');

  act(() => result.current.dialogProps.onConfirm());

  await waitFor(() =>
    expect([...services.keyValueStorage.items.values()].join()).not.toContain(
      'Unsent',
    ),
  );
});

it('erases unsent items and their photos once confirmed', async () => {
  const {result, services} = await renderSignOut();
  const {photos} = await services.photos.takePhoto();
  await enqueueThought('Unsent', photos);

  act(() => result.current.dialogProps.onConfirm());
  await waitForSignOut(services);

  expect([...services.keyValueStorage.items.values()].join()).not.toContain(
    'Unsent',
  );
  expect(services.photos.storedFileNames.size).toBe(0);
});
