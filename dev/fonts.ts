const FONT_URLS = import.meta.glob<string>('../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

/** Registers and loads each bundled font under its file name, as the phone does. */
export async function loadFonts(): Promise<void> {
  // CSS rules rather than FontFace objects, because view capture embeds only CSS rules.
  const style = document.createElement('style');
  style.textContent = Object.entries(FONT_URLS)
    .map(([path, url]) => {
      const family = path.replace(/^.*\/|\.ttf$/g, '');
      return `@font-face { font-family: '${family}'; src: url('${url}'); }`;
    })
    .join('\n');
  document.head.append(style);
  await Promise.all([...document.fonts].map(fontFace => fontFace.load()));
}
