export const keeping = {
  here: 'On this device',
  absent: 'Not on this device',
  coming: 'Downloading {{percent}}%',
  keep: 'Keep offline',
  keepHint: 'Downloads its planograms, and keeps them up to date',
  remove: 'Remove from this device',
  removeHint: 'Frees the space. Nothing is deleted for others',
  removed: '{{name}} is no longer on this device',
  unsent: 'This store has unsent changes, files or conflicts. Sync and settle them first.',
  storeAbsent: 'This store is not on this device',
  planogramAbsent: 'This planogram is not on this device',
  absentHint: 'It is downloaded as soon as there is a connection.',
} as const;
