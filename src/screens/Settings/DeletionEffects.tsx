import {useTranslation} from 'react-i18next';

import ListRow from '../../components/ui/ListRow';
import ListSection from '../../components/ui/ListSection';

const EFFECTS = [
  {name: 'profile', icon: 'user-round-x'},
  {name: 'clubs', icon: 'crown'},
  {name: 'content', icon: 'messages-square'},
] as const;

const DeletionEffects = () => {
  const {t} = useTranslation();

  return (
    <ListSection footnote={t('account.deletion.footnote')}>
      {EFFECTS.map(({name, icon}) => (
        <ListRow
          key={name}
          icon={icon}
          titleVariant="bodyStrong"
          title={t(`account.deletion.${name}.title`)}
          description={t(`account.deletion.${name}.description`)}
        />
      ))}
    </ListSection>
  );
};

export default DeletionEffects;
