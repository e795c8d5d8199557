import {
  createClub,
  createEvent,
  joinClub,
} from '../../src/services/api/generated/sdk.gen';
import {createUser} from '../support/users';

const getTimeInMinutes = (minutes: number) =>
  new Date(Date.now() + minutes * 60_000).toISOString();

/** Creates Elif's club with two members, and an online event that starts in 15 minutes. */
export const createMeeting = async () => {
  const [elif, mert, zeynep] = await Promise.all([
    createUser({displayName: 'Elif'}),
    createUser({displayName: 'Mert'}),
    createUser({displayName: 'Zeynep'}),
  ]);
  const {data: club} = await createClub({
    client: elif.client,
    body: {name: 'Moda Okurları'},
  });
  const path = {clubId: club.id};
  await Promise.all(
    [mert, zeynep].map(({client}) => joinClub({client, path, body: {}})),
  );
  const {data: event} = await createEvent({
    client: elif.client,
    path,
    body: {
      title: 'January meeting',
      kind: 'online',
      startsAt: getTimeInMinutes(15),
      endsAt: getTimeInMinutes(90),
    },
  });
  return {
    elif,
    mert,
    zeynep,
    clubId: club.id,
    event,
    link: `/call?eventId=${event.id}`,
  };
};
