import {useTranslation} from 'react-i18next';

import FormSheet from '../../../components/ui/form/FormSheet';
import IconTile from '../../../components/ui/IconTile';
import ListRow from '../../../components/ui/ListRow';
import ListSection from '../../../components/ui/ListSection';
import Screen from '../../../components/ui/Screen';
import ScreenHeader from '../../../components/ui/ScreenHeader';
import Spinner from '../../../components/ui/Spinner';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useExportShelf} from '../../../hooks/useShelfImports';
import type {ShelfImport} from '../../../services/api/generated/types.gen';
import FileImportCard from './FileImportCard';
import IsbnImportForm from './IsbnImportForm';
import RecentImports from './RecentImports';

type Props = {onOpenImport: (shelfImport: ShelfImport) => void};

const ImportStart = ({onOpenImport}: Props) => {
  const {t} = useTranslation();
  const isbnSheet = useDisclosure();
  const exportShelf = useExportShelf();

  return (
    <Screen scrollable header={<ScreenHeader title={t('imports.title')} />}>
      <FileImportCard onCreated={onOpenImport} />
      <ListSection>
        <ListRow
          showChevron
          leading={<IconTile icon="clipboard-paste" />}
          title={t('imports.isbns.title')}
          description={t('imports.isbns.description')}
          onPress={isbnSheet.open}
        />
        <ListRow
          leading={<IconTile icon="download" />}
          title={t('imports.export.title')}
          description={t('imports.export.description')}
          trailing={exportShelf.isPending && <Spinner />}
          disabled={exportShelf.isPending}
          onPress={exportShelf.mutate}
        />
      </ListSection>
      <RecentImports onOpenImport={onOpenImport} />
      <ListSection
        title={t('imports.help.title')}
        footnote={t('imports.help.limits')}>
        <ListRow title="Goodreads" description={t('imports.help.goodreads')} />
        <ListRow
          title="StoryGraph"
          description={t('imports.help.storyGraph')}
        />
      </ListSection>
      <FormSheet
        visible={isbnSheet.isOpen}
        onClose={isbnSheet.close}
        title={t('imports.isbns.title')}>
        {sheetProps => (
          <IsbnImportForm {...sheetProps} onCreated={onOpenImport} />
        )}
      </FormSheet>
    </Screen>
  );
};

export default ImportStart;
