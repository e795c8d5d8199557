import {password} from '../../../dev/seed/users.json';
import type {Language} from '../../../src/i18n/languages';
import type {Client} from '../../../src/services/api/generated/client';
import {signIn} from '../../../src/services/api/generated/sdk.gen';
import {
  createApiClient,
  createUser,
  type TestUser,
  toTestUser,
} from '../../support/users';

/** Signs in the seeded user `handle`, or creates a user if it is `new`. */
export const getScreenshotUser = async (
  handle: string | null,
  locale: Language,
): Promise<TestUser | null> => {
  if (handle === null) {
    return null;
  }
  if (handle === 'new') {
    return createUser({displayName: 'Ada Yalçın', city: 'İstanbul', locale});
  }
  const {data: session} = await signIn({
    client: createApiClient(),
    body: {email: `${handle}@example.com`, password},
  });
  return toTestUser(session);
};

export const findFirstId = async (
  client: Client,
  listUrl: string,
): Promise<string> => {
  const {data} = await client.get<{200: {items: {id: string}[]}}>({
    url: listUrl,
    security: [{type: 'http', scheme: 'bearer'}],
  });
  const id = data?.items[0]?.id;
  if (!id) {
    throw new Error(`GET ${listUrl} returned no item with an id.`);
  }
  return id;
};
