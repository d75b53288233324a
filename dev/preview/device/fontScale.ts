import {Dimensions, type TextProps} from 'react-native';

/* react-native-web has no font scale, so this module applies one to the rendered text elements. */

interface ReactFiber {
  memoizedProps: TextProps | null;
  stateNode: unknown;
  child: ReactFiber | null;
  sibling: ReactFiber | null;
}

const SCALED_ATTRIBUTE = 'data-font-scaled';
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] :is(span, a)';
const RENDER_DELAY_MS = 50;

let fontScale = 1;

/** Reads `maxFontSizeMultiplier` from React's tree, since it does not reach the DOM. */
function readMaximumScales(): Map<unknown, number> {
  const scaleByElement = new Map<unknown, number>();
  function visitFibers(firstFiber: ReactFiber | null, inheritedScale: number) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const scale = fiber.memoizedProps?.maxFontSizeMultiplier ?? inheritedScale;
      scaleByElement.set(fiber.stateNode, scale);
      visitFibers(fiber.child, scale);
    }
  }
  const root = document.getElementById('root')!;
  const containerKey = Object.keys(root).find(key => key.startsWith('__reactContainer$'))!;
  const container = Reflect.get(root, containerKey) as {stateNode: {current: ReactFiber}};
  visitFibers(container.stateNode.current, Infinity);
  return scaleByElement;
}

function scaleTextElements() {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
  if (fontScale === 1) return;
  const measurements = elements.map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {element, fontSize, lineHeight};
  });
  const maximumScales = readMaximumScales();
  for (const {element, fontSize, lineHeight} of measurements) {
    const scale = Math.min(fontScale, maximumScales.get(element) ?? Infinity);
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
    // Some limits depend on the window's width, so they are read again after the next render.
    setTimeout(scaleTextElements, RENDER_DELAY_MS);
  });
}

export function setFontScale(scale: number): void {
  fontScale = scale;
  if (scale === 1) mutationObserver.disconnect();
  else mutationObserver.observe(document.body, {childList: true, subtree: true});
  scaleTextElements();
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
