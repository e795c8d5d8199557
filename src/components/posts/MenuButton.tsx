import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';

import {useDisclosure} from '../../hooks/useDisclosure';
import {spacing} from '../../theme/metrics';
import ActionSheet from '../ui/ActionSheet';
import IconButton from '../ui/IconButton';

type Props = Pick<ComponentProps<typeof ActionSheet>, 'actions'> & {
  label: string;
};

/** The button at the end of a post's or comment's header, with its menu. */
const MenuButton = ({label, actions}: Props) => {
  const menu = useDisclosure();

  return (
    <>
      <IconButton
        icon="ellipsis"
        color="textSecondary"
        label={label}
        onPress={menu.open}
        style={styles.button}
      />
      <ActionSheet
        visible={menu.isOpen}
        onClose={menu.close}
        actions={actions}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {marginRight: -spacing.sm},
});

export default MenuButton;
