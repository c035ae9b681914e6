/** The request header in which the app sends its version. */
export const APP_VERSION_HEADER = 'Tidecall-App-Version';
