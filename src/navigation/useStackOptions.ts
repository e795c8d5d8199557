import {
  CardStyleInterpolators,
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack';

import {useReducedMotion} from '../context/ReducedMotionContext';

/** Every screen needs a `presentation`: above a modal, iOS would default to a page sheet. */
export const useStackOptions = (
  presentation: 'card' | 'modal' = 'card',
): StackNavigationOptions => {
  const isMotionReduced = useReducedMotion();

  return {
    presentation,
    headerShown: false,
    cardStyle: {flex: 1},
    // Full screen on both platforms, so that insets and keyboard offsets match.
    ...(presentation === 'modal' && TransitionPresets.ModalSlideFromBottomIOS),
    ...(isMotionReduced && {
      cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
    }),
  };
};
