import {useTranslation} from 'react-i18next';

import BottomSheet from '../../../components/ui/BottomSheet';
import Column from '../../../components/ui/Column';
import ListRow from '../../../components/ui/ListRow';
import ListSection from '../../../components/ui/ListSection';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {openReportSheet, type TargetAuthor} from '../../../stores/safetyStore';
import HandleLookupForm from './HandleLookupForm';

/** Reaches a user whose own block hides their profile and content. */
const HandleReportSection = () => {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  const handleFound = (author: TargetAuthor) => {
    sheet.close();
    openReportSheet({targetType: 'user', targetId: author.id, author});
  };

  return (
    <Column paddingX="lg" paddingY="sm">
      <ListSection footnote={t('safety.blockedUsers.explanation')}>
        <ListRow
          showChevron
          icon="flag"
          title={t('safety.handleReport.title')}
          description={t('safety.handleReport.description')}
          onPress={sheet.open}
        />
      </ListSection>
      <BottomSheet
        visible={sheet.isOpen}
        title={t('safety.handleReport.title')}
        onClose={sheet.close}>
        <HandleLookupForm onFound={handleFound} />
      </BottomSheet>
    </Column>
  );
};

export default HandleReportSection;
