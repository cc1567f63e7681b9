// The server holds the newest web app, so a tab that has been open too long only has to load it.
export const findUpdate = () => ({ title: 'Reload', onPress: () => window.location.reload() });
