import {useTranslation} from 'react-i18next';

import Badge from '../../components/ui/Badge';
import Divider from '../../components/ui/Divider';
import IconTile from '../../components/ui/IconTile';
import ListRow from '../../components/ui/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useMessageRequestCount} from '../../hooks/useUnreadCounts';
import {AVATAR_SIZE} from './ConversationRow';

const RequestsRow = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const count = useMessageRequestCount();

  return (
    count > 0 && (
      <>
        <ListRow
          showChevron
          title={t('chat.requests.title')}
          titleVariant="name"
          description={t('chat.requests.count', {count})}
          leading={<IconTile icon="inbox" size={AVATAR_SIZE} />}
          trailing={<Badge tone="accent" count={count} />}
          onPress={() => navigation.navigate('MessageRequests')}
        />
        <Divider />
      </>
    )
  );
};

export default RequestsRow;
