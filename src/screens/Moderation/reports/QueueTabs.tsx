import {useTranslation} from 'react-i18next';

import Tabs from '../../../components/ui/Tabs';
import {useCatalogQueueCounts} from '../../../hooks/useCatalog';
import {useModerationQueueCounts} from '../../../hooks/useModeration';

const QUEUE_TABS = ['reports', 'appeals', 'suggestions', 'history'] as const;

type QueueTab = (typeof QUEUE_TABS)[number];

export const parseQueueTab = (name?: string): QueueTab =>
  QUEUE_TABS.find(tab => tab === name) ?? 'reports';

type Props = {value: QueueTab; onChange: (tab: QueueTab) => void};

const QueueTabs = (tabsProps: Props) => {
  const {t} = useTranslation();
  const {data: queueCounts} = useModerationQueueCounts();
  const {data: catalogCounts} = useCatalogQueueCounts();
  const counts: Partial<Record<QueueTab, number>> = {
    reports: queueCounts?.groupCount,
    appeals: queueCounts?.appealCount,
    suggestions: catalogCounts?.suggestionCount,
  };

  return (
    <Tabs
      {...tabsProps}
      tabs={QUEUE_TABS.map(value => ({
        value,
        label: t(`moderation.tabs.${value}`),
        count: counts[value] || undefined,
      }))}
    />
  );
};

export default QueueTabs;
