const NoteDetailScreen = () => null;

export default NoteDetailScreen;
