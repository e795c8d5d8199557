import {useTranslation} from 'react-i18next';

import type {Club} from '../../services/api/generated/types.gen';
import {joinDetails} from '../../utils/text';
import AppText from '../ui/AppText';

type Props = {club: Club; align?: 'center'};

const ClubDetails = ({club, align}: Props) => {
  const {t} = useTranslation();

  return (
    <AppText variant="secondary" color="textSecondary" align={align}>
      {joinDetails(
        club.format === 'online' ? t('clubs.format.online') : club.city,
        t('clubs.memberCount', {count: club.memberCount}),
        t(`clubs.visibility.${club.visibility}`),
      )}
    </AppText>
  );
};

export default ClubDetails;
