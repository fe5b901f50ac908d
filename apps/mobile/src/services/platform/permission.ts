interface Permission {
  granted: boolean;
  canAskAgain: boolean;
}

/**
 * Asks for a permission only if it is missing and can be given. On Android every request pauses
 * the app, even one with nothing to ask, and a fresh install calls notifications `denied`.
 */
export async function obtainPermission(
  read: () => Promise<Permission>,
  request: () => Promise<Permission>,
): Promise<Permission> {
  const permission = await read();
  return permission.granted || !permission.canAskAgain ? permission : request();
}
