import {useTranslation} from 'react-i18next';

import AdminEditorFallback from '../../components/clubs/AdminEditorFallback';
import {getVisibleData} from '../../components/ui/QueryFallback';
import {useClub} from '../../hooks/useClubs';
import type {ScreenProps} from '../../navigation/routes';
import {isClubAdmin} from '../../utils/clubMembership';
import PollEditorForm from './polls/PollEditorForm';

const PollEditorScreen = ({route}: ScreenProps<'PollEditor'>) => {
  const {t} = useTranslation();
  const query = useClub(route.params.clubId);
  const club = getVisibleData(query);

  return club && isClubAdmin(club) ? (
    <PollEditorForm clubId={club.id} />
  ) : (
    <AdminEditorFallback title={t('polls.editor.title')} query={query} />
  );
};

export default PollEditorScreen;
