import {useTranslation} from 'react-i18next';

import BottomSheet from '../../../components/ui/BottomSheet';
import Chip from '../../../components/ui/Chip';
import {useOwnClubs} from '../../../hooks/useClubs';
import {useDisclosure} from '../../../hooks/useDisclosure';
import AudienceOptions from './AudienceOptions';

type Props = {clubId: string | null; onChange: (clubId: string | null) => void};

const AudiencePicker = ({clubId, onChange}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const clubs = useOwnClubs().data?.pages.flatMap(page => page.items) ?? [];
  const clubName =
    clubs.find(club => club.id === clubId)?.name ?? t('posts.composer.club');
  const name = clubId ? clubName : t('posts.composer.everyone');

  const handleSelect = (selectedClubId: string | null) => {
    sheet.close();
    onChange(selectedClubId);
  };

  return (
    <>
      <Chip
        label={name}
        accessibilityLabel={t('posts.composer.audienceLabel', {name})}
        icon={clubId ? 'users-round' : undefined}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <BottomSheet
        padded={false}
        visible={sheet.isOpen}
        title={t('posts.composer.audienceTitle')}
        onClose={sheet.close}>
        <AudienceOptions clubId={clubId} onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
};

export default AudiencePicker;
