import type {ComponentProps, ReactNode, Ref} from 'react';
import {StyleSheet, type TextInput} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {useMentionInput} from '../../hooks/useMentionInput';
import {layout, spacing} from '../../theme/metrics';
import {isTextValid} from '../../utils/postLimits';
import AppTextInput from '../ui/AppTextInput';
import Column from '../ui/Column';
import CharacterCounter from '../ui/form/CharacterCounter';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import MentionSuggestions from './MentionSuggestions';

type Props = {
  ref?: Ref<TextInput>;
  autoFocus?: boolean;
  label: string;
  placeholder: string;
  characterLimit: number;
  text: string;
  onChangeText: (text: string) => void;
  leading?: ReactNode;
  /** Limits mention suggestions to this club's members. */
  clubId?: string;
  submitButton: ComponentProps<typeof IconButton>;
};

/** The text input and send button of comments and chat, with mentions. */
const InputBar = ({
  label,
  characterLimit,
  leading,
  clubId,
  text,
  onChangeText,
  submitButton,
  ...inputProps
}: Props) => {
  const {colors} = useAppTheme();
  const mention = useMentionInput(text, onChangeText);

  return (
    <Column gap="xs">
      <MentionSuggestions mention={mention} clubId={clubId} />
      <Row gap="sm" align="flex-end">
        {leading}
        <AppTextInput
          {...inputProps}
          multiline
          aria-label={label}
          value={text}
          onChangeText={onChangeText}
          onSelectionChange={mention.onSelectionChange}
          style={[
            styles.input,
            {backgroundColor: colors.background, borderColor: colors.border},
          ]}
        />
        <Column align="flex-end" gap="xs">
          <CharacterCounter text={text} limit={characterLimit} />
          <IconButton
            variant="primary"
            disabled={!isTextValid(text, characterLimit)}
            {...submitButton}
          />
        </Column>
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: layout.touchTarget,
    maxHeight: 128,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: layout.touchTarget / 2,
  },
});

export default InputBar;
