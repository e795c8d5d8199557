import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import InputBar from '../../components/posts/InputBar';
import {MAX_COMMENT_LENGTH} from '../../utils/postLimits';

type Props = Omit<
  ComponentProps<typeof InputBar>,
  'label' | 'placeholder' | 'characterLimit'
>;

const CommentInput = (props: Props) => {
  const {t} = useTranslation();

  return (
    <InputBar
      {...props}
      label={t('posts.comments.input')}
      placeholder={t('posts.comments.placeholder')}
      characterLimit={MAX_COMMENT_LENGTH}
    />
  );
};

export default CommentInput;
