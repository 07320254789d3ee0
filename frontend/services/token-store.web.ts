/** The web has no secure store, so the token stays in an HttpOnly cookie that scripts never see. */
export const USES_COOKIE = true;

export async function readToken(): Promise<string | null> {
  return null;
}

export async function writeToken(): Promise<void> {}
