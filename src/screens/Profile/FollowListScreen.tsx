const FollowListScreen = () => null;

export default FollowListScreen;
