const ReadingHistoryScreen = () => null;

export default ReadingHistoryScreen;
