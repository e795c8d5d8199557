import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import {useRevokeClubInvitation} from '../../hooks/useClubInvitations';
import {useCopyText} from '../../hooks/useCopyText';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useShareLink} from '../../hooks/useShareLink';
import type {Club} from '../../services/api/generated/types.gen';
import {formatCode} from './invitationCode';

type Props = {club: Club; code: string};

const ActiveInvitation = ({club, code}: Props) => {
  const {t} = useTranslation();
  const copyText = useCopyText();
  const shareLink = useShareLink();
  const revokeInvitation = useRevokeClubInvitation(club.id);
  const revokeDialog = useDisclosure();
  const displayedCode = formatCode(code);
  const message = t('clubs.invitation.shareMessage', {
    name: club.name,
    code: displayedCode,
  });

  return (
    <Column gap="lg">
      <AppText color="textSecondary">
        {t('clubs.invitation.explanation')}
      </AppText>
      <Card variant="inner">
        <Row gap="md">
          <Column flex>
            <AppText variant="caption" color="textSecondary">
              {t('clubs.invitation.code')}
            </AppText>
            <AppText selectable variant="titleLarge" style={styles.code}>
              {displayedCode}
            </AppText>
          </Column>
          <IconButton
            icon="copy"
            variant="tonal"
            label={t('clubs.invitation.copyCode')}
            onPress={() => copyText(displayedCode)}
          />
        </Row>
      </Card>
      <Column gap="sm">
        <Button
          icon="share"
          label={t('clubs.invitation.shareLink')}
          onPress={() => shareLink('invitations', code, message)}
        />
        <Button
          variant="destructiveSecondary"
          label={t('clubs.invitation.revoke')}
          onPress={revokeDialog.open}
        />
      </Column>
      <ConfirmDialog
        visible={revokeDialog.isOpen}
        title={t('clubs.invitation.revokeTitle')}
        message={t('clubs.invitation.revokeMessage')}
        confirmLabel={t('clubs.invitation.revoke')}
        loading={revokeInvitation.isPending}
        onConfirm={revokeInvitation.mutate}
        onClose={revokeDialog.close}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  code: {letterSpacing: 2},
});

export default ActiveInvitation;
