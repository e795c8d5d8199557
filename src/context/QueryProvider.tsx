import {noop, QueryClientProvider} from '@tanstack/react-query';
import {persistQueryClient} from '@tanstack/react-query-persist-client';
import {useEffect, useState, type PropsWithChildren} from 'react';

import {createQueryClient} from '../services/query/createQueryClient';
import {createPersistOptions} from '../services/query/persistence';
import {getStorageKey} from '../stores/createPersistedStore';
import {useSessionStore} from '../stores/sessionStore';
import {useServices} from './ServicesContext';

type Props = PropsWithChildren<{accountId: string | undefined}>;

/** One account's query cache. Key it by `accountId`, so that none is shared. */
const QueryProvider = ({accountId, children}: Props) => {
  const {keyValueStorage} = useServices();
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(accountId === undefined);

  useEffect(() => {
    if (accountId === undefined) {
      return undefined;
    }
    const key = getStorageKey('queries', accountId);
    const options = createPersistOptions(keyValueStorage, key);
    const [stopPersisting, restoration] = persistQueryClient({
      queryClient,
      ...options,
    });
    // The persister discards an unreadable cache, and the app starts without it.
    restoration.catch(noop).then(() => {
      queryClient.invalidateQueries();
      setIsRestored(true);
    });

    return () => {
      stopPersisting();
      const hasSignedOut = useSessionStore.getState().user?.id !== accountId;
      if (hasSignedOut) {
        options.persister.removeClient();
      }
    };
  }, [accountId, keyValueStorage, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      {isRestored && children}
    </QueryClientProvider>
  );
};

export default QueryProvider;
