const ContributorScreen = () => null;

export default ContributorScreen;
