import {useTranslation} from 'react-i18next';

import {useBlockUser} from '../../hooks/useBlocks';
import {useCurrentUserId} from '../../hooks/useCurrentUser';
import type {TargetType} from '../../services/api/generated/types.gen';
import {openReportSheet, type TargetAuthor} from '../../stores/safetyStore';
import type {SheetAction} from '../ui/ActionSheet';

/** The report and block entries of a menu; none for the user's own content. */
export const useSafetyActions = (
  targetType: TargetType,
  targetId: string,
  author?: TargetAuthor,
): SheetAction[] => {
  const {t} = useTranslation();
  const currentUserId = useCurrentUserId();
  const {mutate: blockUser} = useBlockUser();

  const createReportAction = (blockableUser?: TargetAuthor): SheetAction => ({
    icon: 'flag',
    label: t('common.report'),
    destructive: true,
    onPress: () =>
      openReportSheet({targetType, targetId, author: blockableUser}),
  });

  if (!author || author.isDeleted) {
    return [createReportAction()];
  }
  if (author.id === currentUserId) {
    return [];
  }
  return [
    createReportAction(author),
    {
      icon: 'ban',
      label: t('safety.block.action'),
      description: t('safety.block.hint', {handle: author.handle}),
      destructive: true,
      // The block hides the content, so the toast keeps a way to report it.
      onPress: () =>
        blockUser({user: author, toastAction: createReportAction()}),
    },
  ];
};
