import type {PropsWithChildren} from 'react';

import Button, {type ButtonVariant} from '../Button';
import ModalHeader from '../ModalHeader';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import DiscardChangesPrompt from './DiscardChangesPrompt';

type Props = PropsWithChildren<{
  title: string;
  /** Shows "Cancel" in place of the back arrow. */
  isModal?: boolean;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  onSubmit: () => void;
  /** Also turns the discard prompt off, so that a submit handler can leave the screen. */
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  hasUnsavedChanges?: boolean;
}>;

/** A scrolling form whose submit button stays above the keyboard. */
const FormScreen = ({
  title,
  isModal,
  submitLabel,
  submitVariant,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  hasUnsavedChanges = false,
  children,
}: Props) => (
  <Screen
    scrollable
    header={
      isModal ? <ModalHeader title={title} /> : <ScreenHeader title={title} />
    }
    footer={
      <Button
        label={submitLabel}
        variant={submitVariant}
        loading={isSubmitting}
        disabled={isSubmitDisabled}
        onPress={onSubmit}
      />
    }>
    {children}
    <DiscardChangesPrompt
      hasUnsavedChanges={hasUnsavedChanges && !isSubmitting}
    />
  </Screen>
);

export default FormScreen;
