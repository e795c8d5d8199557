import openApi from '../../server/openapi.json';
import {createNotFoundError} from './responses';
import type {RouteName} from './types';

const paths: Record<
  string,
  Record<string, {operationId: string}>
> = openApi.paths;

// A brace sorts after every letter, so a literal segment wins over a parameter.
const operations = Object.entries(paths)
  .sort(([first], [second]) => (first < second ? -1 : 1))
  .flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, {operationId}]) => ({
      name: operationId as RouteName,
      method: method.toUpperCase(),
      pattern: new RegExp(
        `^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
      ),
    })),
  );

/** Finds a request's operation and path parameters in the OpenAPI file. */
export const matchOperation = (
  method: string | undefined,
  pathname: string,
) => {
  const operation = operations.find(
    candidate =>
      candidate.method === method && candidate.pattern.test(pathname),
  );
  if (!operation) {
    throw createNotFoundError(`openapi.json has no ${method} ${pathname}.`);
  }
  return {
    name: operation.name,
    path: {...operation.pattern.exec(pathname)?.groups},
  };
};
