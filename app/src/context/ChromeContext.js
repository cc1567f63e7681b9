// What the navigator tells a screen's frame: its title, its way back and who is signed in.
import { createContext } from 'react';

export const ChromeContext = createContext({});
