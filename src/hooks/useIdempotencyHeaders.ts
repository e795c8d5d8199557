import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

/** One key for the life of a form, so a retry after a lost response creates nothing twice. */
export const useIdempotencyHeaders = () => {
  const [headers] = useState(() => ({'Idempotency-Key': generateUuid()}));
  return headers;
};
