import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has a screen reader speak `message` when it appears or changes. On iOS,
 * neither the alert role nor `aria-live` does that.
 */
export const useAnnouncement = (message: string | undefined): void =>
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
