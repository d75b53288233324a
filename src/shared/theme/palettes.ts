export interface Palette {
  background: string;
  foreground: string;
  danger: string;
}

export const lightPalettes = {
  paper: {background: '#F7F4EA', foreground: '#1B1A17', danger: '#B3261E'},
  ice: {background: '#F2F6FA', foreground: '#10263F', danger: '#B3261E'},
} satisfies Record<string, Palette>;

export const darkPalettes = {
  phosphor: {background: '#060A07', foreground: '#5CF27A', danger: '#FF7A70'},
  ember: {background: '#0B0803', foreground: '#FFBA3B', danger: '#FF7A70'},
  chalk: {background: '#0C0C0D', foreground: '#F2F2F0', danger: '#FF7A70'},
  violet: {background: '#1F1636', foreground: '#E3D9FF', danger: '#FF8F87'},
} satisfies Record<string, Palette>;

export type LightPaletteId = keyof typeof lightPalettes;
export type DarkPaletteId = keyof typeof darkPalettes;
