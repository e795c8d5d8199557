import dayjs from 'dayjs';
import type {TFunction} from 'i18next';

import type {AuthorRecord} from '../../../services/api/generated/types.gen';
import {joinDetails} from '../../../utils/text';

/** The author's sanctions, or the account's age when there are none. */
export const describeAuthorRecord = (
  t: TFunction,
  record: AuthorRecord,
): string => {
  const {removalCount, suspensionCount} = record;
  const ageDays = Math.max(1, dayjs().diff(record.createdAt, 'day'));
  const sanctions = joinDetails(
    record.isDeleted && t('moderation.author.deleted'),
    record.isSuspended && t('moderation.author.suspended'),
    removalCount > 0 &&
      t('moderation.author.removalCount', {count: removalCount}),
    suspensionCount > 0 &&
      t('moderation.author.suspensionCount', {count: suspensionCount}),
  );
  return sanctions || t('moderation.author.accountAge', {count: ageDays});
};
