import {StyleSheet} from 'react-native';

import AppText from '../../../components/ui/AppText';
import Touchable from '../../../components/ui/Touchable';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {ContributorRole} from '../../../services/api/generated/types.gen';
import {spacing} from '../../../theme/metrics';

type Props = {
  names: string[];
  contributorRole: ContributorRole;
  align?: 'center';
};

const ContributorLinks = ({names, contributorRole: role, align}: Props) => {
  const navigation = useAppNavigation();

  return names.map((name, index) => (
    <Touchable
      key={index}
      onPress={() => navigation.navigate('Contributor', {name, role})}
      style={styles.link}>
      <AppText variant="bodyStrong" color="accent" align={align}>
        {name}
      </AppText>
    </Touchable>
  ));
};

const styles = StyleSheet.create({
  link: {maxWidth: '100%', paddingVertical: spacing.md},
});

export default ContributorLinks;
