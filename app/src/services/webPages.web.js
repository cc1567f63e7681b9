// Opens another site in a new tab. expo-linking would leave this page, and what is typed on it.
export const openWebPage = (url) => window.open(url, '_blank', 'noopener');
