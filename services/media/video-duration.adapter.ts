/** On a phone, expo-image-picker gives a video's length in milliseconds. */
export const DURATION_UNITS_PER_SECOND: number = 1000;
