const PasswordChangeScreen = () => null;

export default PasswordChangeScreen;
