import { THEME_COLORS } from '@/constants/colors';

const TEXT_COLORS = ['text', 'secondaryText', 'primary', 'error', 'success', 'warning'];

/** Each entry is a foreground, and the layers under it from top to bottom. */
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => [
    [color, ['background']],
    [color, ['surface']],
  ]),
  ['onPrimaryFill', ['primaryFill']],
  ['surface', ['text']],
  ['secondaryText', ['border']],
  ['warning', ['warningBackground']],
  ['text', ['warningBackground']],
  ['secondaryText', ['warningBackground']],
  ['text', ['primarySoft', 'surface']],
  ['secondaryText', ['primarySoft', 'background']],
];

const GRAPHIC_PAIRS = [
  ['controlBorder', ['background']],
  ['controlBorder', ['surface']],
  ['primary', ['primarySoft', 'surface']],
];

function blendLayers(hexColors) {
  return hexColors.reduceRight(
    (lowerChannels, hexColor) => {
      const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
      return [red, green, blue].map((channel, index) => channel * alpha + lowerChannels[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColors) {
  const [red, green, blue] = blendLayers(hexColors).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_scheme, colors) => {
  function getContrast(foreground, layers) {
    const luminances = [getLuminance([colors[foreground]]), getLuminance(layers.map((layer) => colors[layer]))];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  test.each(TEXT_PAIRS)('%s text on %j has a contrast of at least 4.5', (foreground, layers) => {
    expect(getContrast(foreground, layers)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('%s graphics on %j have a contrast of at least 3', (foreground, layers) => {
    expect(getContrast(foreground, layers)).toBeGreaterThanOrEqual(3);
  });
});
