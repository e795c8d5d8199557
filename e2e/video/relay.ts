import {once} from 'node:events';
import net from 'node:net';
import path from 'node:path';
import {pipeline} from 'node:stream';

type Address = {host: string; port: number} | {path: string};

export type Relay = {
  /** False drops the open connections and refuses new ones, like a network outage. */
  setReachable(isReachable: boolean): void;
  close(): void;
};

export const getLoopbackAddress = (port: number): Address => ({
  host: '127.0.0.1',
  port,
});

/** Unix sockets are files, so they reach across network namespaces. */
export const getSocketAddress = (directory: string, port: number): Address => ({
  path: path.join(directory, `${port}.sock`),
});

/** Forwards every connection from `source` to `target`. */
export const startRelay = async (
  source: Address,
  target: Address,
): Promise<Relay> => {
  const connections = new Set<net.Socket>();
  let isReachable = true;
  const server = net.createServer({noDelay: true}, connection => {
    if (!isReachable) {
      connection.destroy();
      return;
    }
    connections.add(connection);
    const upstream = net.connect(target).setNoDelay();
    pipeline(connection, upstream, connection, () =>
      connections.delete(connection),
    );
  });
  await once(server.listen(source), 'listening');

  const setReachable = (value: boolean) => {
    isReachable = value;
    if (!isReachable) {
      connections.forEach(connection => connection.destroy());
    }
  };
  const close = () => {
    server.close();
    setReachable(false);
  };
  return {setReachable, close};
};
