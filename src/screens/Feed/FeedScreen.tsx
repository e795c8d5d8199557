const FeedScreen = () => null;

export default FeedScreen;
