const ClubDetailScreen = () => null;

export default ClubDetailScreen;
