import { describe, expect, it } from '@jest/globals';
import { PALETTES } from '.';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair: string[]) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
  const surfaces = [colors.page, colors.card, colors.inset];

  it('keeps text at 4.5 on every surface and tint', () => {
    const inks = [...Object.keys(colors.tint).map((tone) => colors[tone]), ...colors.lines];
    const grounds = [...surfaces, ...Object.values(colors.tint)];
    const pairs = inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
    pairs.push([colors.onBrand, colors.brand]);
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  });

  it('keeps outlines at 3', () => {
    expect(surfaces.filter((surface) => contrast(colors.outline, surface) < 3)).toEqual([]);
  });
});
