import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import type {ViewerPage} from '../../services/api/generated/types.gen';

type Props = {items: readonly {viewerPage: ViewerPage}[]};

/** Explains the "~" when any of `items` has a page from another edition. */
const ApproximatePageHint = ({items}: Props) => {
  const {t} = useTranslation();

  return (
    items.some(item => item.viewerPage.isApproximate) && (
      <Column paddingX="xl" paddingY="md">
        <AppText variant="caption" color="textSecondary" align="center">
          {t('readings.approximateHint')}
        </AppText>
      </Column>
    )
  );
};

export default ApproximatePageHint;
