import {useTranslation} from 'react-i18next';

import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import EmptyState from '../../components/ui/EmptyState';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useOwnClubs} from '../../hooks/useClubs';
import ClubList from './ClubList';

type Props = {onDiscover: () => void};

const OwnClubList = ({onDiscover}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useOwnClubs({includeRequested: true});

  return (
    <ClubList
      query={query}
      empty={
        <EmptyState
          title={t('clubs.list.emptyTitle')}
          message={t('clubs.list.emptyMessage')}
          action={{label: t('clubs.list.findClub'), onPress: onDiscover}}
          secondaryAction={{
            label: t('clubs.create'),
            onPress: () => navigation.navigate('ClubEditor'),
          }}
        />
      }
      footer={
        <Column padding="md">
          <Button
            variant="text"
            icon="ticket"
            label={t('clubs.invitation.haveCode')}
            onPress={() => navigation.navigate('ClubInvitation')}
          />
        </Column>
      }
    />
  );
};

export default OwnClubList;
