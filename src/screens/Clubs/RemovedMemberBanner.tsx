import {useTranslation} from 'react-i18next';

import Banner from '../../components/ui/Banner';

const RemovedMemberBanner = () => {
  const {t} = useTranslation();

  return (
    <Banner
      rounded
      tone="warning"
      icon="ban"
      message={t('clubs.errors.removed_from_club')}
    />
  );
};

export default RemovedMemberBanner;
