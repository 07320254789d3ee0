/** Calls the listener when another tab changes a stored value whose key ends with one of these. */
export function onOtherTabChange(keys: string[], listener: () => void): void {
  window.addEventListener('storage', ({ key }) => {
    if (key === null || keys.some((wanted) => key.endsWith(wanted))) listener();
  });
}
