const MarginNotesScreen = () => null;

export default MarginNotesScreen;
