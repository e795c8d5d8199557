const NewConversationScreen = () => null;

export default NewConversationScreen;
