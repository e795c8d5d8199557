const OwnProfileScreen = () => null;

export default OwnProfileScreen;
