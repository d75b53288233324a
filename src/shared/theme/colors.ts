import type {Palette} from './palettes';

export interface ThemeColors extends Palette {
  textSecondary: string;
  /** For lines and shapes only: its contrast is too low for text. */
  strokeMuted: string;
  fillStrong: string;
  fillSubtle: string;
  /** Covers the screen behind a dialog or a sheet. */
  scrim: string;
}

/** Mixes `foregroundRatio` (0 to 1) of the foreground into the background. */
function mixPalette({background, foreground}: Palette, foregroundRatio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const start = parseInt(background.slice(offset, offset + 2), 16);
    const end = parseInt(foreground.slice(offset, offset + 2), 16);
    const channel = Math.round(start + (end - start) * foregroundRatio);
    return channel.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function deriveColors(palette: Palette): ThemeColors {
  return {
    ...palette,
    textSecondary: mixPalette(palette, 0.74),
    strokeMuted: mixPalette(palette, 0.38),
    fillStrong: mixPalette(palette, 0.12),
    fillSubtle: mixPalette(palette, 0.06),
    scrim: 'rgba(0, 0, 0, 0.6)',
  };
}
