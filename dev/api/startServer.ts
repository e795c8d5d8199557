import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json, text} from 'node:stream/consumers';
import {Server} from 'socket.io';

import {createNetworkError} from '../../src/services/api/ApiError';
import {matchOperation} from './matchOperation';
import {toErrorResponse} from './responses';
import type {Dispatch} from './types';

const dispatchRequest = async (
  request: IncomingMessage,
  dispatch: Dispatch,
) => {
  const {headers, method} = request;
  const url = new URL(request.url ?? '', 'http://localhost');
  const {name, path} = matchOperation(method, decodeURI(url.pathname));
  const query = Object.fromEntries(url.searchParams);
  const readBody = headers['content-type']?.includes('json') ? json : text;
  const body = await readBody(request).catch((error: Error) => {
    throw createNetworkError(error.message);
  });
  return {
    status: 200,
    body: await dispatch(name, {path, query, body, headers}),
  };
};

const handleRequest = async (
  request: IncomingMessage,
  response: ServerResponse,
  dispatch: Dispatch,
) => {
  const {status, body} = await dispatchRequest(request, dispatch).catch(
    toErrorResponse,
  );
  if (status === 0) {
    response.destroy();
    return;
  }
  if (typeof body === 'string') {
    response.writeHead(status, {'Content-Type': 'text/plain'}).end(body);
    return;
  }
  response.writeHead(status, {'Content-Type': 'application/json'});
  response.end(JSON.stringify(body));
};

/** Serves HTTP and Socket.IO on a free loopback port. */
export const startServer = async (dispatch: Dispatch) => {
  const httpServer = createServer((request, response) =>
    handleRequest(request, response, dispatch),
  );
  const io = new Server(httpServer, {serveClient: false});

  io.on('connection', socket => {
    socket.onAny(async (name, body, acknowledge) => {
      const acknowledgement = await dispatch(name, {body}).then(
        data => ({data}),
        error => ({error: toErrorResponse(error).body}),
      );
      acknowledge?.(acknowledgement);
    });
  });

  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const {port} = httpServer.address() as AddressInfo;

  const stop = async () => {
    httpServer.close();
    httpServer.closeAllConnections();
    await io.close();
  };
  return {url: `http://127.0.0.1:${port}`, io, stop};
};
