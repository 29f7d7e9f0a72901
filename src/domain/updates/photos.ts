import { patchById, removeById } from '@/lib/collections';

import { toCalendarDate } from '../calendar-date';
import type { DocPhoto } from '../schema';
import type { Update } from './apply-update';

/** The title stays empty until the user gives one, which happens after the photo is saved. */
export const addPhoto: Update<Pick<DocPhoto, 'id' | 'fileUri'>> = (data, photo, { now }) => ({
  ...data,
  docPhotos: [...data.docPhotos, { ...photo, title: '', createdAt: toCalendarDate(now) }],
});

export const renamePhoto: Update<Pick<DocPhoto, 'id' | 'title'>> = (data, { id, title }) => ({
  ...data,
  docPhotos: patchById(data.docPhotos, id, { title }),
});

export const deletePhoto: Update<string> = (data, photoId) => ({
  ...data,
  docPhotos: removeById(data.docPhotos, photoId),
});
