const ReadingScheduleScreen = () => null;

export default ReadingScheduleScreen;
