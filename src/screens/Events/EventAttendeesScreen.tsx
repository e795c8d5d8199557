const EventAttendeesScreen = () => null;

export default EventAttendeesScreen;
