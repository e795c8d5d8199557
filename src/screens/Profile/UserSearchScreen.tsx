const UserSearchScreen = () => null;

export default UserSearchScreen;
