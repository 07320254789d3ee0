export const APP_NAME = 'Student Social';
