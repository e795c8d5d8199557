import {useTranslation} from 'react-i18next';

import AdminEditorFallback from '../../components/clubs/AdminEditorFallback';
import {getVisibleData} from '../../components/ui/QueryFallback';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useClub, useCreateClub, useUpdateClub} from '../../hooks/useClubs';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routes';
import type {Club} from '../../services/api/generated/types.gen';
import {pickChangedFields} from '../../utils/changedFields';
import {isClubAdmin} from '../../utils/clubMembership';
import ClubEditorForm from './ClubEditorForm';
import type {ClubFormValues} from './clubForm';

const NewClubEditor = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {city} = useCurrentUser();
  const createClub = useCreateClub();

  const openClub = (club: Club) =>
    navigation.replace('ClubDetail', {clubId: club.id});

  return (
    <ClubEditorForm
      title={t('clubs.editor.newTitle')}
      submitLabel={t('clubs.editor.submit')}
      club={{city}}
      isSubmitting={createClub.isPending}
      onSubmit={values => createClub.mutate(values, {onSuccess: openClub})}
    />
  );
};

const ExistingClubEditor = ({clubId}: {clubId: string}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useClub(clubId);
  const updateClub = useUpdateClub(clubId);
  const club = getVisibleData(query);
  const title = t('clubs.menu.edit');

  if (!club || !isClubAdmin(club)) {
    return <AdminEditorFallback title={title} query={query} />;
  }

  const handleSubmit = (
    values: ClubFormValues,
    initialValues: ClubFormValues,
  ) =>
    updateClub.mutate(pickChangedFields(initialValues, values), {
      onSuccess: () => navigation.goBack(),
    });

  return (
    <ClubEditorForm
      title={title}
      submitLabel={t('common.save')}
      club={club}
      isSubmitting={updateClub.isPending}
      onSubmit={handleSubmit}
    />
  );
};

const ClubEditorScreen = ({route}: ScreenProps<'ClubEditor'>) =>
  route.params?.clubId ? (
    <ExistingClubEditor clubId={route.params.clubId} />
  ) : (
    <NewClubEditor />
  );

export default ClubEditorScreen;
