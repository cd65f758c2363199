// A phone's text size setting, which react-native-web ignores.
import { Dimensions } from 'react-native';

const TEXT = '[dir="auto"], [dir="auto"] span';

const enlargement = new CSSStyleSheet();
enlargement.replaceSync(`${TEXT} {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}`);

let fontScale = 1;

/** Text's scaling props never reach the page, so they are read from React. */
function nearestProp(element, name) {
  const key = Object.keys(element).find(key => key.startsWith('__reactFiber'));
  for (let fiber = element[key]; fiber; fiber = fiber.return) {
    const value = fiber.memoizedProps?.[name];
    if (value !== undefined) return value;
  }
}

const growthOf = element =>
  nearestProp(element, 'allowFontScaling') === false
    ? 1
    : Math.min(
        fontScale,
        nearestProp(element, 'maxFontSizeMultiplier') || Infinity,
      );

const grown = (length, growth) =>
  length === 'normal' ? length : `${parseFloat(length) * growth}px`;

function enlarge() {
  document.adoptedStyleSheets = [];
  if (fontScale === 1) return;
  const measured = [...document.querySelectorAll(TEXT)].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measured) {
    const growth = growthOf(element);
    element.style.setProperty('--font-size', grown(fontSize, growth));
    element.style.setProperty('--line-height', grown(lineHeight, growth));
  }
  document.adoptedStyleSheets = [enlargement];
}

const newText = new MutationObserver(enlarge);

// Listens before any screen does, so that each of them reads this scale.
Dimensions.addEventListener('change', sizes => {
  sizes.window.fontScale = fontScale;
});

/** 1 is the usual size, and 2 a phone's 200%. */
export function setTextScale(scale) {
  fontScale = scale;
  visualViewport.dispatchEvent(new Event('resize'));
  enlarge();
  if (scale === 1) newText.disconnect();
  else newText.observe(document.body, { childList: true, subtree: true });
}
