import {useTranslation} from 'react-i18next';

import CommentLayout from '../../../components/posts/CommentLayout';
import FormSheet from '../../../components/ui/form/FormSheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useDeleteReply} from '../../../hooks/useNoteReplies';
import type {
  NoteReply,
  ReadingDetail,
} from '../../../services/api/generated/types.gen';
import ContentMenu from './ContentMenu';
import ReplyEditor from './ReplyEditor';

type Props = {reply: NoteReply; reading?: ReadingDetail};

const ReplyMenu = ({reply, reading}: Props) => {
  const {t} = useTranslation();
  const editSheet = useDisclosure();
  const deletion = useDeleteReply(reply.id);

  return (
    <>
      <ContentMenu
        targetType="note_reply"
        content={reply}
        canManage={reading?.canManage}
        deletion={deletion}
        onEdit={editSheet.open}
      />
      <FormSheet
        visible={editSheet.isOpen}
        title={t('readings.replies.editTitle')}
        onClose={editSheet.close}>
        {sheetProps => (
          <ReplyEditor
            {...sheetProps}
            reply={reply}
            clubId={reading?.clubId}
            onSaved={editSheet.close}
          />
        )}
      </FormSheet>
    </>
  );
};

const ReplyRow = (props: Props) => (
  <CommentLayout
    content={props.reply}
    menu={<ReplyMenu key={props.reply.id} {...props} />}
  />
);

export default ReplyRow;
