const BookCorrectionScreen = () => null;

export default BookCorrectionScreen;
