import {useTranslation} from 'react-i18next';

import {useSetChannelMuted} from '../../hooks/useChannel';
import type {SheetAction} from '../ui/ActionSheet';

export const useMuteAction = (
  channelId: string,
  isMuted: boolean,
): SheetAction => {
  const {t} = useTranslation();
  const {mutate: setMuted} = useSetChannelMuted(channelId);

  return {
    icon: isMuted ? 'bell' : 'bell-off',
    label: t(isMuted ? 'chat.menu.unmute' : 'chat.menu.mute'),
    description: isMuted ? undefined : t('chat.menu.muteHint'),
    onPress: () => setMuted(!isMuted),
  };
};
