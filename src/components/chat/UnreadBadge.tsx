import {useTranslation} from 'react-i18next';

import {joinDetails} from '../../utils/text';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

type Props = {status: {unreadCount: number; isMuted: boolean}};

const UnreadBadge = ({status: {unreadCount, isMuted}}: Props) => {
  const {t} = useTranslation();
  const label = joinDetails(
    unreadCount > 0 && t('common.unreadCount', {count: unreadCount}),
    isMuted && t('chat.menu.muted'),
  );

  return label ? (
    <Row accessible role="img" aria-label={label} gap="xs">
      {isMuted && <Icon name="bell-off" size={15} color="textSecondary" />}
      <Badge tone="accent" count={unreadCount} />
    </Row>
  ) : null;
};

export default UnreadBadge;
