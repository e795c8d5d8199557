import {useTranslation} from 'react-i18next';

import {useMessageReactions} from '../../hooks/useMessages';
import {getUserName} from '../../utils/userNames';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import PaginatedList from '../ui/PaginatedList';
import Avatar from '../users/Avatar';
import {REACTION_EMOJIS} from './reactionEmojis';

type Props = {messageId: string};

const ReactionList = ({messageId}: Props) => {
  const {t} = useTranslation();
  const query = useMessageReactions(messageId);

  return (
    <PaginatedList
      query={query}
      keyExtractor={({user}) => user.id}
      renderItem={({item: {user, kind}}) => (
        <ListRow
          title={getUserName(user)}
          titleVariant="name"
          leading={<Avatar user={user.isDeleted ? null : user} size={36} />}
          trailing={<AppText variant="title">{REACTION_EMOJIS[kind]}</AppText>}
        />
      )}
      empty={
        <EmptyState
          compact
          icon="smile-plus"
          title={t('chat.reactions.empty')}
        />
      }
    />
  );
};

export default ReactionList;
