// Where a phone gets a newer app.
import { Platform } from 'react-native';
import { openWebPage } from './webPages';

/** A button's `title` and `onPress`, or nothing if the operator has named no place. */
export function findUpdate({ iosAppUrl, androidAppUrl }) {
  const url = Platform.OS === 'ios' ? iosAppUrl : androidAppUrl;
  return url ? { title: 'Get the update', onPress: () => openWebPage(url) } : null;
}
