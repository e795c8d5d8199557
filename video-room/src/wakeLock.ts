const requestWakeLock = (): void => {
  if ('wakeLock' in navigator && document.visibilityState === 'visible') {
    navigator.wakeLock.request('screen').catch(console.warn);
  }
};

/** A locked screen would suspend the call. The system releases the lock when the page is hidden. */
export const keepScreenAwake = (): void => {
  requestWakeLock();
  document.addEventListener('visibilitychange', requestWakeLock);
};
