const EmailVerificationScreen = () => null;

export default EmailVerificationScreen;
