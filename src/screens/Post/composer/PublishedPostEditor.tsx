import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import NotFoundState from '../../../components/ui/NotFoundState';
import {usePost} from '../../../hooks/usePosts';
import type {Post} from '../../../services/api/generated/types.gen';
import ComposerFallback from './ComposerFallback';
import ComposerForm from './ComposerForm';
import {createDraftFromPost} from './draftConversions';
import {usePhotoCleanup} from './usePhotoCleanup';
import {useUpdatePost} from './useUpdatePost';

const EditorForm = ({post}: {post: Post}) => {
  const {t} = useTranslation();
  const [initialDraft] = useState(() => createDraftFromPost(post));
  const [draft, setDraft] = useState(initialDraft);
  const {submission, uploadProgress} = useUpdatePost(post.id);
  usePhotoCleanup(draft.photos, []);

  return (
    <ComposerForm
      isAudienceFixed
      title={t('posts.composer.editTitle')}
      submitLabel={t('common.save')}
      draft={draft}
      setDraft={setDraft}
      submission={submission}
      uploadProgress={uploadProgress}
      hasUnsavedChanges={draft !== initialDraft}
    />
  );
};

type Props = {postId: string};

const PublishedPostEditor = ({postId}: Props) => {
  const {t} = useTranslation();
  const query = usePost(postId);

  return query.data ? (
    <EditorForm post={query.data} />
  ) : (
    <ComposerFallback
      title={t('posts.composer.editTitle')}
      query={query}
      notFound={<NotFoundState title={t('posts.detail.notFoundTitle')} />}
    />
  );
};

export default PublishedPostEditor;
