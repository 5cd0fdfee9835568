let fontScale = 1;

export function getFontScale(): number {
  return fontScale;
}

/** Changes the text size as the system setting does: text grows, padding does not. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  // Chromium applies this property only under mobile emulation.
  document.documentElement.style.setProperty(
    'text-size-adjust',
    `${scale * 100}%`,
  );
}
