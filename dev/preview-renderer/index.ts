export { analysePhoto, type PhotoAnalysis } from './photo-analysis';
export { decodePhoto, toSharp } from './raster/codec';
export { restyle } from './restyle';
