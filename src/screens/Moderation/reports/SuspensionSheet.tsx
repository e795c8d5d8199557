import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ActionSheet from '../../../components/ui/ActionSheet';
import AppText from '../../../components/ui/AppText';
import Column from '../../../components/ui/Column';
import Divider from '../../../components/ui/Divider';
import SwitchRow from '../../../components/ui/SwitchRow';
import type {
  ReportDecisionRequest,
  ReportGroup,
} from '../../../services/api/generated/types.gen';

type Props = {
  group: ReportGroup;
  visible: boolean;
  onDecide: (request: ReportDecisionRequest) => void;
  onClose: () => void;
};

const SuspensionSheet = ({group, onDecide, ...sheetProps}: Props) => {
  const {t} = useTranslation();
  const {targetType, snapshot} = group;
  const removalKind =
    targetType === 'user' || targetType === 'club' ? targetType : 'content';
  const [removeContent, setRemoveContent] = useState(removalKind === 'content');

  return (
    <ActionSheet
      {...sheetProps}
      title={t('moderation.decision.suspendTitle', {
        handle: snapshot.author.handle,
      })}
      actions={[
        {
          icon: 'calendar-clock',
          label: t('moderation.decision.suspendTemporarily'),
          onPress: () =>
            onDecide({decision: 'suspend_temporarily', removeContent}),
        },
        {
          icon: 'ban',
          label: t('moderation.decision.suspendPermanently'),
          destructive: true,
          onPress: () =>
            onDecide({decision: 'suspend_permanently', removeContent}),
        },
      ]}>
      <Column paddingX="lg">
        <AppText variant="secondary" color="textSecondary">
          {t('moderation.decision.suspensionHint')}
        </AppText>
      </Column>
      <SwitchRow
        title={t(`moderation.decision.alsoRemove.${removalKind}`)}
        value={removeContent}
        onChange={setRemoveContent}
      />
      <Divider />
    </ActionSheet>
  );
};

export default SuspensionSheet;
