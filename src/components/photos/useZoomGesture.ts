import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type {Size} from './types';
import {useAnimatedZoom} from './useAnimatedZoom';
import {
  clampTranslation,
  IDENTITY_TRANSFORM,
  zoomAtPoint,
  type ZoomTransform,
} from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const TOUCH_SLOP = 12;
const DISMISS_DISTANCE = 120;

export type ZoomOptions = {
  frame: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onDismiss: () => void;
};

export const useZoomGesture = (
  content: Size,
  {frame, isZoomed, onZoomChange, onDismiss}: ZoomOptions,
) => {
  const {getTransform, setTransform, animateTransform, style} =
    useAnimatedZoom();

  const settleTransform = (transform: ZoomTransform) => {
    animateTransform(clampTranslation(transform, content, frame));
    onZoomChange(transform.scale > 1);
  };

  const translateBy = (deltaX: number, deltaY: number) => {
    const {scale, x, y} = getTransform();
    setTransform({scale, x: x + deltaX, y: y + deltaY});
  };

  const pinch = usePinchGesture({
    // Locks the pager, which on Android claims a moving finger before a pinch activates.
    onBegin: () => onZoomChange(true),
    onUpdate: ({scaleChange, focalX: x, focalY: y}) =>
      setTransform(zoomAtPoint(getTransform(), scaleChange, {x, y}, frame)),
    onDeactivate: () => settleTransform(getTransform()),
    onFinalize: () => onZoomChange(getTransform().scale > 1),
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 2 * TOUCH_SLOP,
    onActivate: point =>
      settleTransform(
        isZoomed
          ? IDENTITY_TRANSFORM
          : zoomAtPoint(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, point, frame),
      ),
  });

  // Enabled from the start, because a gesture cannot join touches that are already down.
  const zoomedPan = usePanGesture({
    minPointers: isZoomed ? 1 : 2,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => translateBy(changeX, changeY),
    onDeactivate: () => settleTransform(getTransform()),
  });

  // Fails on a horizontal drag, which belongs to the pager.
  const dismissPan = usePanGesture({
    enabled: !isZoomed,
    maxPointers: 1,
    activeOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    onUpdate: ({changeY}) => translateBy(0, changeY),
    onDeactivate: ({translationY, canceled}) =>
      !canceled && Math.abs(translationY) > DISMISS_DISTANCE
        ? onDismiss()
        : settleTransform(getTransform()),
  });

  return {
    gesture: useSimultaneousGestures(pinch, doubleTap, zoomedPan, dismissPan),
    style,
  };
};
