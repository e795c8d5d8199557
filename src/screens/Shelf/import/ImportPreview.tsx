import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '../../../components/ui/AppText';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import EmptyState from '../../../components/ui/EmptyState';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import PaginatedList from '../../../components/ui/PaginatedList';
import Screen from '../../../components/ui/Screen';
import ScreenHeader from '../../../components/ui/ScreenHeader';
import {
  useConfirmShelfImport,
  useShelfImportRows,
} from '../../../hooks/useShelfImports';
import type {
  ShelfImport,
  ShelfMappingRequest,
} from '../../../services/api/generated/types.gen';
import CandidatePicker from './CandidatePicker';
import CountTabs from './CountTabs';
import CustomShelfMapper from './CustomShelfMapper';
import DiscardImportButton from './DiscardImportButton';
import ImportRowCard from './ImportRowCard';

const STATUSES = ['matched', 'uncertain', 'new', 'unreadable'] as const;

const getInitialStatus = ({statusCounts}: ShelfImport) =>
  statusCounts.uncertain
    ? 'uncertain'
    : (STATUSES.find(status => statusCounts[status]) ?? 'matched');

const countImportedRows = (
  {rowCount, statusCounts, customShelves}: ShelfImport,
  mappings: ShelfMappingRequest[],
): number => {
  const unmappedRowCount = customShelves
    .filter(shelf => !mappings.some(({name}) => name === shelf.name))
    .reduce((sum, shelf) => sum + shelf.rowCount, 0);
  return rowCount - statusCounts.unreadable - unmappedRowCount;
};

type Props = {shelfImport: ShelfImport; onDiscarded: () => void};

const ImportPreview = ({shelfImport, onDiscarded}: Props) => {
  const {t} = useTranslation();
  const [status, setStatus] = useState(getInitialStatus(shelfImport));
  const [mappings, setMappings] = useState<ShelfMappingRequest[]>([]);
  const rows = useShelfImportRows(shelfImport.id, {status});
  const confirmImport = useConfirmShelfImport(shelfImport.id);
  const importedRowCount = countImportedRows(shelfImport, mappings);

  const summary = (
    <Column gap="md" paddingX="lg" paddingY="xs">
      <Banner
        rounded
        icon="shield-check"
        message={t('imports.preview.notice')}
      />
      <CustomShelfMapper
        customShelves={shelfImport.customShelves}
        mappings={mappings}
        onChange={setMappings}
      />
      <CountTabs
        tabs={STATUSES.map(value => ({
          value,
          label: t(`imports.statuses.${value}`),
          count: shelfImport.statusCounts[value],
        }))}
        value={status}
        onChange={setStatus}
      />
      <AppText variant="secondary" color="textSecondary">
        {t(`imports.statusHints.${status}`)}
      </AppText>
    </Column>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('imports.preview.title')}>
          <DiscardImportButton
            importId={shelfImport.id}
            onDiscarded={onDiscarded}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t('imports.preview.confirm', {count: importedRowCount})}
          disabled={importedRowCount === 0}
          loading={confirmImport.isPending}
          onPress={() => confirmImport.mutate(mappings)}
        />
      }>
      <PaginatedList
        padded
        gap="sm"
        query={rows}
        header={summary}
        skeleton={<ListSkeleton variant="book" />}
        empty={<EmptyState compact title={t('imports.noRows')} />}
        renderItem={({item}) =>
          item.status === 'uncertain' ? (
            <CandidatePicker importId={shelfImport.id} row={item} />
          ) : (
            <ImportRowCard row={item} />
          )
        }
      />
    </Screen>
  );
};

export default ImportPreview;
