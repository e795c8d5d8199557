import {useTranslation} from 'react-i18next';

import Card from '../../components/ui/Card';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import EventInfoRow from './EventInfoRow';

type Props = {readingId: string};

const EventNotesCard = ({readingId}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card onPress={() => navigation.navigate('MarginNotes', {readingId})}>
      <EventInfoRow
        showChevron
        icon="notebook-pen"
        title={t('readings.notes.title')}>
        {t('readings.notes.eventHint')}
      </EventInfoRow>
    </Card>
  );
};

export default EventNotesCard;
