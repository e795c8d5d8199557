import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../AppText';
import Row from '../Row';
import FieldError from './FieldError';
import type {FieldLabelProps} from './types';

type Props = FieldLabelProps & {
  error?: string;
  counter?: ReactNode;
  children: ReactNode;
};

/** Puts a label above a control, and its error or hint below. */
const Field = ({label, hint, optional, error, counter, children}: Props) => {
  const {t} = useTranslation();

  return (
    <View style={styles.field}>
      <Row gap="sm">
        <Row flex wrap gap="xs">
          <AppText variant="secondaryStrong">{label}</AppText>
          {optional && (
            <AppText variant="secondary" color="textSecondary">
              ({t('common.optional')})
            </AppText>
          )}
        </Row>
        {counter}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 6},
});

export default Field;
