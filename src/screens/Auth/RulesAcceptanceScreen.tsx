import {useTranslation} from 'react-i18next';

import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import IconIllustration from '../../components/ui/IconIllustration';
import IconTile from '../../components/ui/IconTile';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import {useAcceptRules} from '../../hooks/useAuth';
import {useSignOut} from '../../hooks/useSignOut';

const RULES = [
  {name: 'respect', icon: 'messages-square'},
  {name: 'inclusion', icon: 'users-round'},
  {name: 'content', icon: 'book-open'},
  {name: 'reporting', icon: 'shield-check'},
] as const;

const RuleRow = ({name, icon}: (typeof RULES)[number]) => {
  const {t} = useTranslation();

  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} />
      <Column flex>
        <AppText variant="name">{t(`auth.rules.${name}.title`)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t(`auth.rules.${name}.text`)}
        </AppText>
      </Column>
    </Row>
  );
};

const RulesAcceptanceScreen = () => {
  const {t} = useTranslation();
  const acceptRules = useAcceptRules();
  const {requestSignOut} = useSignOut();

  return (
    <Screen
      scrollable
      footer={
        <Button
          label={t('auth.rules.accept')}
          loading={acceptRules.isPending}
          onPress={() => acceptRules.mutate()}
        />
      }>
      <Column align="center" gap="sm" paddingY="sm">
        <IconIllustration icon="heart-handshake" />
        <AppText role="heading" variant="tabTitle" align="center">
          {t('auth.rules.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('auth.rules.description')}
        </AppText>
      </Column>
      <Card gap="lg">
        {RULES.map(rule => (
          <RuleRow key={rule.name} {...rule} />
        ))}
      </Card>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('auth.rules.enforcement')}
      </AppText>
      <Button
        variant="text"
        label={t('auth.signOut.action')}
        onPress={requestSignOut}
      />
    </Screen>
  );
};

export default RulesAcceptanceScreen;
