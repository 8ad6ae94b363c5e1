/** The close code of a socket whose session is rejected or revoked. */
export const SESSION_CLOSE_CODE = 4401;
