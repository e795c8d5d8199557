import {useRef, useState} from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
} from 'react-native';

import {clampNumber} from '../../utils/numbers';
import {STAR_COUNT} from './Stars';

export const RATING_STEP = 0.5;

type RatingGesture = {
  /** The rating under the finger, or null when there is no touch. */
  previewRating: number | null;
  responderProps: GestureResponderHandlers;
};

/** Turns a tap or horizontal drag over stars of `starSize` into a half-star rating. */
export const useRatingGesture = (
  starSize: number,
  onRelease: (rating: number) => void,
): RatingGesture => {
  const [previewRating, setPreviewRating] = useState<number | null>(null);
  const touchStart = useRef({pageX: 0, locationX: 0});

  // On Android locationX is unreliable once the finger has left the view.
  const getDistance = (event: GestureResponderEvent) =>
    event.nativeEvent.pageX - touchStart.current.pageX;

  const getRating = (event: GestureResponderEvent) => {
    const starPosition =
      (touchStart.current.locationX + getDistance(event)) / starSize;
    return clampNumber(
      Math.ceil(starPosition / RATING_STEP) * RATING_STEP,
      RATING_STEP,
      STAR_COUNT,
    );
  };

  const responderProps: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: event => {
      const {pageX, locationX} = event.nativeEvent;
      touchStart.current = {pageX, locationX};
      setPreviewRating(getRating(event));
    },
    onResponderMove: event => setPreviewRating(getRating(event)),
    onResponderRelease: event => {
      setPreviewRating(null);
      onRelease(getRating(event));
    },
    // A vertical scroll that starts on the stars must not rate the book.
    onResponderTerminate: () => setPreviewRating(null),
  };

  return {previewRating, responderProps};
};
