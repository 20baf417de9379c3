/** A failure that the user can fix. `message` names the cause and the fix; no stack is printed. */
export class StartupError extends Error {}
