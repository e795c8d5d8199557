import {useServices} from '../../context/ServicesContext';
import type {MessageDraft} from '../../services/chat/messageDraft';
import {updateMessageDraft, useChatStore} from '../../stores/chatStore';

type Attachment = Partial<Pick<MessageDraft, 'photo' | 'book'>>;

/** Returns a function that replaces the draft's one attachment; `{}` removes it. */
export const useSetAttachment = (channel: string) => {
  const {photos} = useServices();

  return async (attachment: Attachment): Promise<void> => {
    const replacedPhoto = useChatStore.getState().drafts[channel]?.photo;
    updateMessageDraft(channel, {photo: null, book: null, ...attachment});
    if (replacedPhoto) {
      await photos.deletePhoto(replacedPhoto);
    }
  };
};
