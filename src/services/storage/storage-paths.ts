// In the private directory.
export const TEMPORARY_COPY_PATH = 'app-data.temporary.json';
export const BACKUP_COPY_PATH = 'app-data.backup.json';
export const UNREADABLE_DIRECTORY = 'unreadable';
export const ERASE_MARKER_PATH = 'erase-pending';

// In the cache directory.
export const EXPORTS_DIRECTORY = 'Exports';
export const PICKED_FILES_DIRECTORY = 'DocumentPicker';
