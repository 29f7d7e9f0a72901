import { APP_NAME } from '@/constants/brand';
import type { CalendarDate } from '@/domain/calendar-date';

/** Keeps the letters and digits of `title`, in any script, so the name is safe in paths and URIs. */
export function createPdfFileName(title: string, date: CalendarDate): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[APP_NAME, ...words, date].join('-')}.pdf`;
}
