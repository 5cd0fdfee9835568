:root {
  color-scheme: light dark;
  --text: light-dark(#1b2432, #eef2f7);
  --muted: light-dark(#4b586c, #b9c3d2);
  --accent: light-dark(#115e78, #8ad3e6);
  --surface: light-dark(#ffffffc7, #ffffff0f);
  --outline: light-dark(#22304a24, #ffffff1a);
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 72px;
  height: 100dvh;
  margin: 0;
  color: var(--text);
  font:
    15px/22px Inter-Regular,
    system-ui,
    sans-serif;
  background:
    radial-gradient(
      60% 70% at 10% 0,
      light-dark(#c6e6f2, #133845),
      transparent
    ),
    radial-gradient(
      60% 70% at 95% 90%,
      light-dark(#e2d9f8, #2a2349),
      transparent
    ),
    light-dark(#eef2f7, #070a10);
}

aside {
  width: 320px;
}

h1 {
  margin: 0;
  font:
    40px/48px Inter-Bold,
    system-ui,
    sans-serif;
  letter-spacing: -0.02em;
}

p {
  margin: 8px 0 24px;
  color: var(--muted);
}

nav {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

a,
button {
  padding: 12px 16px;
  border: 1px solid transparent;
  border-radius: 16px;
  color: inherit;
  background: none;
  font:
    15px/22px Inter-SemiBold,
    system-ui,
    sans-serif;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}

a {
  border-color: var(--outline);
  background: var(--surface);
}

a:hover,
a[aria-current='true'] {
  border-color: var(--accent);
}

button,
a[aria-current='true'] {
  color: var(--accent);
}

small {
  display: block;
  color: var(--muted);
  font:
    13px/18px Inter-Regular,
    system-ui,
    sans-serif;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 0;
  border-radius: 28px;
  box-shadow:
    0 0 0 8px #05070b,
    0 0 0 9px #4b586c,
    0 32px 64px #0006;
}

/* A narrow window gives the app all of its area except one row of controls. */
@media (width < 840px) {
  body {
    flex-direction: column;
    gap: 0;
  }

  header,
  small {
    display: none;
  }

  aside {
    width: 100%;
  }

  nav {
    flex-direction: row;
    justify-content: safe center;
    gap: 4px;
    padding: 6px;
    overflow-x: auto;
    scrollbar-width: none;
  }

  a,
  button {
    padding: 4px 10px;
    font-size: 12px;
    white-space: nowrap;
  }

  iframe {
    flex: 1;
    width: 100%;
    border-radius: 0;
    box-shadow: none;
  }
}
