const ReportGroupScreen = () => null;

export default ReportGroupScreen;
