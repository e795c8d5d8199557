const BookSuggestionScreen = () => null;

export default BookSuggestionScreen;
