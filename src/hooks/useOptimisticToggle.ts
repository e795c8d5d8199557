import {useMutation, useQueryClient} from '@tanstack/react-query';

type ToggleOptions = {
  /** Names one toggle of one entity, such as `like:POST_ID`. */
  id: string;
  sendValue: (value: boolean) => Promise<unknown>;
  /** Writes `value` to the query cache. Repeating it must change nothing. */
  cacheValue: (value: boolean) => void;
};

/** The server's value of each toggle that has a request in flight. */
const confirmedValues = new Map<string, boolean>();

/**
 * Returns a setter that updates the cache at once and sends its requests in
 * order. After the last one, the cache holds the value that the server accepted.
 */
export const useOptimisticToggle = ({
  id,
  sendValue,
  cacheValue,
}: ToggleOptions) => {
  const queryClient = useQueryClient();
  const mutationKey = ['toggle', id];

  return useMutation({
    mutationKey,
    scope: {id},
    mutationFn: sendValue,
    onMutate: value => {
      confirmedValues.set(id, confirmedValues.get(id) ?? !value);
      cacheValue(value);
    },
    onSuccess: (_response, value) => confirmedValues.set(id, value),
    onSettled: (_response, _error, value) => {
      if (queryClient.isMutating({mutationKey}) === 1) {
        cacheValue(confirmedValues.get(id) ?? value);
        confirmedValues.delete(id);
      }
    },
  }).mutate;
};
