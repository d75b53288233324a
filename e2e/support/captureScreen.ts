import type {Locator} from '@playwright/test';
import type {AppDriver} from './AppDriver';

const STANDARD_VARIANT = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
  colorScheme: 'light' as 'light' | 'dark',
  fontScale: 1,
};

const SMALL_VARIANT = {
  ...STANDARD_VARIANT,
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};

const VARIANTS = {
  light: STANDARD_VARIANT,
  dark: {...STANDARD_VARIANT, colorScheme: 'dark' as const},
  small: SMALL_VARIANT,
  large: {...STANDARD_VARIANT, viewport: {width: 430, height: 932}, insets: {top: 59, bottom: 34}},
  'large-text': {...STANDARD_VARIANT, fontScale: 2},
  'small-large-text': {...SMALL_VARIANT, fontScale: 2},
};

type VariantName = keyof typeof VARIANTS;

interface CaptureOptions {
  variants?: VariantName[];
  /** Scrolled into view in each variant. */
  scrollTo?: Locator;
}

/** Exceeds the app's longest animation, which is 300 ms. */
const ANIMATION_DURATION_MS = 400;
const DEFAULT_VARIANTS = (process.env.VARIANTS?.split(',') ??
  Object.keys(VARIANTS)) as VariantName[];
const AUDITED_VARIANTS: VariantName[] = ['light', 'dark'];

export async function applyVariant(app: AppDriver, name: VariantName) {
  const variant = VARIANTS[name];
  await app.setSafeAreaInsets(variant.insets);
  await app.page.setViewportSize(variant.viewport);
  await app.page.emulateMedia({colorScheme: variant.colorScheme});
  await app.setFontScale(variant.fontScale);
  await app.page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Writes `screenshots/<variant>/<name>.png` for each variant, and runs axe on light and dark. */
export async function captureScreen(
  app: AppDriver,
  name: string,
  {variants = DEFAULT_VARIANTS, scrollTo}: CaptureOptions = {},
): Promise<void> {
  await app.page.mouse.move(0, 0);
  for (const variantName of variants) {
    await applyVariant(app, variantName);
    await scrollTo?.evaluate(element => element.scrollIntoView({block: 'center'}));
    await app.page.screenshot({path: `screenshots/${variantName}/${name}.png`});
    if (AUDITED_VARIANTS.includes(variantName))
      await app.expectAccessible(`${variantName}/${name}`);
  }
  await applyVariant(app, 'light');
}
