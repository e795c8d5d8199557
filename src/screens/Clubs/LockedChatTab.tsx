import {useTranslation} from 'react-i18next';

import ForbiddenState from '../../components/ui/ForbiddenState';
import ScrollContent from '../../components/ui/ScrollContent';
import type {ClubTabProps} from './clubTabs';

const LockedChatTab = ({header, onScroll, onRefresh}: ClubTabProps) => {
  const {t} = useTranslation();

  return (
    <ScrollContent padded={false} onScroll={onScroll} onRefresh={onRefresh}>
      {header}
      <ForbiddenState
        title={t('clubs.detail.chatLockedTitle')}
        message={t('clubs.detail.chatLockedMessage')}
      />
    </ScrollContent>
  );
};

export default LockedChatTab;
