// Staff add photos from a phone, against the real server. The camera and the converter are stand-ins.
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Blob } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import App from '../App';
import { ADMIN_EMAIL, startServer } from './support/server';
import { launchAndSignIn, press } from './support/steps';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const PICTURE = readFileSync(path.join(__dirname, '../assets/icon.png'));
const jpeg = (name) => ({ uri: `file:///${name}`, fileName: name, mimeType: 'image/jpeg' });
const heic = (name) => ({ uri: `file:///${name}`, fileName: name });

let server;
let conversions;

// A phone's FormData sends the file at a part's `uri`. Only converted files hold a picture here.
global.FormData = class extends FormData {
  append(field, { uri, name, type }) {
    const bytes = uri.endsWith('.converted') ? PICTURE : 'not converted';
    super.append(field, new Blob([bytes], { type }), name);
  }
};

/** Decodes any file but a damaged one as a 3024 by 4032 photo. */
function manipulate(uri) {
  let size;
  const image = {
    width: 3024,
    height: 4032,
    release() {},
    async saveAsync({ format }) {
      conversions.push({ uri, format, ...size });
      return { uri: `${uri}.converted` };
    },
  };
  const context = {
    release() {},
    resize(wanted) {
      size = wanted;
      return context;
    },
    renderAsync: async () => (uri.includes('damaged') ? Promise.reject(Error('Corrupt')) : image),
  };
  return context;
}

const libraryHolds = (...assets) =>
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });

async function storedPhotoCount() {
  const { items } = await server.staff.get('/staff/listings');
  return (await server.staff.get(`/staff/listings/${items[0].id}`)).photos.length;
}

beforeAll(async () => {
  server = await startServer();
});

beforeEach(async () => {
  conversions = [];
  ImageManipulator.manipulate.mockImplementation(manipulate);
  await launchAndSignIn(ADMIN_EMAIL);
  await press('Listings', 'tab');
  await press('New listing');
});

test('the library is offered when the camera is denied, and the camera works once allowed', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Camera');
  expect(await screen.findByText('The camera is not allowed for this app')).toBeOnTheScreen();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  libraryHolds(jpeg('front.jpg'));
  await press('Choose from library');
  await screen.findByText('1 added');

  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///shot' }] });
  await press('Camera');
  await screen.findByText('2 added');
  expect(await storedPhotoCount()).toBe(2);
});

test('a photo reaches its listing though Android killed the app behind the camera', async () => {
  libraryHolds(jpeg('front.jpg'));
  await press('Library');
  await screen.findByText('1 added');
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  ImagePicker.launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///shot' }] });
  render(<App />);
  await screen.findByText('2 added');
  expect(await storedPhotoCount()).toBe(2);
});

test('a HEIC with no MIME type is converted and shrunk like the JPEGs beside it', async () => {
  const picked = [jpeg('front.jpg'), heic('IMG_0001.HEIC'), jpeg('side.jpg')];
  libraryHolds(...picked);
  await press('Library');

  expect(await screen.findByLabelText('Done: At least 3 photos')).toBeOnTheScreen();
  expect(conversions).toEqual(picked.map(({ uri }) => ({ uri, format: 'jpeg', height: 2048 })));
  expect(await storedPhotoCount()).toBe(3);
});

test('a HEIC that cannot be converted says so, and is not among the three', async () => {
  libraryHolds(jpeg('front.jpg'), heic('damaged.HEIC'), jpeg('side.jpg'));
  await press('Library');

  await screen.findByText('2 added');
  expect(screen.getByText('damaged.HEIC')).toBeOnTheScreen();
  expect(screen.getByText('Not added. This picture could not be read')).toBeOnTheScreen();
  expect(screen.getByLabelText('Needed: At least 3 photos')).toBeOnTheScreen();
  expect(await storedPhotoCount()).toBe(2);
});
