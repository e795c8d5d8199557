import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import {flexStyles} from '../../components/ui/flexStyles';
import Toolbar from '../../components/ui/Toolbar';
import Touchable from '../../components/ui/Touchable';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useShelfCounts} from '../../hooks/useShelf';
import {formatNumber} from '../../utils/numbers';
import RecentCovers from './RecentCovers';

const SHELVES = ['read', 'reading', 'want'] as const;

type Props = {userId: string};

const ShelfSummaryCard = ({userId}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const counts = useShelfCounts(userId).data;
  const isEmpty = SHELVES.every(shelf => counts?.[shelf] === 0);

  return (
    <Card gap="sm">
      <Toolbar align="flex-start">
        {SHELVES.map(shelf => (
          <Touchable
            key={shelf}
            onPress={() => navigation.navigate('Shelf', {userId, shelf})}
            style={flexStyles.fill}>
            <AppText variant="title" align="center">
              {counts ? formatNumber(counts[shelf]) : '–'}
            </AppText>
            <AppText variant="secondary" color="textSecondary" align="center">
              {t(`shelf.names.${shelf}`)}
            </AppText>
          </Touchable>
        ))}
      </Toolbar>
      {!isEmpty && <RecentCovers userId={userId} />}
    </Card>
  );
};

export default ShelfSummaryCard;
