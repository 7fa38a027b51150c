export const crash = {
  title: 'This screen stopped working',
  message: 'Your edits are saved on this device and will still sync.',
} as const;
