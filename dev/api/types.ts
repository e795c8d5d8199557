import type {IncomingHttpHeaders} from 'node:http';

import type * as sdk from '../../src/services/api/generated/sdk.gen';
import type {
  ClientEventResults,
  ClientEvents,
  ServerEvents,
} from '../../src/services/api/generated/types.gen';
import type {Records} from './createRecords';

type Sdk = typeof sdk;

/** The name of an SDK function or of a client socket event. */
export type RouteName = keyof Sdk | keyof ClientEvents;

type HttpInput<Options> = Required<
  Pick<Options, keyof Options & ('path' | 'query' | 'body')>
> & {headers: IncomingHttpHeaders};

/** Query values arrive as strings, and a multipart body as its raw text. */
export type RouteInput<Name extends RouteName> = Name extends keyof Sdk
  ? HttpInput<NonNullable<Parameters<Sdk[Name]>[0]>>
  : {body: ClientEvents[Name & keyof ClientEvents]};

type RouteResult<Name extends RouteName> = Name extends keyof Sdk
  ? Extract<Awaited<ReturnType<Sdk[Name]>>, {statusText: string}>['data']
  : Name extends keyof ClientEventResults
    ? ClientEventResults[Name]
    : void;

export type EmitEvent = <Name extends keyof ServerEvents>(
  name: Name,
  payload: ServerEvents[Name],
) => void;

export type RouteContext = {records: Records; emit: EmitEvent};

/** Returns the response body, or throws an ApiError to answer with that error. */
export type RouteHandler<Name extends RouteName> = (
  request: RouteInput<Name> & RouteContext,
) => RouteResult<Name> | Promise<RouteResult<Name>>;

export type Routes = {[Name in RouteName]?: RouteHandler<Name>};

export type Dispatch = (name: RouteName, input: object) => Promise<unknown>;
