import {normalizeHandle} from './accountSchemas';

it.each(['İrem', 'IREM', ' irem ', '@irem'])(
  'normalizes the handle %j',
  handle => {
    expect(normalizeHandle(handle)).toBe('irem');
  },
);
