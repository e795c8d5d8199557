import type {VideoTicket} from '../../../src/services/api/generated/types.gen';
import type {RouteContext, Routes} from '../types';

const createTicket = ({records}: RouteContext): VideoTicket => {
  records.videoTicketCount += 1;
  return {
    roomUrl: 'http://localhost/video-rooms/room',
    ticket: `ticket-${records.videoTicketCount}`,
    expiresAt: new Date().toISOString(),
  };
};

export const videoRoutes: Routes = {
  createEventVideoTicket: createTicket,
  createClubVideoTicket: createTicket,
  getClubCall: ({path: {clubId}, records}) =>
    records.clubCalls.find(call => call.clubId === clubId) ?? {
      clubId,
      isActive: false,
      participantCount: 0,
    },
  startClubCall: ({path: {clubId}, records}) => {
    const call = {clubId, isActive: true, participantCount: 0};
    records.clubCalls.push(call);
    return call;
  },
};
