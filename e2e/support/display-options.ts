const [width = 390, height = 844] = process.env.VIEWPORT?.split('x').map(Number) ?? [];

/** Set with `VIEWPORT=320x568`. */
export const VIEWPORT = { width, height };

/** The imitated system text size. Set with `TEXT_SCALE=2`. */
export const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);

/** Text length relative to English, in screenshots. Set with `TEXT_LENGTH=1.4`. */
export const TEXT_LENGTH = Number(process.env.TEXT_LENGTH ?? 1);
