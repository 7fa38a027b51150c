/**
 * Stops a phone's release bundle that could not reach its server. The address is fixed when the bundle is made.
 * @param {{ dev: boolean, platform?: string | null }} bundle
 */
exports.checkReleaseServer = ({ dev, platform }) => {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  const isPhoneRelease = !dev && (platform === 'ios' || platform === 'android');
  if (isPhoneRelease && !(address.startsWith('https://') && URL.canParse(address))) {
    throw new Error(
      "A release build needs your server's https:// address in EXPO_PUBLIC_API_URL. Put it in .env.local.",
    );
  }
};
