/** Never translated. */
export const APP_NAME = 'Tideover';
