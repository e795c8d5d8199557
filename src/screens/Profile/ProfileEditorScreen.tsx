const ProfileEditorScreen = () => null;

export default ProfileEditorScreen;
