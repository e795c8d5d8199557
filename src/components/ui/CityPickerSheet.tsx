import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {CITIES, type City} from '../../config/cities';
import {matchesQuery} from '../../utils/text';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Column from './Column';
import RadioRow from './RadioRow';
import SearchField from './SearchField';

const LARGEST_CITIES: City[] = ['İstanbul', 'Ankara', 'İzmir'];

/** Before a search, no city, the selected city and the largest cities come first. */
const listCities = (
  query: string,
  selectedCity: City | null,
): (City | null)[] =>
  query.trim() === ''
    ? [...new Set([null, selectedCity, ...LARGEST_CITIES, ...CITIES])]
    : CITIES.filter(city => matchesQuery(city, query));

type CityListProps = {
  value: City | null;
  onChange: (city: City | null) => void;
  /** The label of the row that selects null. */
  noneLabel?: string;
};

const CityList = ({value, onChange, noneLabel}: CityListProps) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <>
      <Column paddingX="lg" paddingY="xs">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('common.city.search')}
        />
      </Column>
      <FlatList
        data={listCities(query, value)}
        keyExtractor={String}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        renderItem={({item: city}) => (
          <RadioRow
            title={city ?? noneLabel ?? t('common.city.none')}
            selected={city === value}
            onPress={() => onChange(city)}
          />
        )}
        ListEmptyComponent={
          <Column padding="xl">
            <AppText color="textSecondary" align="center">
              {t('common.city.noMatch')}
            </AppText>
          </Column>
        }
      />
    </>
  );
};

type Props = CityListProps & {visible: boolean; onClose: () => void};

const CityPickerSheet = ({visible, onClose, onChange, ...listProps}: Props) => {
  const {t} = useTranslation();

  const handleChange = (city: City | null) => {
    onClose();
    onChange(city);
  };

  return (
    <BottomSheet
      fullHeight
      padded={false}
      visible={visible}
      onClose={onClose}
      title={t('common.city.select')}>
      <CityList {...listProps} onChange={handleChange} />
    </BottomSheet>
  );
};

export default CityPickerSheet;
