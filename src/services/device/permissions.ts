export type PermissionName = 'camera' | 'microphone';

/** `denied` also covers a permission that is blocked, restricted or not yet requested. */
export type PermissionStatus = 'granted' | 'denied';

export type PermissionService = {
  /** Reads the status without a prompt, for example after a return from Settings. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt where the platform allows it. Await one request before the next. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
};
