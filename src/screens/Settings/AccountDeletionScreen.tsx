const AccountDeletionScreen = () => null;

export default AccountDeletionScreen;
