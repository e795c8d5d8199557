const EventDetailScreen = () => null;

export default EventDetailScreen;
