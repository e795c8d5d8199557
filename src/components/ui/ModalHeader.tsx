import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../theme/metrics';
import Button from './Button';
import HeaderBar from './HeaderBar';
import Row from './Row';

type Props = PropsWithChildren<{title: string; onCancel?: () => void}>;

/** The header of a modal screen. Its children are the buttons at the right. */
const ModalHeader = ({title, onCancel, children}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderBar
      title={title}
      leading={
        <Button
          variant="mutedText"
          label={t('common.cancel')}
          onPress={onCancel ?? navigation.goBack}
          style={styles.cancel}
        />
      }
      trailing={<Row style={styles.actions}>{children}</Row>}
    />
  );
};

const styles = StyleSheet.create({
  cancel: {paddingLeft: spacing.md},
  actions: {paddingRight: spacing.md},
});

export default ModalHeader;
