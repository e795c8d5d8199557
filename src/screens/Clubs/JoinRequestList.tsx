import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../components/ui/AppText';
import Checkbox from '../../components/ui/Checkbox';
import Column from '../../components/ui/Column';
import Divider from '../../components/ui/Divider';
import EmptyState from '../../components/ui/EmptyState';
import ListSkeleton from '../../components/ui/ListSkeleton';
import PaginatedList from '../../components/ui/PaginatedList';
import {useManagedMembers} from '../../hooks/useClubMembers';
import {limits} from '../../services/api/generated/limits.gen';
import {layout, spacing} from '../../theme/metrics';
import JoinDecisionButtons from './JoinDecisionButtons';
import JoinRequestCard from './JoinRequestCard';

const MAX_SELECTION_SIZE = limits.JoinDecisionRequest.userIds.maxItems;

type Props = {clubId: string};

const JoinRequestList = ({clubId}: Props) => {
  const {t} = useTranslation();
  const query = useManagedMembers(clubId, 'requested');
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const userIds =
    query.data?.pages.flatMap(page => page.items.map(item => item.userId)) ??
    [];
  const selectedIds = userIds
    .filter(id => checkedIds.includes(id))
    .slice(0, MAX_SELECTION_SIZE);

  const setChecked = (userId: string, isChecked: boolean) =>
    setCheckedIds(
      isChecked
        ? [...selectedIds, userId]
        : selectedIds.filter(id => id !== userId),
    );

  return (
    <>
      <PaginatedList
        padded
        gap="sm"
        query={query}
        keyExtractor={request => request.userId}
        header={
          userIds.length > 1 && (
            <Column style={styles.selectAll}>
              <Checkbox
                label={t('common.selectAll')}
                checked={
                  selectedIds.length ===
                  Math.min(userIds.length, MAX_SELECTION_SIZE)
                }
                onChange={isChecked => setCheckedIds(isChecked ? userIds : [])}
              />
            </Column>
          )
        }
        renderItem={({item}) => (
          <JoinRequestCard
            request={item}
            isSelected={selectedIds.includes(item.userId)}
            onSelect={isChecked => setChecked(item.userId, isChecked)}>
            {selectedIds.length === 0 && (
              <JoinDecisionButtons
                key={item.userId}
                clubId={clubId}
                userIds={[item.userId]}
                userName={item.user.displayName}
              />
            )}
          </JoinRequestCard>
        )}
        skeleton={<ListSkeleton variant="card" />}
        empty={
          <EmptyState
            icon="inbox"
            title={t('clubs.manager.noRequestsTitle')}
            message={t('clubs.manager.noRequestsMessage')}
          />
        }
      />
      {selectedIds.length > 0 && (
        <>
          <Divider />
          <Column gap="sm" paddingX="lg" paddingY="sm">
            <AppText variant="secondary" color="textSecondary" align="center">
              {t('common.selectedCount', {count: selectedIds.length})}
            </AppText>
            <JoinDecisionButtons clubId={clubId} userIds={selectedIds} />
          </Column>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  selectAll: {
    paddingTop: spacing.sm,
    paddingLeft: layout.gutter + layout.cardPadding,
  },
});

export default JoinRequestList;
