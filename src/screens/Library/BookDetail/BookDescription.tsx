import {useTranslation} from 'react-i18next';

import Column from '../../../components/ui/Column';
import ExpandableText from '../../../components/ui/ExpandableText';
import SectionHeader from '../../../components/ui/SectionHeader';

type Props = {description?: string | null};

const BookDescription = ({description}: Props) => {
  const {t} = useTranslation();

  return description ? (
    <Column>
      <SectionHeader title={t('books.detail.about')} />
      <ExpandableText text={description} variant="reading" maxLines={5} />
    </Column>
  ) : null;
};

export default BookDescription;
