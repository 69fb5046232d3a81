/**
 * The `windowSize` of a long list: the visible screen and one on each side. React Native's default of
 * 21 goes on mounting rows for seconds after a screen opens, and each one subscribes to the lease.
 */
export const LIST_WINDOW_SIZE = 3;
