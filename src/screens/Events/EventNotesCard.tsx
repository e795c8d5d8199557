import {useTranslation} from 'react-i18next';

import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import ListRow from '../../components/ui/ListRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';

type Props = {readingId: string};

const EventNotesCard = ({readingId}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card padded={false}>
      <ListRow
        showChevron
        leading={<IconTile icon="notebook-pen" />}
        title={t('readings.notes.title')}
        titleVariant="bodyStrong"
        description={t('readings.notes.eventHint')}
        onPress={() => navigation.navigate('MarginNotes', {readingId})}
      />
    </Card>
  );
};

export default EventNotesCard;
