import {createContext} from 'react';

/** Limits how far the text of a subtree follows the system's text size. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
