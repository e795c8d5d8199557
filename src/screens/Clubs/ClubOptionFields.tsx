import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import Banner from '../../components/ui/Banner';
import FormChoiceChips from '../../components/ui/form/FormChoiceChips';
import type {ClubFormValues} from './clubForm';

const VISIBILITIES = ['open', 'approval'] as const;

type Props = {control: Control<ClubFormValues>; requestCount?: number};

const ClubOptionFields = ({control, requestCount = 0}: Props) => {
  const {t} = useTranslation();
  const visibility = useWatch({control, name: 'visibility'});

  return (
    <>
      <FormChoiceChips
        control={control}
        name="format"
        label={t('clubs.editor.format')}
        options={[
          {value: 'in_person', label: t('clubs.format.in_person')},
          {value: 'online', label: t('clubs.format.online')},
          {value: 'both', label: t('clubs.editor.bothFormats')},
        ]}
      />
      <FormChoiceChips
        control={control}
        name="visibility"
        label={t('clubs.editor.visibility')}
        options={VISIBILITIES.map(value => ({
          value,
          label: t(`clubs.visibility.${value}`),
          description: t(`clubs.editor.${value}Hint`),
          icon: value === 'open' ? 'globe' : 'lock',
        }))}
      />
      {visibility === 'open' && requestCount > 0 && (
        <Banner
          rounded
          tone="warning"
          message={t('clubs.editor.pendingRequests', {count: requestCount})}
        />
      )}
    </>
  );
};

export default ClubOptionFields;
