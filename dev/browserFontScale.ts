import { Dimensions, type TextProps } from 'react-native';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null; stateNode: unknown };

/** react-native-web drops the font scaling props, so they are read from the owning components. */
function readTextProps(element: HTMLElement): TextProps {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  let props: TextProps = {};
  let fiber = (hostFiber as Fiber | undefined)?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    props = { ...fiber.memoizedProps, ...props };
    fiber = fiber.return;
  }
  return props;
}

function scaleTextElements(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = readTextProps(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || fontScale) : 1;
    element.style.setProperty('text-size-adjust', `${scale * 100}%`);
  }
}

/** Stands in for the phone's text size setting. Needs Chromium's mobile emulation. */
export function emulateFontScale(fontScale: number): void {
  const overrideDimensions = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);

  const observer = new MutationObserver(() => scaleTextElements(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}
