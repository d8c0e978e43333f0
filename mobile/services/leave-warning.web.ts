/** Has the browser ask before a reload or a closed tab, until the returned function is called. */
export function warnBeforeLeaving(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
