const ShelfScreen = () => null;

export default ShelfScreen;
