import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import Column from '../../../components/ui/Column';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import type {BookFieldChange} from '../../../services/api/generated/types.gen';

type Props = {change: BookFieldChange};

const FieldChangeRow = ({change}: Props) => {
  const {t} = useTranslation();
  const field = t(`books.fields.${change.field}`);
  const currentText = change.currentText || t('catalog.corrections.noValue');
  const proposedText = change.proposedText || t('catalog.corrections.noValue');

  return (
    <Column
      accessible
      aria-label={t('catalog.corrections.changeLabel', {
        field,
        currentText,
        proposedText,
      })}
      gap="xs">
      <AppText variant="captionStrong" color="textSecondary">
        {field}
      </AppText>
      <Row gap="sm">
        <Icon name="minus" size={16} color="error" />
        <AppText flex color="textSecondary" numberOfLines={4}>
          {currentText}
        </AppText>
      </Row>
      <Row gap="sm">
        <Icon name="plus" size={16} color="success" />
        <AppText flex variant="bodyStrong">
          {proposedText}
        </AppText>
      </Row>
    </Column>
  );
};

export default FieldChangeRow;
