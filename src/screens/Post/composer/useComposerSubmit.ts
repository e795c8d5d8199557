import {useEffect, useState} from 'react';

import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useConfirmText} from '../../../hooks/useFlaggedTerms';
import type {PostDraft} from '../../../stores/draftStore';
import type {Submission} from './types';

/** Submits a complete `draft`, and closes the composer when `submission` succeeds. */
export const useComposerSubmit = (
  draft: PostDraft,
  {mutate, isPending, isSuccess}: Submission,
) => {
  const navigation = useAppNavigation();
  const confirmText = useConfirmText();
  const [wasAttempted, setWasAttempted] = useState(false);
  const isBookMissing = draft.kind === 'review' && !draft.book;

  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return {
    submitDraft: () =>
      isBookMissing
        ? setWasAttempted(true)
        : confirmText(draft.text, () => mutate(draft)),
    isSubmitting: isPending || isSuccess,
    hasBookError: isBookMissing && wasAttempted,
  };
};
