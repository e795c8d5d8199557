const OutboxScreen = () => null;

export default OutboxScreen;
