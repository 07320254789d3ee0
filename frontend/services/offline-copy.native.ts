/** An installed app is its own offline copy, and expo-image keeps its pictures. */
export async function keepOfflineCopy(_offerUpdate: (update: () => void) => void): Promise<void> {}

export async function takeWaitingRelease(): Promise<void> {}
