import { useEffect } from 'react';
import { useColors, useIsDark } from '.';
import type { SystemChromeProps } from './SystemChrome';

// These must keep their size: a list whose rows measure nothing draws every one of them.
const COVERED_SCREENS = '[aria-hidden=true][style*="display: none"]';

/** Matches the browser's page, controls and language to the app's. */
export function SystemChrome({ language }: SystemChromeProps) {
  const { page, brand } = useColors();
  const scheme = useIsDark() ? 'dark' : 'light';
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return (
    <style>{`
      html { color-scheme: ${scheme}; background: ${page}; }
      :focus-visible:not(textarea, input:not([type=range])) { outline: 2px solid ${brand}; outline-offset: -2px; }
      ${COVERED_SCREENS} { display: flex !important; visibility: hidden; }
      [data-swipe], [data-swipe] * { touch-action: pan-y !important; }
    `}</style>
  );
}
