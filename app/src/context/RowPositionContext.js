// A row's place in its list. Only the row's buttons read it, so a row that moves is not drawn again.
import { createContext } from 'react';

export const RowPositionContext = createContext(null);
