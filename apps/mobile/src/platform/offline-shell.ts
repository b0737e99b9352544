/** Whether the camera and offline use are possible here. An installed app always has both. */
export const IS_SECURE_CONTEXT: boolean = true;

export async function installOfflineShell(): Promise<void> {
  // An installed app carries its own code.
}
