import {darkPalettes, deriveColors, lightPalettes} from '..';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textAndSurfacePairs = [
  ...['foreground', 'textSecondary', 'danger'].flatMap(text =>
    ['background', 'fillSubtle', 'fillStrong'].map(surface => [text, surface]),
  ),
  ['background', 'foreground'],
  ['background', 'danger'],
];

describe.each(Object.entries({...lightPalettes, ...darkPalettes}))('%s palette', (_, palette) => {
  const colors = deriveColors(palette);

  it.each(textAndSurfacePairs)('gives %s text on %s a contrast of 4.5:1', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
