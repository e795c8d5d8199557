const ClubEditorScreen = () => null;

export default ClubEditorScreen;
