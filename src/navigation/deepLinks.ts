import {
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {Linking} from 'react-native';

import {getLinkPrefixes} from '../config/links';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {openLinkPath, useLinkStore} from '../stores/linkStore';
import {selectIsOnboarded, useSessionStore} from '../stores/sessionStore';
import {AUTH_LINK_CONFIG, MAIN_LINK_CONFIG} from './linkConfig';
import type {RouteParams} from './routes';

/** A link that needs an account is kept until the user has accepted the rules. */
const resolveLinkPath = (path: string) => {
  const mainState = getStateFromPath(path, MAIN_LINK_CONFIG);
  if (selectIsOnboarded(useSessionStore.getState())) {
    return mainState;
  }
  if (mainState) {
    openLinkPath(path);
  }
  return getStateFromPath(path, AUTH_LINK_CONFIG);
};

export const createLinkingOptions = (
  apiUrl: string,
): LinkingOptions<RouteParams> => ({
  prefixes: getLinkPrefixes(apiUrl),
  config: {screens: {...AUTH_LINK_CONFIG.screens, ...MAIN_LINK_CONFIG.screens}},
  // The default drops a link that a slow cold start delivers after 150 ms.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath: resolveLinkPath,
  // An omitted optional segment leaves a slash before the query string.
  getPathFromState: (state, config) =>
    getPathFromState(state, config).replace('/?', '?'),
});

export const useOpenPendingLink = (): void => {
  const navigation = useAppNavigation();
  const pendingPath = useLinkStore(state => state.pendingPath);

  useEffect(() => {
    if (pendingPath === null) {
      return;
    }
    useLinkStore.setState({pendingPath: null});
    const state = getStateFromPath(pendingPath, MAIN_LINK_CONFIG);
    const action = state && getActionFromState(state, MAIN_LINK_CONFIG);
    if (action) {
      navigation.dispatch(action);
    }
  }, [navigation, pendingPath]);
};
