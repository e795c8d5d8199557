import {
  findFocusedRoute,
  getStateFromPath,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import PushBanner from '../components/notifications/PushBanner';
import {useDisclosure} from '../hooks/useDisclosure';
import {usePush} from '../hooks/usePush';
import type {PushMessage} from '../services/api/generated/types.gen';
import {openLinkPath} from '../stores/linkStore';
import {MAIN_LINK_CONFIG} from './linkConfig';
import {getRouteId} from './Stack';

const BANNER_DURATION_MS = 5000;

const isLinkToRoute = (
  link: string,
  route: {name: string; params?: object},
): boolean => {
  const state = getStateFromPath(link, MAIN_LINK_CONFIG);
  const target = state && findFocusedRoute(state);
  return (
    target?.name === route.name && getRouteId(target) === getRouteId(route)
  );
};

/** Shows the latest push as a banner, unless its subject is the open screen. */
const PushHost = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const [message, setMessage] = useState<PushMessage | null>(null);
  const {isOpen, open, close} = useDisclosure();

  usePush(incomingMessage => {
    const route = navigation?.getCurrentRoute();
    if (!route || !isLinkToRoute(incomingMessage.link, route)) {
      setMessage(incomingMessage);
      open();
      AccessibilityInfo.announceForAccessibility(incomingMessage.title);
    }
  });

  useEffect(() => {
    if (message) {
      const timeout = setTimeout(close, BANNER_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [message, close]);

  if (!message) {
    return null;
  }

  const handlePress = () => {
    close();
    openLinkPath(message.link);
  };

  return (
    <PushBanner
      message={message}
      visible={isOpen}
      onPress={handlePress}
      onClose={close}
    />
  );
};

export default PushHost;
