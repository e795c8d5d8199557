import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

import {useServices} from '../../../context/ServicesContext';
import {updatePost} from '../../../services/api/generated/sdk.gen';
import type {Post} from '../../../services/api/generated/types.gen';
import {uploadPhoto} from '../../../services/api/uploadPhoto';
import {updateCachedEntity} from '../../../services/query/entityCache';
import {refreshPostQueries} from '../../../services/query/postCache';
import {
  isLocalPhoto,
  type DraftPhoto,
  type PostDraft,
} from '../../../stores/draftStore';
import {toEditableFields} from './draftConversions';

/** Uploads the draft's new photos, then saves it over the post. */
export const useUpdatePost = (postId: string) => {
  const {files} = useServices();
  const queryClient = useQueryClient();
  const [uploadProgress, setUploadProgress] = useState<number>();

  const resolvePhotoKeys = async (photos: DraftPhoto[]): Promise<string[]> => {
    const keys: string[] = [];
    const onProgress = (fraction: number) =>
      setUploadProgress((keys.length + fraction) / photos.length);
    for (const photo of photos) {
      const {key} = isLocalPhoto(photo)
        ? await uploadPhoto(files, photo, {onProgress})
        : photo;
      keys.push(key);
    }
    return keys;
  };

  const submission = useMutation({
    mutationFn: async (draft: PostDraft) => {
      const photoKeys = await resolvePhotoKeys(draft.photos);
      return updatePost({
        path: {postId},
        body: {...toEditableFields(draft), photoKeys},
      });
    },
    onSuccess: ({data: post}) => {
      updateCachedEntity<Post>(queryClient, postId, () => post);
      refreshPostQueries(queryClient, post);
    },
    onSettled: () => setUploadProgress(undefined),
  });

  return {submission, uploadProgress};
};
