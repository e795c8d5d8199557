import {useTranslation} from 'react-i18next';

import {useAppTheme} from '../../context/ThemeContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** Renders nothing once the user's address is verified. */
const UnverifiedEmailBanner = () => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const navigation = useAppNavigation();
  const {emailVerifiedAt} = useCurrentUser();

  return emailVerifiedAt ? null : (
    <Card
      onPress={() => navigation.navigate('EmailVerification')}
      style={{backgroundColor: colors.accentContainer}}>
      <Row gap="sm" paddingX="xs">
        <Column flex>
          <AppText variant="bodyStrong" color="accent">
            {t('account.emailVerification.action')}
          </AppText>
          <AppText variant="secondary">
            {t('account.emailVerification.banner')}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="accent" />
      </Row>
    </Card>
  );
};

export default UnverifiedEmailBanner;
