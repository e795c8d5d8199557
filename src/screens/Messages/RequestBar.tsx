import {useTranslation} from 'react-i18next';

import {useSafetyActions} from '../../components/safety/useSafetyActions';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import Toolbar from '../../components/ui/Toolbar';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAcceptConversation} from '../../hooks/useConversations';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Conversation} from '../../services/api/generated/types.gen';
import {getUserName} from '../../utils/userNames';
import DeleteConversationDialog from './DeleteConversationDialog';

type Props = {conversation: Conversation};

/** A Toolbar limits the text size, so that the bar cannot cover the request. */
const RequestBar = ({conversation}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {peer} = conversation;
  const safetyActions = useSafetyActions('user', peer.id, peer);
  const acceptance = useAcceptConversation(conversation.id);
  const deleteDialog = useDisclosure();

  return (
    <Toolbar paddingX="xs">
      <Column flex gap="xs">
        <Column paddingY="sm">
          <AppText variant="bodyStrong" align="center">
            {t('chat.requests.prompt', {name: getUserName(peer)})}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('chat.requests.promptHint')}
          </AppText>
        </Column>
        <Row gap="sm">
          <Button
            flex
            variant="destructiveSecondary"
            label={t('common.delete')}
            onPress={deleteDialog.open}
          />
          <Button
            flex
            label={t('common.accept')}
            loading={acceptance.isPending}
            onPress={() => acceptance.mutate()}
          />
        </Row>
        <Row gap="sm">
          {safetyActions.map(({icon, label, onPress}) => (
            <Button
              key={label}
              flex
              variant="mutedText"
              icon={icon}
              label={label}
              onPress={onPress}
            />
          ))}
        </Row>
        <DeleteConversationDialog
          conversationId={conversation.id}
          visible={deleteDialog.isOpen}
          onClose={deleteDialog.close}
          onDeleted={navigation.goBack}
        />
      </Column>
    </Toolbar>
  );
};

export default RequestBar;
