const BookEditorScreen = () => null;

export default BookEditorScreen;
