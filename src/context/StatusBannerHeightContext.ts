import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {layout} from '../theme/metrics';

export const StatusBannerHeightContext = createContext(0);

/** The height that a Screen's overlay header covers, with its status banners. */
export const useOverlayHeaderHeight = (): number =>
  useSafeAreaInsets().top +
  layout.headerHeight +
  useContext(StatusBannerHeightContext);
