import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import QueryFallback, {
  getVisibleData,
  type FallbackProps,
  type QueryState,
} from './QueryFallback';

type Props<Data> = FallbackProps & {
  query: QueryState<Data>;
  /** For a section of a screen or a sheet: smaller states that do not scroll. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, or its loading, offline, error, 403 or 404 state. */
const QueryContent = <Data,>({children, ...fallbackProps}: Props<Data>) => {
  const data = getVisibleData(fallbackProps.query);

  if (data !== undefined) {
    return children(data);
  }

  const fallback = <QueryFallback {...fallbackProps} />;
  return fallbackProps.compact ? (
    fallback
  ) : (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fallback}>
      {fallback}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  fallback: {flexGrow: 1},
});

export default QueryContent;
