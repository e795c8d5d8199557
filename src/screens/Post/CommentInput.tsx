import type {ComponentProps, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';

import AppTextInput from '../../components/ui/AppTextInput';
import Column from '../../components/ui/Column';
import CharacterCounter from '../../components/ui/form/CharacterCounter';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import {useAppTheme} from '../../context/ThemeContext';
import {useMentionInput} from '../../hooks/useMentionInput';
import {layout, spacing} from '../../theme/metrics';
import {isTextValid, MAX_COMMENT_LENGTH} from '../../utils/postLimits';

type Props = {
  ref?: Ref<TextInput>;
  autoFocus?: boolean;
  text: string;
  onChangeText: (text: string) => void;
  submitButton: ComponentProps<typeof IconButton>;
};

const CommentInput = ({
  text,
  onChangeText,
  submitButton,
  ...inputProps
}: Props) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const mention = useMentionInput(text, onChangeText);

  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-end">
        <AppTextInput
          {...inputProps}
          multiline
          aria-label={t('posts.comments.input')}
          placeholder={t('posts.comments.placeholder')}
          value={text}
          onChangeText={onChangeText}
          onSelectionChange={mention.onSelectionChange}
          style={[
            styles.input,
            {backgroundColor: colors.background, borderColor: colors.border},
          ]}
        />
        <Column align="flex-end" gap="xs">
          <CharacterCounter text={text} limit={MAX_COMMENT_LENGTH} />
          <IconButton
            variant="primary"
            disabled={!isTextValid(text, MAX_COMMENT_LENGTH)}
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

export default CommentInput;
