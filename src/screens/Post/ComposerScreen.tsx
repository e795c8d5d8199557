const ComposerScreen = () => null;

export default ComposerScreen;
