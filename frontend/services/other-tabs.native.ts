/** A phone runs one copy of the app. */
export function onOtherTabChange(_keys: string[], _listener: () => void): void {}
