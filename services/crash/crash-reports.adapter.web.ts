// Crashlytics has no browser SDK. Errors stay in the browser's console, and nothing leaves the device.

export function reportError(_error: unknown): void {}

export function setReportedUser(_userId: string | null): void {}

export function startCrashReports(): void {}
