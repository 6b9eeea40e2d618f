export { analysePhoto, type PhotoAnalysis } from './photo-analysis';
export { decodePhoto, toSharp } from './raster/codec';
export { runWithKernelCaching } from './raster/kernel-cache';
export { restyle } from './restyle';
