const StatusBanners = () => null;

export default StatusBanners;
