const EmailChangeScreen = () => null;

export default EmailChangeScreen;
