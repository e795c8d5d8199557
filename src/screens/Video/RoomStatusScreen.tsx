import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';

/** The frame of every state in which the room's page is not shown. */
const RoomStatusScreen = ({children}: PropsWithChildren) => {
  const {t} = useTranslation();

  return (
    <Screen scrollable header={<ScreenHeader title={t('video.room')} />}>
      {children}
    </Screen>
  );
};

export default RoomStatusScreen;
