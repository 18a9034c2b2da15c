/** The companion cannot start. The message is for users, and names the cause and the fix. */
export class StartupError extends Error {}
