/** Calls `listener` when another browser tab changes the stored value whose key ends in `keySuffix`. */
export type SubscribeToOtherTabs = (keySuffix: string, listener: () => void) => () => void;

/** A phone runs one instance of the app, so nothing else changes its storage. */
export const subscribeToOtherTabs: SubscribeToOtherTabs = () => () => undefined;
