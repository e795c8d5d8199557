const RulesAcceptanceScreen = () => null;

export default RulesAcceptanceScreen;
