/** The development API listens on this port of the computer that runs Metro. */
export const DEV_API_PORT = 4000;
