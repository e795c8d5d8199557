import {useTranslation} from 'react-i18next';

import FailedMessagesBanner from '../../components/chat/FailedMessagesBanner';
import ForbiddenState from '../../components/ui/ForbiddenState';
import ItemList from '../../components/ui/ItemList';
import {getClubChannel} from '../../services/chat/channels';
import type {ClubTabProps} from './clubTabs';
import {useInitialScrollOffset} from './useInitialScrollOffset';

const LockedChatTab = ({
  club,
  header,
  getScrollOffset,
  ...listProps
}: ClubTabProps) => {
  const {t} = useTranslation();
  const scrollProps = useInitialScrollOffset(getScrollOffset);

  return (
    <ItemList
      {...listProps}
      {...scrollProps}
      items={[]}
      renderItem={() => null}
      header={
        <>
          {header}
          <FailedMessagesBanner channel={getClubChannel(club)} />
        </>
      }
      empty={
        <ForbiddenState
          title={t('clubs.detail.chatLockedTitle')}
          message={t('clubs.detail.chatLockedMessage')}
        />
      }
    />
  );
};

export default LockedChatTab;
