const MessagesScreen = () => null;

export default MessagesScreen;
