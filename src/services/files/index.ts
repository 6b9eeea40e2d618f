export { files } from './device-files';
export { eraseFilesOutside, onFilesErased } from './erase';
export { SCRATCH_FOLDER } from './file-store';
export { storageError } from './storage-error';
