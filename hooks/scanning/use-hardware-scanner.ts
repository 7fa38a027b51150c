/** A phone hands keys only to a text field, so there a hardware scanner types into one. */
export function useHardwareScanner(_onCode: (code: string) => void, _ownsDialog: boolean): void {}
