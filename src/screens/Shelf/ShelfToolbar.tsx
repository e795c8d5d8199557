import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import OptionSheet from '../../components/ui/OptionSheet';
import Row from '../../components/ui/Row';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useShelfViewStore} from '../../stores/shelfViewStore';
import {spacing} from '../../theme/metrics';

const SORTS = ['recent', 'finished', 'rating', 'title', 'author'] as const;
const LAYOUTS = [
  {value: 'grid', icon: 'layout-grid'},
  {value: 'list', icon: 'list'},
] as const;

const ShelfToolbar = () => {
  const {t} = useTranslation();
  const {layout, sort} = useShelfViewStore();
  const sortSheet = useDisclosure();

  return (
    <Row style={styles.toolbar}>
      <Row flex>
        <Button
          size="small"
          variant="secondary"
          icon="arrow-up-down"
          label={t(`shelf.sorts.${sort}`)}
          onPress={sortSheet.open}
        />
      </Row>
      {LAYOUTS.map(({value, icon}) => (
        <IconButton
          key={value}
          icon={icon}
          label={t(`shelf.layouts.${value}`)}
          selected={value === layout}
          variant={value === layout ? 'tonal' : 'plain'}
          iconSize={20}
          onPress={() => useShelfViewStore.setState({layout: value})}
        />
      ))}
      <OptionSheet
        title={t('common.sort')}
        options={SORTS.map(value => ({
          value,
          label: t(`shelf.sorts.${value}`),
        }))}
        value={sort}
        visible={sortSheet.isOpen}
        onChange={value => useShelfViewStore.setState({sort: value})}
        onClose={sortSheet.close}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});

export default ShelfToolbar;
