import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../components/ui/AppText';
import BackButton from '../../components/ui/BackButton';
import Column from '../../components/ui/Column';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import Touchable from '../../components/ui/Touchable';
import Avatar from '../../components/users/Avatar';
import {useAppTheme} from '../../context/ThemeContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Conversation} from '../../services/api/generated/types.gen';
import {layout} from '../../theme/metrics';
import {BAR_MAX_FONT_SCALE} from '../../theme/typography';
import {getUserName} from '../../utils/userNames';
import ConversationMenu from './ConversationMenu';

const LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
};

type Props = {conversation: Conversation};

const ConversationHeader = ({conversation}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const {peer} = conversation;

  return (
    <Row paddingX="xs" style={[styles.bar, {borderColor: colors.border}]}>
      <BackButton />
      <Touchable
        disabled={peer.isDeleted}
        onPress={() => navigation.navigate('Profile', {userId: peer.id})}
        style={styles.peer}>
        <Avatar user={peer.isDeleted ? null : peer} size={38} />
        <Column flex>
          <AppText {...LINE_PROPS} role="heading" variant="name">
            {getUserName(peer)}
          </AppText>
          {!peer.isDeleted && (
            <AppText {...LINE_PROPS} variant="handle" color="textSecondary">
              {`@${peer.handle}`}
            </AppText>
          )}
        </Column>
      </Touchable>
      <IconButton
        icon={conversation.isMuted ? 'bell-off' : 'ellipsis'}
        label={t('chat.menu.label')}
        onPress={menu.open}
      />
      <ConversationMenu
        conversation={conversation}
        visible={menu.isOpen}
        onClose={menu.close}
        onDeleted={navigation.goBack}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {borderBottomWidth: 1},
  peer: {
    flex: 1,
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});

export default ConversationHeader;
