import { useFollowUnits } from '@/hooks/settings/use-units';

/** Mounted once, inside the session's gate. */
export function UnitsFollower(): null {
  useFollowUnits();
  return null;
}
