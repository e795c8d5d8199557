import Button from '../../../components/ui/Button';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {ContributorRole} from '../../../services/api/generated/types.gen';

type Props = {names: string[]; contributorRole: ContributorRole};

const ContributorLinks = ({names, contributorRole: role}: Props) => {
  const navigation = useAppNavigation();

  return names.map((name, index) => (
    <Button
      key={index}
      variant="text"
      label={name}
      onPress={() => navigation.navigate('Contributor', {name, role})}
    />
  ));
};

export default ContributorLinks;
