export { findCard, saveCard, saveCardPicture } from './cards';
export { onRecordsChanged } from './connection';
export {
  deleteEverything,
  discardGenerations,
  purgeGenerations,
  restoreGenerations,
  tidyRecords,
} from './deletion';
export { findGeneration, listGenerations, measureStorage, pendingGenerations } from './find-generations';
export { beginGeneration, failGeneration, finishGeneration } from './save-generation';
