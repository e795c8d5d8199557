const PasswordResetScreen = () => null;

export default PasswordResetScreen;
