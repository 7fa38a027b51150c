/** Both by one device's clock, which may be wrong. */
export interface DeviceTimes {
  editedAt?: string;
  sentAt?: string;
}

/** When an edit was made, by the server's clock: as long before `now` as it was before it was sent. */
export function editTimeOf({ editedAt, sentAt }: DeviceTimes, now: number): string {
  const age = editedAt ? (sentAt ? Date.parse(sentAt) : now) - Date.parse(editedAt) : 0;
  return new Date(now - Math.min(now, Math.max(0, age))).toISOString();
}
