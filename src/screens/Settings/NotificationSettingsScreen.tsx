const NotificationSettingsScreen = () => null;

export default NotificationSettingsScreen;
