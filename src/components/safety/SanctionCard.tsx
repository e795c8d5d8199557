import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Sanction} from '../../services/api/generated/types.gen';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import CardHeading from './CardHeading';
import {getSanctionTitle} from './getSanctionTitle';
import SanctionTags from './SanctionTags';
import SnapshotCard from './SnapshotCard';

type Props = {sanction: Sanction; children?: ReactNode};

const SanctionCard = ({sanction, children}: Props) => {
  const {t} = useTranslation();
  const {group} = sanction;

  return (
    <Card gap="md">
      <CardHeading
        icon={sanction.kind === 'removal' ? 'eye-off' : 'ban'}
        tone={sanction.reversedAt ? 'neutral' : 'error'}
        title={getSanctionTitle(t, sanction)}
        details={joinDetails(
          t(`safety.targetTypes.${group.targetType}`),
          t(`safety.reasons.${group.reason}`),
          formatDate(sanction.createdAt, 'shortDate'),
        )}
      />
      <SnapshotCard snapshot={group.snapshot} />
      <SanctionTags sanction={sanction} />
      {sanction.appealText ? (
        <AppText variant="quotation">“{sanction.appealText}”</AppText>
      ) : null}
      {children}
    </Card>
  );
};

export default SanctionCard;
