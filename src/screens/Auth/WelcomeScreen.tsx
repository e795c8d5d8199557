const WelcomeScreen = () => null;

export default WelcomeScreen;
