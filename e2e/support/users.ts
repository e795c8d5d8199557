import {randomBytes} from 'node:crypto';
import {Agent} from 'node:http';
import type {AxiosError} from 'axios';

import {
  type Client,
  createClient,
} from '../../src/services/api/generated/client';
import {acceptRules, signUp} from '../../src/services/api/generated/sdk.gen';
import type {
  CurrentUser,
  Session,
  SignUpRequest,
} from '../../src/services/api/generated/types.gen';
import {API_URL, runFlask} from './stack';

export type TestUser = CurrentUser & {
  token: string;
  /** Pass it to a generated function to call the API as this user. */
  client: Client;
};

export const PASSWORD = 'end-to-end-password';

const throwWithResponseBody = (error: AxiosError): never => {
  error.message += `: ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
  throw error;
};

export const createApiClient = (token?: string): Client => {
  const client = createClient({
    baseURL: API_URL,
    auth: token,
    throwOnError: true,
    // Node can reuse an idle connection just as gunicorn closes it.
    httpAgent: new Agent({keepAlive: false}),
  });
  client.instance.interceptors.response.use(undefined, throwWithResponseBody);
  return client;
};

export const toTestUser = ({user, token}: Session): TestUser => ({
  ...user,
  token,
  client: createApiClient(token),
});

/** Signs up a user with a unique handle, who has accepted the rules. */
export const createUser = async (
  overrides: Partial<SignUpRequest> = {},
): Promise<TestUser> => {
  const suffix = randomBytes(4).toString('hex');
  const {data: session} = await signUp({
    client: createApiClient(),
    body: {
      email: `user_${suffix}@example.com`,
      password: PASSWORD,
      displayName: `Reader ${suffix}`,
      handle: `user_${suffix}`,
      locale: 'en',
      ...overrides,
    },
  });
  const {token} = session;
  const {data: user} = await acceptRules({client: createApiClient(token)});
  return toTestUser({user, token});
};

export const createModerator = async (): Promise<TestUser> => {
  const user = await createUser();
  await runFlask('users', 'promote', user.handle);
  return {...user, role: 'moderator'};
};
