/** For a password that a manager sets for someone else: readable, and kept out of the manager's own keychain. */
export const OTHERS_PASSWORD = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;
