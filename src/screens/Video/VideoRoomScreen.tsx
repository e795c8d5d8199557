const VideoRoomScreen = () => null;

export default VideoRoomScreen;
