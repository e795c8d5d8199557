import {useTranslation} from 'react-i18next';

import Chip from '../../components/ui/Chip';
import CityPickerSheet from '../../components/ui/CityPickerSheet';
import ScrollRow from '../../components/ui/ScrollRow';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {ClubFilters} from '../../services/queryKeys/clubs';

const FORMATS = ['in_person', 'online'] as const;

type Props = {filters: ClubFilters; onChange: (filters: ClubFilters) => void};

const ClubFilterBar = ({filters, onChange}: Props) => {
  const {t} = useTranslation();
  const citySheet = useDisclosure();

  return (
    <>
      <ScrollRow gap="sm">
        <Chip
          icon="map-pin"
          trailingIcon="chevron-down"
          label={filters.city ?? t('common.city.all')}
          selected={Boolean(filters.city)}
          onPress={citySheet.open}
        />
        {FORMATS.map(format => (
          <Chip
            key={format}
            role="checkbox"
            label={t(`clubs.format.${format}`)}
            selected={filters.format === format}
            onPress={() =>
              onChange({
                ...filters,
                format: filters.format === format ? undefined : format,
              })
            }
          />
        ))}
      </ScrollRow>
      <CityPickerSheet
        visible={citySheet.isOpen}
        onClose={citySheet.close}
        value={filters.city ?? null}
        noneLabel={t('common.city.all')}
        onChange={city => onChange({...filters, city: city ?? undefined})}
      />
    </>
  );
};

export default ClubFilterBar;
