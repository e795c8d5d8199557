const CatalogEditorScreen = () => null;

export default CatalogEditorScreen;
