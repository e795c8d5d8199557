import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import ChoiceChips from '../../../components/ui/ChoiceChips';
import Column from '../../../components/ui/Column';
import type {
  CustomShelf,
  Shelf,
  ShelfMappingRequest,
} from '../../../services/api/generated/types.gen';
import {SHELVES} from '../../../utils/shelfChanges';
import {joinDetails} from '../../../utils/text';

type Props = {
  customShelves: CustomShelf[];
  mappings: ShelfMappingRequest[];
  onChange: (mappings: ShelfMappingRequest[]) => void;
};

const CustomShelfMapper = ({customShelves, mappings, onChange}: Props) => {
  const {t} = useTranslation();
  const options = [
    ...SHELVES.map(value => ({value, label: t(`shelf.names.${value}`)})),
    {value: null, label: t('common.skip')},
  ];

  const handleChange = (name: string, shelf: Shelf | null) => {
    const otherMappings = mappings.filter(mapping => mapping.name !== name);
    onChange(shelf ? [...otherMappings, {name, shelf}] : otherMappings);
  };

  if (customShelves.length === 0) {
    return null;
  }

  return (
    <Column gap="xs">
      <AppText role="heading" variant="name">
        {t('imports.customShelves.title')}
      </AppText>
      {customShelves.map(({name, rowCount}) => {
        const label = name || t('imports.customShelves.unnamed');
        return (
          <Column key={name}>
            <AppText variant="secondary" color="textSecondary">
              {joinDetails(label, t('imports.bookCount', {count: rowCount}))}
            </AppText>
            <ChoiceChips
              accessibilityLabel={label}
              options={options}
              value={
                mappings.find(mapping => mapping.name === name)?.shelf ?? null
              }
              onChange={shelf => handleChange(name, shelf)}
            />
          </Column>
        );
      })}
    </Column>
  );
};

export default CustomShelfMapper;
