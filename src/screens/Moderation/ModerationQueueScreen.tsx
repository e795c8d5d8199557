const ModerationQueueScreen = () => null;

export default ModerationQueueScreen;
