export { drawnFields } from './arrange';
export * from './change-set';
export * from './drag';
export { setFacings, turnPosition, type Facings, type FacingsField } from './facings';
export { addFixture, deleteFixture, editFixture, moveFixture, resizeFixture, type FixturePatch } from './fixtures';
export * from './grips';
export * from './history';
export * from './planograms';
export { addPosition, closeGaps, deletePosition, dropPosition, editPosition, mirrorPosition } from './positions';
export type { Accepted, EditResult, Notice, Refusal, Refused } from './result';
export {
  addSegment,
  deleteSegment,
  duplicateSegment,
  mirrorSegment,
  moveSegment,
  resizeSegment,
  type SegmentSize,
} from './segments';
export { stockTarget } from './stock-target';
