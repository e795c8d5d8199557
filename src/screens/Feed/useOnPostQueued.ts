import {useEffect} from 'react';

import {useLatestRef} from '../../hooks/useLatestRef';
import {useOutboxStore} from '../../stores/outboxStore';

export const useOnPostQueued = (listener: () => void): void => {
  const listenerRef = useLatestRef(listener);

  useEffect(
    () =>
      useOutboxStore.subscribe(({items}, previous) => {
        if (
          items.length > previous.items.length &&
          items.at(-1)?.type === 'post'
        ) {
          listenerRef.current();
        }
      }),
    [listenerRef],
  );
};
