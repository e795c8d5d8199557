import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ModalHeader from '../../../components/ui/ModalHeader';
import NotFoundState from '../../../components/ui/NotFoundState';
import Screen from '../../../components/ui/Screen';
import {useOutboxPosts} from '../../../hooks/useOutbox';
import type {PostOutboxItem} from '../../../services/outbox/outboxItem';
import type {PostDraft} from '../../../stores/draftStore';
import {enqueuePost} from '../../../stores/outboxStore';
import ComposerForm from './ComposerForm';
import {createDraftFromOutbox, toOutboxContent} from './draftConversions';
import {usePhotoCleanup} from './usePhotoCleanup';

const EditorForm = ({item}: {item: PostOutboxItem}) => {
  const {t} = useTranslation();
  const [initialDraft] = useState(() => createDraftFromOutbox(item));
  const [draft, setDraft] = useState(initialDraft);
  const submission = useMutation({
    mutationFn: (submittedDraft: PostDraft) =>
      enqueuePost(toOutboxContent(submittedDraft), item.id),
  });
  usePhotoCleanup(draft.photos, (submission.variables ?? initialDraft).photos);

  return (
    <ComposerForm
      title={t('posts.composer.editTitle')}
      submitLabel={t('posts.composer.publish')}
      draft={draft}
      setDraft={setDraft}
      submission={submission}
      hasUnsavedChanges={draft !== initialDraft}
    />
  );
};

type Props = {itemId: string};

/** Edits a post that the server refused, and queues it again. */
const OutboxPostEditor = ({itemId}: Props) => {
  const {t} = useTranslation();
  const items = useOutboxPosts();
  // Read once, because the item leaves the outbox while the screen is closing.
  const [item] = useState(() => items.find(({id}) => id === itemId));

  return item ? (
    <EditorForm item={item} />
  ) : (
    <Screen
      scrollable
      header={<ModalHeader title={t('posts.composer.editTitle')} />}>
      <NotFoundState title={t('posts.detail.notFoundTitle')} />
    </Screen>
  );
};

export default OutboxPostEditor;
