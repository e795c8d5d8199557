const MessageRequestsScreen = () => null;

export default MessageRequestsScreen;
