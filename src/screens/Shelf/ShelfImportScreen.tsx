const ShelfImportScreen = () => null;

export default ShelfImportScreen;
