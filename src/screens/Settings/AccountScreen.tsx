const AccountScreen = () => null;

export default AccountScreen;
