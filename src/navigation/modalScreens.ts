import ClubEditorScreen from '../screens/Clubs/ClubEditorScreen';
import EventEditorScreen from '../screens/Events/EventEditorScreen';
import BarcodeScannerScreen from '../screens/Library/BarcodeScannerScreen';
import BookSuggestionScreen from '../screens/Library/BookSuggestionScreen';
import NewConversationScreen from '../screens/Messages/NewConversationScreen';
import BookCorrectionScreen from '../screens/Moderation/BookCorrectionScreen';
import BookEditorScreen from '../screens/Moderation/BookEditorScreen';
import ComposerScreen from '../screens/Post/ComposerScreen';
import ProfileEditorScreen from '../screens/Profile/ProfileEditorScreen';
import NoteEditorScreen from '../screens/Reading/NoteEditorScreen';
import PollEditorScreen from '../screens/Reading/PollEditorScreen';
import {defineScreen} from './Stack';

/** Editors and pickers, which slide up over the current screen. */
export const modalScreens = [
  defineScreen('Composer', () => ComposerScreen),
  defineScreen('BookSuggestion', () => BookSuggestionScreen),
  defineScreen('BarcodeScanner', () => BarcodeScannerScreen),
  defineScreen('ClubEditor', () => ClubEditorScreen),
  defineScreen('NoteEditor', () => NoteEditorScreen),
  defineScreen('PollEditor', () => PollEditorScreen),
  defineScreen('EventEditor', () => EventEditorScreen),
  defineScreen('NewConversation', () => NewConversationScreen),
  defineScreen('ProfileEditor', () => ProfileEditorScreen),
  defineScreen('BookEditor', () => BookEditorScreen),
  defineScreen('BookCorrection', () => BookCorrectionScreen),
];
