import {useMutation, QueryClient} from '@tanstack/react-query';

import {signIn} from '../../src/services/api/generated/sdk.gen';
import type {DeviceServices} from '../../src/services/device/DeviceServices';
import {startSession, useSessionStore} from '../../src/stores/sessionStore';
import seed from '../seed/users.json';

const READER_LOGIN_COUNT = 4;

const queryClient = new QueryClient();
const testUsers = seed.users.filter(
  (user, index) =>
    index < READER_LOGIN_COUNT || user.handle === seed.moderatorHandle,
);

type Props = {services: DeviceServices};

/** Shows the app in a phone-sized frame, beside the seeded test logins. */
const PhoneFrame = ({services}: Props) => {
  const login = useMutation(
    {
      mutationFn: (handle: string) =>
        signIn({
          baseURL: services.apiUrl,
          body: {email: `${handle}@example.com`, password: seed.password},
        }),
      onSuccess: async ({data}) => {
        await useSessionStore.load(services.keyValueStorage);
        await startSession(services, data);
      },
    },
    queryClient,
  );

  return (
    <main className="desktop" lang="en">
      <iframe
        key={login.data?.data.token}
        title="Derkenar"
        src={location.href}
      />
      <aside>
        <h1>Derkenar</h1>
        <p>Browser preview of the phone app. Sign in as a sample user:</p>
        {testUsers.map(({handle, displayName}) => (
          <button key={handle} onClick={() => login.mutate(handle)}>
            {displayName}
            {handle === seed.moderatorHandle && ' (moderator)'}
            <small>{handle}@example.com</small>
          </button>
        ))}
        <small>Password: {seed.password}</small>
        {login.error && <p role="alert">{login.error.message}</p>}
      </aside>
    </main>
  );
};

export default PhoneFrame;
