import type { CDPSession, Page } from 'playwright-core';

export const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** The last one stays applied between scenes. */
export const VARIANTS = [
  { name: '320-light', phone: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: '320-dark', phone: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: '390-dark', phone: STANDARD_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: '390-large-text', phone: STANDARD_PHONE, colorScheme: 'light', fontScale: 2 },
  { name: '390-light', phone: STANDARD_PHONE, colorScheme: 'light', fontScale: 1 },
] as const;

export type Variant = (typeof VARIANTS)[number];

/** Text and inputs in the app's typeface. Icons have another font, and do not scale on a phone. */
const TEXT_SELECTOR = '[style*="Outfit"], input, textarea';
/** The labels of the tab bar and the badges, which set `maxFontSizeMultiplier`. */
const CAPPED_TEXT = { selector: '[role="tablist"] [style*="font-size: 12px"]', maxFontScale: 1.5 };

/** react-native-web ignores the font scale. An animation overrides an inline style without replacing it. */
export function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.locator(TEXT_SELECTOR).evaluateAll(
    (elements, options) => {
      elements.flatMap((element) => element.getAnimations()).forEach((animation) => animation.cancel());
      if (options.fontScale === 1) return;

      for (const element of elements) {
        const maxFontScale = element.matches(options.selector) ? options.maxFontScale : Infinity;
        const scale = Math.min(options.fontScale, maxFontScale);
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scaledStyle = {
          fontSize: `calc(${fontSize} * ${scale})`,
          lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
        };
        element.animate(scaledStyle, { fill: 'forwards' });
      }
    },
    { ...CAPPED_TEXT, fontScale },
  );
}

export async function emulateDevice(page: Page, cdpSession: CDPSession, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.phone.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.phone.insets });
  await page.evaluate((fontScale) => {
    document.documentElement.dataset.fontScale = String(fontScale);
    visualViewport?.dispatchEvent(new Event('resize'));
  }, variant.fontScale);
}
