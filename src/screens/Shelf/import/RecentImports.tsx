import {useTranslation} from 'react-i18next';

import IconTile from '../../../components/ui/IconTile';
import ListRow from '../../../components/ui/ListRow';
import ListSection from '../../../components/ui/ListSection';
import {useRecentShelfImports} from '../../../hooks/useShelfImports';
import type {ShelfImport} from '../../../services/api/generated/types.gen';
import {formatRelativeDay} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';

const STATE_TILES = {
  matching: {icon: 'hourglass', tone: 'accent'},
  awaiting_confirmation: {icon: 'list-checks', tone: 'warning'},
  applying: {icon: 'hourglass', tone: 'accent'},
  completed: {icon: 'circle-check', tone: 'success'},
  failed: {icon: 'circle-alert', tone: 'error'},
} as const;

type Props = {onOpenImport: (shelfImport: ShelfImport) => void};

const RecentImports = ({onOpenImport}: Props) => {
  const {t} = useTranslation();
  const {data: shelfImports} = useRecentShelfImports();

  if (!shelfImports?.length) {
    return null;
  }

  return (
    <ListSection title={t('imports.recent')}>
      {shelfImports.map(shelfImport => (
        <ListRow
          key={shelfImport.id}
          showChevron
          numberOfLines={1}
          leading={<IconTile {...STATE_TILES[shelfImport.state]} />}
          title={shelfImport.fileName ?? t('imports.isbns.label')}
          description={joinDetails(
            t(`imports.states.${shelfImport.state}`),
            formatRelativeDay(shelfImport.createdAt),
          )}
          onPress={() => onOpenImport(shelfImport)}
        />
      ))}
    </ListSection>
  );
};

export default RecentImports;
