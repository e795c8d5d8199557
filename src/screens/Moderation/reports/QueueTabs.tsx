import {useTranslation} from 'react-i18next';

import Tabs from '../../../components/ui/Tabs';
import {useCatalogQueueCounts} from '../../../hooks/useCatalog';
import {useModerationQueueCounts} from '../../../hooks/useModeration';

const QUEUE_TABS = ['reports', 'appeals', 'suggestions', 'history'] as const;

type QueueTab = (typeof QUEUE_TABS)[number];

export const parseQueueTab = (name?: string): QueueTab =>
  QUEUE_TABS.find(tab => tab === name) ?? 'reports';

type Props = {value: QueueTab; onChange: (tab: QueueTab) => void};

const QueueTabs = ({value, onChange}: Props) => {
  const {t} = useTranslation();
  const {data: queueCounts, refetch: refetchCounts} =
    useModerationQueueCounts();
  const {data: catalogCounts} = useCatalogQueueCounts();
  const counts: Partial<Record<QueueTab, number>> = {
    reports: queueCounts?.groupCount,
    appeals: queueCounts?.appealCount,
    suggestions: catalogCounts?.suggestionCount,
  };

  // A tab loads its list when it opens, and its count has to match.
  const handleChange = (tab: QueueTab) => {
    refetchCounts();
    onChange(tab);
  };

  return (
    <Tabs
      value={value}
      onChange={handleChange}
      tabs={QUEUE_TABS.map(tab => ({
        value: tab,
        label: t(`moderation.tabs.${tab}`),
        count: counts[tab] || undefined,
      }))}
    />
  );
};

export default QueueTabs;
