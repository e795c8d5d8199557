const MemberManagerScreen = () => null;

export default MemberManagerScreen;
