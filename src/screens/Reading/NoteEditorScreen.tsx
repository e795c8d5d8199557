const NoteEditorScreen = () => null;

export default NoteEditorScreen;
