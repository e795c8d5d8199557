import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';

import Column from '../../components/ui/Column';
import EmptyState from '../../components/ui/EmptyState';
import ModalHeader from '../../components/ui/ModalHeader';
import PermissionDeniedState from '../../components/ui/PermissionDeniedState';
import Screen from '../../components/ui/Screen';
import Spinner from '../../components/ui/Spinner';
import {ThemeProvider} from '../../context/ThemeContext';
import {useCameraPermission} from '../../hooks/useCameraPermission';
import IsbnScanner from './IsbnScanner';

const BarcodeScannerScreen = () => {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const [hasCameraError, setHasCameraError] = useState(false);
  const state = hasCameraError ? 'failed' : permission;

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen
        scrollable={state !== 'granted'}
        header={<ModalHeader title={t('books.scanner.title')} />}>
        {state === null && (
          <Column flex align="center" justify="center">
            <Spinner />
          </Column>
        )}
        {state === 'denied' && (
          <PermissionDeniedState
            permission="camera"
            message={t('books.scanner.permission')}
          />
        )}
        {state === 'failed' && (
          <EmptyState
            icon="camera-off"
            tone="error"
            title={t('books.scanner.cameraErrorTitle')}
            message={t('books.scanner.cameraErrorMessage')}
            action={{
              label: t('common.retry'),
              onPress: () => setHasCameraError(false),
            }}
          />
        )}
        {state === 'granted' && (
          <IsbnScanner onCameraError={() => setHasCameraError(true)} />
        )}
      </Screen>
    </ThemeProvider>
  );
};

export default BarcodeScannerScreen;
