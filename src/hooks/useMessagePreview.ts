import {useTranslation} from 'react-i18next';

import type {MessageSummary} from '../services/api/generated/types.gen';
import {useMessageSpoiler} from './useMessageSpoiler';

export const useSpoilerLabel = (page: number | string | null): string => {
  const {t} = useTranslation();
  return page ? t('chat.spoiler.pageLabel', {page}) : t('chat.spoiler.label');
};

/** One line that stands for a message in a quote, the pin or a conversation row. */
export const useMessagePreview = (message: MessageSummary): string => {
  const {t} = useTranslation();
  const {isRedacted, page} = useMessageSpoiler(message);
  const spoilerLabel = useSpoilerLabel(page);

  if (message.isDeleted) {
    return t('chat.message.deleted');
  }
  if (message.state === 'removed') {
    return t('posts.removal.notice');
  }
  if (isRedacted) {
    return spoilerLabel;
  }
  if (message.text) {
    return message.text.replace(/\s+/g, ' ');
  }
  return message.bookTitle
    ? t('chat.message.sharedBook', {title: message.bookTitle})
    : t('chat.message.photo');
};
