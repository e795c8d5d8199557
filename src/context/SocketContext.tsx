import {useQueryClient} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import type {Socket} from 'socket.io-client';

import {authKeys} from '../services/queryKeys/auth';
import {maintainConnection} from '../services/socket/maintainConnection';
import {createSocket} from '../services/socket/socket';
import {getToken} from '../stores/sessionStore';
import {useServices} from './ServicesContext';

const SocketContext = createContext<Socket | null>(null);

/** Holds the session's one Socket.IO connection. */
export const SocketProvider = ({children}: PropsWithChildren) => {
  const {apiUrl} = useServices();
  const queryClient = useQueryClient();
  const [socket] = useState(() => createSocket(apiUrl, getToken));

  useEffect(() => {
    // If the session was revoked, this request's 401 ends it in the app too.
    const verifySession = () =>
      queryClient.invalidateQueries({queryKey: authKeys.currentUser});
    return maintainConnection(socket, verifySession);
  }, [socket, queryClient]);

  return <SocketContext value={socket}>{children}</SocketContext>;
};

export const useSocket = (): Socket => {
  const socket = useContext(SocketContext);
  if (!socket) {
    throw new Error('useSocket requires a signed-in session.');
  }
  return socket;
};
