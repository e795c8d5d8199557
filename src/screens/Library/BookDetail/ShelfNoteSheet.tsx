import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import BottomSheet from '../../../components/ui/BottomSheet';
import Button from '../../../components/ui/Button';
import TextField from '../../../components/ui/form/TextField';
import {limits} from '../../../services/api/generated/limits.gen';

type FieldProps = {initialText: string; onChangeText: (text: string) => void};

const NoteField = ({initialText, onChangeText}: FieldProps) => {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);

  const handleChangeText = (nextText: string) => {
    setText(nextText);
    onChangeText(nextText);
  };

  return (
    <TextField
      autoFocus
      multiline
      label={t('shelf.note.title')}
      hint={t('shelf.note.private')}
      placeholder={t('shelf.note.placeholder')}
      maxLength={limits.SetShelfEntryRequest.note.maxLength}
      value={text}
      onChangeText={handleChangeText}
    />
  );
};

type Props = {
  note: string;
  visible: boolean;
  onSave: (note: string) => void;
  onClose: () => void;
};

/** Saves however it is closed, so that a stray swipe loses no text. */
const ShelfNoteSheet = ({note, visible, onSave, onClose}: Props) => {
  const {t} = useTranslation();
  const editedText = useRef<string | null>(null);

  const handleChangeText = (text: string) => {
    editedText.current = text;
  };

  const handleClose = () => {
    if (editedText.current !== null) {
      onSave(editedText.current.trim());
      editedText.current = null;
    }
    onClose();
  };

  return (
    <BottomSheet
      accessibilityLabel={t('shelf.note.add')}
      visible={visible}
      onClose={handleClose}
      footer={<Button label={t('common.save')} onPress={handleClose} />}>
      <NoteField initialText={note} onChangeText={handleChangeText} />
    </BottomSheet>
  );
};

export default ShelfNoteSheet;
