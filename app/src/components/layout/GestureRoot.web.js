// The web needs no gesture root, and leaving it out keeps the gesture libraries off the first load.
export { Fragment as default } from 'react';
