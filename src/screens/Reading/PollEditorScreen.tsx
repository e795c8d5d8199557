const PollEditorScreen = () => null;

export default PollEditorScreen;
