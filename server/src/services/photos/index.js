// What other features may use of photos.
export { appendPhoto, closeUpPhotos } from './listingPhotos.js';
export {
  copyPhotoFiles,
  readPhotoFile,
  removePhotoFiles,
  storePhotoFiles,
  storeRawPicture,
} from './photoFiles.js';
