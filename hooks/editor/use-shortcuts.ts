/** Keys by `KeyboardEvent.key`; `Mod+` stands for Ctrl or ⌘, and `Shift+` may follow it. */
export type Shortcuts = Record<string, () => void>;

/** Only the browser build has shortcuts. */
export function useShortcuts(_shortcuts: Shortcuts): void {}
