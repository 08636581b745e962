import { markup } from './markup';

/** The app's night and gold on a screen, and ink on paper in print. */
export const PAGE_STYLE = markup`
:root { --ground: #0e0724; --card: #1a0f3a; --text: #f6eedf; --muted: #bfb2de; --gold: #e6c27a; --line: #e6c27a40; }
html { background: var(--ground) linear-gradient(#2d1a5c, var(--ground) 36rem) no-repeat; color-scheme: dark; }
body { max-width: 42rem; margin: auto; padding: 0 1.1rem; color: var(--text); overflow-wrap: anywhere;
  font: 1.05rem/1.65 Nunito, system-ui, sans-serif; }
h1, h2, h3, .hers, .motto { font-family: 'Iowan Old Style', Palatino, 'Palatino Linotype', Georgia, serif; font-weight: 400; }
header, footer { padding: 4rem 0 1.5rem; text-align: center; }
svg, h1, h2, h4, a, .motto { color: var(--gold); }
h1 { margin: 0 0 .5rem; font-size: clamp(2.4rem, 11vw, 3.8rem); line-height: 1.15; }
h2 { margin: 3.5rem 0 1.2rem; font-size: 2rem; text-align: center; }
h3 { margin: .2rem 0 .8rem; font-size: 1.6rem; line-height: 1.25; }
h4 { margin: 1.2rem 0 0; font-size: 1rem; }
p { margin: .3rem 0; white-space: pre-wrap; }
nav { display: flex; flex-wrap: wrap; justify-content: center; gap: .5rem; margin-top: 1.6rem; }
nav a { padding: .55rem 1.1rem; border: 1px solid var(--line); border-radius: 2rem; text-decoration: none; }
article { margin: 1.2rem 0; padding: 1.4rem; border: 1px solid var(--line); border-radius: 1.3rem; background: var(--card);
  content-visibility: auto; contain-intrinsic-size: auto 40rem; }
.label { color: var(--muted); font-size: .78rem; letter-spacing: .12em; text-transform: uppercase; }
.hers { margin: .8rem 0; padding-left: 1rem; border-left: 2px solid var(--gold); font-size: 1.15rem; }
.motto { margin: .6rem 0; font-size: 1.2rem; font-style: italic; }
.pictures { display: grid; grid-template-columns: repeat(3, 1fr); gap: .6rem; }
.pictures:not(:empty) { margin: 1.2rem 0; }
img { display: block; width: 100%; aspect-ratio: 9 / 16; border-radius: .8rem; }
footer p, small { color: var(--muted); font-size: .85rem; }
@media print {
  :root { --ground: #fff; --card: #fff; --text: #22103f; --muted: #5a4c80; --gold: #7a5a1c; --line: #ccc; }
  html { background: none; color-scheme: light; }
  nav { display: none; }
  h2, h3, h4 { break-after: avoid; }
}`;
