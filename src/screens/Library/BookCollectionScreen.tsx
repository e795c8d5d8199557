const BookCollectionScreen = () => null;

export default BookCollectionScreen;
