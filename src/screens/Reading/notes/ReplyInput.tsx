import {useTranslation} from 'react-i18next';

import InputBar from '../../../components/posts/InputBar';
import {useConfirmText} from '../../../hooks/useFlaggedTerms';
import {limits} from '../../../services/api/generated/limits.gen';

type Props = {
  clubId?: string;
  text: string;
  isEditing?: boolean;
  isSubmitting: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

const ReplyInput = ({
  clubId,
  text,
  isEditing,
  isSubmitting,
  onChangeText,
  onSubmit,
}: Props) => {
  const {t} = useTranslation();
  const confirmText = useConfirmText();

  return (
    <InputBar
      autoFocus={isEditing}
      label={t('readings.replies.input')}
      placeholder={t('readings.replies.input')}
      characterLimit={limits.NoteReplyRequest.text.maxLength}
      clubId={clubId}
      text={text}
      onChangeText={onChangeText}
      submitButton={{
        icon: isEditing ? 'check' : 'send-horizontal',
        label: isEditing ? t('common.save') : t('common.send'),
        loading: isSubmitting,
        onPress: () => confirmText(text, onSubmit),
      }}
    />
  );
};

export default ReplyInput;
