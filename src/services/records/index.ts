export { findCard, saveCard, saveExportedCard } from './cards';
export { onRecordsChanged } from './connection';
export {
  deleteEverything,
  discardGenerations,
  purgeGenerations,
  restoreGenerations,
  tidyRecords,
} from './deletion';
export { countGenerations, findGeneration, listGenerations, pendingGenerations } from './find-generations';
export { beginGeneration, failGeneration, finishGeneration } from './save-generation';
