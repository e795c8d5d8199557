import {useCallback, useState} from 'react';

type Disclosure = {isOpen: boolean; open: () => void; close: () => void};

/** The open state of a sheet or dialog. */
export const useDisclosure = (): Disclosure => {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return {isOpen, open, close};
};
