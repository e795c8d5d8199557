import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import type {Shelf} from '../../services/api/generated/types.gen';
import {radius, spacing} from '../../theme/metrics';
import {SHELVES} from '../../utils/shelfChanges';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import {SHELF_ICONS} from './shelfIcons';

type Props = {value: Shelf | undefined; onChange: (shelf: Shelf) => void};

const ShelfOptions = ({value, onChange}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <Row wrap role="radiogroup" gap="sm">
      {SHELVES.map(shelf => {
        const isSelected = shelf === value;
        const color = isSelected ? 'accent' : 'text';
        const tileColors = isSelected
          ? {
              backgroundColor: colors.accentContainer,
              borderColor: colors.accent,
            }
          : {backgroundColor: colors.surfaceRaised, borderColor: colors.border};
        return (
          <Touchable
            key={shelf}
            role="radio"
            aria-checked={isSelected}
            onPress={() => isSelected || onChange(shelf)}
            style={[styles.tile, tileColors]}>
            <Icon name={SHELF_ICONS[shelf]} size={22} color={color} />
            <AppText variant="secondaryStrong" color={color}>
              {t(`shelf.names.${shelf}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

export default ShelfOptions;
