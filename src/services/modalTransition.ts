/**
 * The longest time that Sign-in or a dialog takes to appear or disappear. iOS ignores a request to
 * present or dismiss a dialog or the share sheet during another such transition.
 */
export const MODAL_TRANSITION_MS = 500;
