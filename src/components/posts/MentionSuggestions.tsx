import {ScrollView, StyleSheet} from 'react-native';

import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useMentionCandidates} from '../../hooks/useMentionCandidates';
import type {MentionInput} from '../../hooks/useMentionInput';
import {radius, spacing} from '../../theme/metrics';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import {flexStyles} from '../ui/flexStyles';
import Avatar from '../users/Avatar';

type ListProps = {
  query: string;
  clubId?: string;
  onSelect: (handle: string) => void;
};

const SuggestionList = ({query, clubId, onSelect}: ListProps) => {
  const users = useMentionCandidates(useDebouncedValue(query), clubId);

  return users.length > 0 ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.list}>
      {users.map(user => (
        <Card
          key={user.id}
          variant="inner"
          padded={false}
          onPress={() => onSelect(user.handle)}
          style={styles.suggestion}>
          <Avatar user={user} size={32} />
          <Column style={flexStyles.shrink}>
            <AppText variant="nameSmall" numberOfLines={1}>
              {user.displayName}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {`@${user.handle}`}
            </AppText>
          </Column>
        </Card>
      ))}
    </ScrollView>
  ) : null;
};

type Props = {mention: MentionInput; clubId?: string};

/** One row of users for the mention being typed, so the text stays visible above the keyboard. */
const MentionSuggestions = ({
  mention: {query, insertMention},
  clubId,
}: Props) =>
  query === null ? null : (
    <SuggestionList query={query} clubId={clubId} onSelect={insertMention} />
  );

const styles = StyleSheet.create({
  list: {gap: spacing.sm, paddingBottom: spacing.xs},
  suggestion: {
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 5,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.round,
  },
});

export default MentionSuggestions;
