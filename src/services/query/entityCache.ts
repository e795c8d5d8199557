import type {QueryClient, QueryKey} from '@tanstack/react-query';

/** Ids are unique across types, so an id alone identifies an entity. */
type Entity = {id: string};
type JsonObject = Record<string, unknown>;
type Transform = (node: unknown) => unknown;

const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null;

const hasId = <T extends Entity>(value: unknown, id: string): value is T =>
  isObject(value) && value.id === id;

/** Applies `transform` bottom-up. Unchanged subtrees keep their references. */
const transformTree = (node: unknown, transform: Transform): unknown => {
  if (!isObject(node)) {
    return node;
  }
  const entries = Object.entries(node).map(
    ([key, child]) => [key, transformTree(child, transform)] as const,
  );
  if (entries.every(([key, child]) => child === node[key])) {
    return transform(node);
  }
  return transform(
    Array.isArray(node)
      ? entries.map(([, child]) => child)
      : Object.fromEntries(entries),
  );
};

const transformQueries = (
  queryClient: QueryClient,
  transform: Transform,
  queryKey?: QueryKey,
): void => {
  for (const query of queryClient.getQueryCache().findAll({queryKey})) {
    const data = transformTree(query.state.data, transform);
    if (data !== query.state.data) {
      // Unlike setQueryData, this leaves a stale or invalidated query stale.
      query.setState({data});
    }
  }
};

const findInTree = <T>(
  node: unknown,
  isMatch: (value: unknown) => value is T,
): T | undefined => {
  if (isMatch(node)) {
    return node;
  }
  for (const child of isObject(node) ? Object.values(node) : []) {
    const match = findInTree(child, isMatch);
    if (match) {
      return match;
    }
  }
  return undefined;
};

/**
 * Replaces every cached copy of an entity, however deeply it is nested.
 * `update` also receives summaries, so it should spread the copy it is given.
 */
export const updateCachedEntity = <T extends Entity>(
  queryClient: QueryClient,
  id: string,
  update: (entity: T) => T,
): void =>
  transformQueries(queryClient, node =>
    hasId<T>(node, id) ? update(node) : node,
  );

/**
 * Returns the most recently fetched copy of an entity. `requiredField` skips
 * the summaries that lack that field.
 */
export const findCachedEntity = <T extends Entity>(
  queryClient: QueryClient,
  id: string,
  requiredField: keyof T = 'id',
): T | undefined => {
  const newestFirst = queryClient
    .getQueryCache()
    .getAll()
    .map(query => query.state)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
    .map(state => state.data);

  return findInTree(
    newestFirst,
    (node): node is T => hasId<T>(node, id) && requiredField in node,
  );
};

/**
 * Removes matching objects from every cached list, or from those under
 * `queryKey`. `isMatch` sees items of every type, hence `Partial`.
 */
export const removeCachedItems = <T extends object = Entity>(
  queryClient: QueryClient,
  isMatch: (item: Partial<T>) => boolean,
  queryKey?: QueryKey,
): void => {
  const isRemoved = (item: Partial<T>) => isObject(item) && isMatch(item);

  transformQueries(
    queryClient,
    node =>
      Array.isArray(node) && node.some(isRemoved)
        ? node.filter(item => !isRemoved(item))
        : node,
    queryKey,
  );
};
