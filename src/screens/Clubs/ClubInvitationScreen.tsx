const ClubInvitationScreen = () => null;

export default ClubInvitationScreen;
