import {useTranslation} from 'react-i18next';

import Banner from '../../components/ui/Banner';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {Club} from '../../services/api/generated/types.gen';

type Props = {club: Club};

/** Leads to a poll that later messages may have pushed out of view. */
const OpenPollBanner = ({club: {id, openPoll}}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  if (!openPoll) {
    return null;
  }

  const handlePress = () =>
    navigation.navigate('ClubDetail', {
      clubId: id,
      tab: 'chat',
      messageSequence: String(openPoll.messageSequence),
    });

  return (
    <Banner
      rounded
      icon="vote"
      title={t(`polls.${openPoll.kind}.isOpen`)}
      action={{label: t('polls.vote'), onPress: handlePress}}
    />
  );
};

export default OpenPollBanner;
