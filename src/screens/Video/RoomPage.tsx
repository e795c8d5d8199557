import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import ConfirmDialog from '../../components/ui/ConfirmDialog';
import {flexStyles} from '../../components/ui/flexStyles';
import {useServices} from '../../context/ServicesContext';
import {useAppTheme} from '../../context/ThemeContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDisclosure} from '../../hooks/useDisclosure';
import {
  parsePageMessage,
  type PageMessage,
} from '../../services/videoRoomProtocol';
import RoomProgress from './RoomProgress';

type Props = {
  url: string;
  hasJoined: boolean;
  onMessage: (message: PageMessage) => void;
  onError: () => void;
};

/** The room's web page. In a call, Android's back button asks before leaving. */
const RoomPage = ({url, hasJoined, onMessage, onError}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {WebView} = useServices();
  const navigation = useAppNavigation();
  const {isOpen, open, close} = useDisclosure();
  const [isLoaded, setIsLoaded] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (hasJoined) {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            open();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [hasJoined, open]),
  );

  return (
    <SafeAreaView
      style={[flexStyles.fill, {backgroundColor: colors.mediaBackground}]}>
      <WebView
        url={url}
        accessibilityLabel={t('video.room')}
        onMessage={data => onMessage(parsePageMessage(data))}
        onLoad={() => setIsLoaded(true)}
        onError={onError}
      />
      {/* A loading page is blank, and iOS has no other way to leave this screen. */}
      {!isLoaded && (
        <View style={StyleSheet.absoluteFill}>
          <RoomProgress isRejoin={hasJoined} />
        </View>
      )}
      <ConfirmDialog
        visible={isOpen}
        title={t('video.leaveTitle')}
        confirmLabel={t('video.leave')}
        onConfirm={navigation.goBack}
        onClose={close}
      />
    </SafeAreaView>
  );
};

export default RoomPage;
