export const MAX_NAME_CHARACTERS = 60;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const RESET_CODE_DIGITS = 8;
