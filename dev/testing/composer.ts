import {fireEvent, screen} from '@testing-library/react-native';

export const findPostInput = () => screen.findByLabelText('Post text');

export const typePostText = async (text: string): Promise<void> =>
  fireEvent.changeText(await findPostInput(), text);
