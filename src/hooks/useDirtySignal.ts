import {useEffect} from 'react';

export type DirtySignalProps = {onDirtyChange: (isDirty: boolean) => void};

/** Tells a parent whether the mounted form holds unsent text. */
export const useDirtySignal = (
  isDirty: boolean,
  onDirtyChange: DirtySignalProps['onDirtyChange'],
): void =>
  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);
