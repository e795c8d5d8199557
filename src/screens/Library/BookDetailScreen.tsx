const BookDetailScreen = () => null;

export default BookDetailScreen;
