// NetInfo misses these events wherever `navigator.connection` exists.
export function onNetworkHint(listener: (isConnected: boolean) => void): () => void {
  const tell = (): void => listener(navigator.onLine);
  window.addEventListener('online', tell);
  window.addEventListener('offline', tell);
  tell();
  return () => {
    window.removeEventListener('online', tell);
    window.removeEventListener('offline', tell);
  };
}
