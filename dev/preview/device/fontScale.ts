import {Dimensions, type TextProps} from 'react-native';

/* react-native-web has no font scale, so this module applies one to the rendered text elements. */

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

const SCALED_ATTRIBUTE = 'data-font-scaled';
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] :is(span, a)';
/** The number of components between a DOM element and the Text or TextInput that renders it. */
const MAX_FIBER_DEPTH = 6;

let fontScale = 1;

/** Reads the Text props that limit scaling, which react-native-web does not pass to the DOM. */
function getMaximumScale(element: Element): number {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$')) ?? '';
  let fiber = Reflect.get(element, fiberKey) as ReactFiber | null | undefined;
  for (let depth = 0; fiber && depth < MAX_FIBER_DEPTH; depth += 1, fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  const parentText = element.parentElement?.closest('[dir="auto"]');
  return parentText ? getMaximumScale(parentText) : Infinity;
}

function scaleTextElements() {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
  if (fontScale === 1) return;
  const measurements = elements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {element, fontSize, lineHeight};
  });
  for (const {element, fontSize, lineHeight} of measurements) {
    const scale = Math.min(fontScale, getMaximumScale(element));
    element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--scaled-line-height', `calc(${lineHeight} * ${scale})`);
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

const mutationObserver = new MutationObserver(scaleTextElements);

/** Must run before the app subscribes to Dimensions, so that its listeners see the scale. */
export function installFontScale(): void {
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });
}

export function setFontScale(scale: number): void {
  fontScale = scale;
  if (scale === 1) mutationObserver.disconnect();
  else mutationObserver.observe(document.body, {childList: true, subtree: true});
  scaleTextElements();
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
