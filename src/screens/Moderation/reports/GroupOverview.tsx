import {useTranslation} from 'react-i18next';

import Banner from '../../../components/ui/Banner';
import BottomSheet from '../../../components/ui/BottomSheet';
import Column from '../../../components/ui/Column';
import ListRow from '../../../components/ui/ListRow';
import ListSection from '../../../components/ui/ListSection';
import SectionHeader from '../../../components/ui/SectionHeader';
import Avatar from '../../../components/users/Avatar';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {ReportGroup} from '../../../services/api/generated/types.gen';
import {joinDetails} from '../../../utils/text';
import {describeAuthorRecord} from './describeAuthorRecord';
import RemovalHint from './RemovalHint';
import UserSanctionList from './UserSanctionList';

type Props = {group: ReportGroup};

const GroupOverview = ({group}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const sanctionsSheet = useDisclosure();
  const {author} = group.snapshot;

  return (
    <Column gap="md" paddingX="lg" paddingY="sm">
      {group.decision && (
        <Banner
          rounded
          icon="gavel"
          title={t(`moderation.decision.results.${group.decision}`)}
        />
      )}
      <ListSection>
        <ListRow
          showChevron
          title={author.displayName}
          titleVariant="nameSmall"
          description={describeAuthorRecord(t, group.authorRecord)}
          leading={<Avatar user={author} />}
          onPress={() => navigation.navigate('Profile', {userId: author.id})}
        />
        <ListRow
          showChevron
          icon="history"
          title={t('moderation.author.sanctions')}
          onPress={sanctionsSheet.open}
        />
      </ListSection>
      <SectionHeader
        title={joinDetails(
          t(`safety.targetTypes.${group.targetType}`),
          t('moderation.queue.reportCount', {count: group.reportCount}),
        )}
      />
      {group.state === 'open' && <RemovalHint targetType={group.targetType} />}
      <BottomSheet
        fullHeight
        padded={false}
        visible={sanctionsSheet.isOpen}
        title={t('moderation.author.sanctions')}
        onClose={sanctionsSheet.close}>
        <UserSanctionList userId={group.authorRecord.userId} />
      </BottomSheet>
    </Column>
  );
};

export default GroupOverview;
