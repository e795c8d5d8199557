import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import type {TargetType} from '../../../services/api/generated/types.gen';

type Props = {targetType: TargetType};

/** Says what Remove does to a target that it clears instead of hiding. */
const RemovalHint = ({targetType}: Props) => {
  const {t} = useTranslation();

  if (targetType !== 'user' && targetType !== 'event') {
    return null;
  }

  return (
    <AppText variant="secondary" color="textSecondary">
      {t(`moderation.decision.removalHints.${targetType}`)}
    </AppText>
  );
};

export default RemovalHint;
