import type { Orientation } from '@/domain/rows';

export type Face = 'front' | 'side' | 'top';

const FACES: Record<Orientation, Face> = {
  front: 'front',
  front90: 'front',
  side: 'side',
  side90: 'side',
  top: 'top',
  top90: 'top',
};

/** A product's picture is of its front. Any other face is drawn as a box that says which it is. */
export function faceShown(orientation: Orientation): Face {
  return FACES[orientation];
}

/** A picture is then rotated a quarter turn to the left, so that it reads upward. */
export function isPictureRotated(orientation: Orientation): boolean {
  return orientation === 'front90';
}
