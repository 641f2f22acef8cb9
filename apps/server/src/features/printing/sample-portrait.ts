/** An invented face, shaded so that previews and test prints show how greys come out. */
export const SAMPLE_PORTRAIT = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="500">
<defs>
  <radialGradient id="skin" cx=".4" cy=".4" r=".7"><stop stop-color="#e0e0e0"/><stop offset="1" stop-color="#8c8c8c"/></radialGradient>
  <linearGradient id="wall"><stop stop-color="#fff"/><stop offset="1" stop-color="#e6e6e6"/></linearGradient>
</defs>
<rect width="400" height="500" fill="url(#wall)"/>
<path d="M88 230C70 20 330 20 312 230l10 130H78z" fill="#222"/>
<path d="M10 500c0-90 70-108 140-122h100c70 14 140 32 140 122z" fill="#4a4a4a"/>
<path d="M162 310h76v72l-38 52-38-52z" fill="#9a9a9a"/>
<ellipse cx="200" cy="228" rx="90" ry="116" fill="url(#skin)"/>
<path d="M104 210c-4-150 200-150 192 0-10-40-34-62-62-74-30 30-90 36-130 74z" fill="#222"/>
<g fill="#222"><ellipse cx="164" cy="226" rx="10" ry="8"/><ellipse cx="236" cy="226" rx="10" ry="8"/></g>
<path d="M144 205q20-11 39-2m34 0q19-9 39 2M201 236l-10 34q9 6 20 1M168 294q32 24 64 0" fill="none" stroke="#333" stroke-width="5" stroke-linecap="round"/>
</svg>`;
