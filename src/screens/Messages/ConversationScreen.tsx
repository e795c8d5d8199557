const ConversationScreen = () => null;

export default ConversationScreen;
