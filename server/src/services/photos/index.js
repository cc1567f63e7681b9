// The entry point of photos.
export {
  addPhoto,
  appendPhoto,
  closeUpPhotos,
  orderPhotos,
  readPhoto,
  removePhoto,
} from './listingPhotos.js';
export {
  copyPhotoFiles,
  fileKeysOf,
  readPhotoFile,
  removePhotoFiles,
  storePhotoFiles,
  storeRawPicture,
} from './photoFiles.js';
