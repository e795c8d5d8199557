import {useTranslation} from 'react-i18next';

import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import Toolbar from '../../../components/ui/Toolbar';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

type Decision = {label: string; loading?: boolean; onPress: () => void};

type Props = {bookId: string; accept: Decision; decline: Decision};

const DecisionButtons = ({bookId, accept, decline}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Toolbar gap="sm">
      <Button flex {...accept} />
      <Button flex variant="destructiveSecondary" {...decline} />
      <IconButton
        icon="pencil"
        variant="round"
        label={t('catalog.editor.editTitle')}
        onPress={() => navigation.navigate('BookEditor', {bookId})}
      />
    </Toolbar>
  );
};

export default DecisionButtons;
