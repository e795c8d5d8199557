const FlaggedTermsScreen = () => null;

export default FlaggedTermsScreen;
