import type {TFunction} from 'i18next';

import type {SanctionSummary} from '../../services/api/generated/types.gen';

export const getSanctionTitle = (
  t: TFunction,
  {kind, suspendedUntil}: SanctionSummary,
): string => {
  if (kind === 'removal') {
    return t('safety.sanctions.removal');
  }
  return suspendedUntil
    ? t('safety.sanctions.temporarySuspension')
    : t('safety.sanctions.permanentSuspension');
};
