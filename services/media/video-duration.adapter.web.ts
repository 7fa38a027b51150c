/** In a browser, expo-image-picker gives a video's length in seconds. */
export const DURATION_UNITS_PER_SECOND: number = 1;
