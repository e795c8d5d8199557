import type {PostDraft} from '../../../stores/draftStore';

export type DraftProps = {
  draft: PostDraft;
  onChange: (changes: Partial<PostDraft>) => void;
};

/** The part of a mutation that the form uses. */
export type Submission = {
  mutate: (draft: PostDraft) => void;
  isPending: boolean;
  isSuccess: boolean;
};
