const ClubsScreen = () => null;

export default ClubsScreen;
