import {NavigationContext} from '@react-navigation/native';
import {useContext, useLayoutEffect} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';

import {hideToast} from '../services/toast';
import {registerOverlay} from '../stores/overlayStore';
import {useLatestRef} from './useLatestRef';

/**
 * While `isOpen`, registers an overlay and calls `onClose` on Android's back
 * button or when its screen loses focus.
 */
export const useOverlayLifecycle = (
  isOpen: boolean,
  onClose: () => void,
): void => {
  const navigation = useContext(NavigationContext);
  // Back handlers run newest first, so subscribing again for a new `onClose`
  // would put a sheet ahead of the dialog above it.
  const onCloseRef = useLatestRef(onClose);

  useLayoutEffect(() => {
    if (!isOpen) {
      return;
    }
    const handleClose = () => {
      onCloseRef.current();
      return true;
    };
    // Either would cover the overlay's controls.
    Keyboard.dismiss();
    hideToast();
    const unregisterOverlay = registerOverlay();
    const removeBlurListener = navigation?.addListener('blur', handleClose);
    const backSubscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', handleClose)
        : undefined;
    return () => {
      unregisterOverlay();
      removeBlurListener?.();
      backSubscription?.remove();
    };
  }, [isOpen, navigation, onCloseRef]);
};
