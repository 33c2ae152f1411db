/** The format version of the player's stored data. Raising it requires a tested migration. */
export const USER_FORMAT_VERSION = 1;

/** Holds the player's data, which is included in device backups. */
export const USER_DIRECTORY = 'user';

/** Holds card data and cached images, which can be downloaded again and are excluded from device backups. */
export const DOWNLOAD_DIRECTORY = 'downloads';
