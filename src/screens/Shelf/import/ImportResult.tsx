import {CommonActions} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/ui/Button';
import Column from '../../../components/ui/Column';
import EmptyState from '../../../components/ui/EmptyState';
import IconButton from '../../../components/ui/IconButton';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import PaginatedList from '../../../components/ui/PaginatedList';
import Screen from '../../../components/ui/Screen';
import ScreenHeader from '../../../components/ui/ScreenHeader';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useShelfImportRows} from '../../../hooks/useShelfImports';
import type {ShelfImport} from '../../../services/api/generated/types.gen';
import CountTabs from './CountTabs';
import ImportRowCard from './ImportRowCard';

const OUTCOMES = ['added', 'updated', 'unchanged', 'skipped'] as const;
// Closes the import. `initial: false` keeps the Library under the shelf in a tab that was never opened.
const OPEN_SHELF_ACTION = CommonActions.navigate(
  'Tabs',
  {screen: 'LibraryTab', params: {screen: 'Shelf', initial: false, pop: true}},
  {pop: true},
);

type Props = {shelfImport: ShelfImport; onRestart: () => void};

const ImportResult = ({shelfImport: {id, outcomeCounts}, onRestart}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [outcome, setOutcome] = useState(
    OUTCOMES.find(value => outcomeCounts[value]) ?? 'added',
  );
  const rows = useShelfImportRows(id, {outcome});

  const summary = (
    <Column paddingX="lg" paddingY="xs">
      <EmptyState
        compact
        icon="book-check"
        tone="success"
        title={
          outcomeCounts.added
            ? t('imports.result.added', {count: outcomeCounts.added})
            : t('imports.result.nothingAdded')
        }
        message={t('imports.result.message')}
      />
      <CountTabs
        tabs={OUTCOMES.map(value => ({
          value,
          label: t(`imports.outcomes.${value}`),
          count: outcomeCounts[value],
        }))}
        value={outcome}
        onChange={setOutcome}
      />
    </Column>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('imports.result.title')}>
          <IconButton
            icon="file-up"
            label={t('imports.restart')}
            onPress={onRestart}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t('imports.result.openShelf')}
          onPress={() => navigation.dispatch(OPEN_SHELF_ACTION)}
        />
      }>
      <PaginatedList
        padded
        gap="sm"
        query={rows}
        header={summary}
        skeleton={<ListSkeleton variant="book" />}
        empty={<EmptyState compact title={t('imports.noRows')} />}
        renderItem={({item}) => <ImportRowCard row={item} />}
      />
    </Screen>
  );
};

export default ImportResult;
