import {useEffect, useState, type ComponentProps} from 'react';

import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import SearchField from './SearchField';

const MAX_SEARCH_LENGTH = 200;

type Props = Omit<
  ComponentProps<typeof SearchField>,
  'value' | 'onChangeText'
> & {
  /** Receives the trimmed text after a pause in typing. It must be a stable function. */
  onSearch: (text: string) => void;
};

/** Holds the typed text itself, so that a keystroke re-renders no list. */
const DebouncedSearchField = ({onSearch, ...fieldProps}: Props) => {
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(
    text.trim(),
    text === '' ? 0 : undefined,
  );

  useEffect(() => onSearch(debouncedText), [debouncedText, onSearch]);

  return (
    <SearchField
      maxLength={MAX_SEARCH_LENGTH}
      {...fieldProps}
      value={text}
      onChangeText={setText}
    />
  );
};

export default DebouncedSearchField;
