import {ApiError, type ApiErrorDetails} from '../../src/services/api/ApiError';
import {createRecords} from './createRecords';
import {defaultRoutes} from './defaultRoutes';
import {createNotFoundError} from './responses';
import {startServer} from './startServer';
import type {EmitEvent, RouteHandler, RouteInput, RouteName} from './types';

type AnyHandler = (request: never) => unknown;

/** An in-memory server for Jest. It stores records and has no business rules. */
export class StandInApi {
  url = '';
  records = createRecords();
  private requests: {name: RouteName; input: object}[] = [];
  private overrides = new Map<RouteName, AnyHandler>();
  private server?: Awaited<ReturnType<typeof startServer>>;

  /** Starts with fresh records, routes and request log. */
  async start(): Promise<void> {
    this.records = createRecords();
    this.requests = [];
    this.overrides.clear();
    this.server = await startServer(async (name, input) => {
      this.requests.push({name, input});
      const request = {...input, records: this.records, emit: this.emit};
      return this.getHandler(name)(request as never);
    });
    this.url = this.server.url;
  }

  async stop(): Promise<void> {
    await this.server?.stop();
  }

  /** The requests that the route has received, oldest first. */
  getRequests<Name extends RouteName>(name: Name): RouteInput<Name>[] {
    return this.requests
      .filter(request => request.name === name)
      .map(request => request.input as RouteInput<Name>);
  }

  setRoute<Name extends RouteName>(
    name: Name,
    handler: RouteHandler<Name>,
  ): void {
    this.overrides.set(name, handler);
  }

  resetRoute(name: RouteName): void {
    this.overrides.delete(name);
  }

  /** Answers with `error`, a 500 by default. Status 0 drops the connection. */
  failRoute(name: RouteName, error: Partial<ApiErrorDetails> = {}): void {
    this.overrides.set(name, () => {
      throw new ApiError({
        status: 500,
        code: 'internal_error',
        message: `${name} failed.`,
        ...error,
      });
    });
  }

  /** Delays the route's responses until the returned function is called. */
  hangRoute(name: RouteName): () => void {
    const handler = this.getHandler(name);
    let release = () => {};
    const released = new Promise<void>(resolve => {
      release = resolve;
    });
    this.overrides.set(name, request => released.then(() => handler(request)));
    return release;
  }

  /** Leaves every route but `name` unanswered. */
  hangOtherRoutes(name: RouteName): void {
    (Object.keys(defaultRoutes) as RouteName[])
      .filter(otherName => otherName !== name)
      .forEach(otherName => this.hangRoute(otherName));
  }

  emit: EmitEvent = (name, payload) => {
    this.server?.io.emit<string>(name, payload);
  };

  getSocketCount(): number {
    return this.server?.io.sockets.sockets.size ?? 0;
  }

  disconnectSockets(): void {
    this.server?.io.disconnectSockets();
  }

  private getHandler(name: RouteName): AnyHandler {
    const handler = this.overrides.get(name) ?? defaultRoutes[name];
    if (!handler) {
      throw createNotFoundError(`dev/api/routes has no handler for ${name}.`);
    }
    return handler;
  }
}
