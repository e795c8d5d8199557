import {randomBytes} from 'node:crypto';
import dayjs from 'dayjs';

import {
  createClub,
  createEvent,
} from '../../src/services/api/generated/sdk.gen';
import type {
  Club,
  ClubEvent,
  CreateClubRequest,
  CreateEventRequest,
} from '../../src/services/api/generated/types.gen';
import type {TestUser} from './users';

/** All tests share one database, so a search needs a unique name. */
export const generateClubName = (): string =>
  `Club ${randomBytes(4).toString('hex')}`;

export const createTestClub = async (
  {client}: TestUser,
  fields: Partial<CreateClubRequest> = {},
): Promise<Club> =>
  (await createClub({client, body: {name: generateClubName(), ...fields}}))
    .data;

export const createTestEvent = async (
  {client}: TestUser,
  club: Club,
  fields: Partial<CreateEventRequest> = {},
): Promise<ClubEvent> => {
  const start = dayjs(fields.startsAt ?? dayjs().add(3, 'day'));
  const {data: event} = await createEvent({
    client,
    path: {clubId: club.id},
    body: {
      title: 'January meeting',
      kind: 'online',
      startsAt: start.toISOString(),
      endsAt: start.add(2, 'hour').toISOString(),
      ...fields,
    },
  });
  return event;
};
