// Hands the session token to photos, which load outside the API client.
import { createContext } from 'react';

export const TokenContext = createContext(null);
