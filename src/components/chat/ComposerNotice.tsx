import {useTranslation} from 'react-i18next';

import {useMessageDraft} from '../../stores/chatStore';
import AppText from '../ui/AppText';
import Column from '../ui/Column';

type Props = {channel: string; message: string};

/** Explains, in place of the input, why the user cannot write. Their draft stays selectable. */
const ComposerNotice = ({channel, message}: Props) => {
  const {t} = useTranslation();
  const {text} = useMessageDraft(channel);

  return (
    <Column gap="sm" padding="md">
      <AppText variant="secondary" color="textSecondary" align="center">
        {message}
      </AppText>
      {text !== '' && (
        <AppText selectable variant="secondary" numberOfLines={3}>
          {t('chat.conversations.draftPreview', {preview: text})}
        </AppText>
      )}
    </Column>
  );
};

export default ComposerNotice;
