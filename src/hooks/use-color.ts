import { useCSSVariable } from 'uniwind';

export type ColorToken =
  | 'background'
  | 'foreground'
  | 'muted-foreground'
  | 'muted'
  | 'primary'
  | 'primary-foreground'
  | 'warning'
  | 'destructive';

/** Reads a colour of global.css for the APIs that take no class name: Skia, icons, the navigator. */
export function useColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
