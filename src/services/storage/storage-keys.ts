export const APP_DATA_KEY = 'tideover.app-data';
export const DIAGNOSTICS_KEY = 'tideover.diagnostics';
