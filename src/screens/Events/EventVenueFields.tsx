import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import Banner from '../../components/ui/Banner';
import FormChoiceChips from '../../components/ui/form/FormChoiceChips';
import FormTextField from '../../components/ui/form/FormTextField';
import {EVENT_LIMITS, isOnlineEvent, type EventForm} from './eventForm';
import {EVENT_KINDS} from './eventKinds';

type Props = {control: EventForm['control']};

const EventVenueFields = ({control}: Props) => {
  const {t} = useTranslation();
  const [kind, isOnlineWorkshop] = useWatch({
    control,
    name: ['kind', 'isOnlineWorkshop'],
  });

  return (
    <>
      <FormChoiceChips
        control={control}
        name="kind"
        label={t('events.editor.kind')}
        options={EVENT_KINDS.map(value => ({
          value,
          label: t(`events.kinds.${value}`),
        }))}
      />
      {kind === 'workshop' && (
        <FormChoiceChips
          control={control}
          name="isOnlineWorkshop"
          label={t('events.editor.format')}
          options={[
            {value: false, label: t('clubs.format.in_person'), icon: 'map-pin'},
            {value: true, label: t('clubs.format.online'), icon: 'video'},
          ]}
        />
      )}
      {isOnlineEvent(kind, isOnlineWorkshop) ? (
        <Banner rounded icon="video" message={t('events.editor.roomNotice')} />
      ) : (
        <FormTextField
          control={control}
          name="location"
          label={t('events.editor.location')}
          placeholder={t('events.editor.locationPlaceholder')}
          hint={t('events.editor.locationHint')}
          characterLimit={EVENT_LIMITS.location.maxLength}
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
    </>
  );
};

export default EventVenueFields;
