export const NAVY = '#12303F';
export const BRASS = '#C9A96E';

/** A compass rose beside the company's name. */
export const logo = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="200" fill="${BRASS}">
  <circle cx="100" cy="100" r="74" fill="none" stroke="${BRASS}" stroke-width="4"/>
  <path d="M100 6l15 79 79 15-79 15-15 79-15-79-79-15 79-15zm0 84a10 10 0 1 0 .1 0z" fill-rule="evenodd"/>
  <text x="228" y="112" font-family="serif" font-size="92" letter-spacing="12">HALDEN</text>
  <text x="234" y="160" font-family="sans-serif" font-size="30" letter-spacing="21">INSTRUMENTS</text>
</svg>`;

function depthLine(index: number) {
  const y = 60 + index * 52;
  const swell = 150 + 70 * Math.sin(index / 4);
  return `<path d="M-20 ${y}C500 ${y - swell} 900 ${y + swell} 1300 ${y}S1900 ${y - swell} 2070 ${y - 60}"/>`;
}

/** The depth lines of a sea chart. */
export const background = `<svg xmlns="http://www.w3.org/2000/svg" width="2048" height="1536">
  <rect width="2048" height="1536" fill="${NAVY}"/>
  <g fill="none" stroke="#3F7085" stroke-width="2">${Array.from({ length: 31 }, (_, index) => depthLine(index)).join('')}</g>
</svg>`;
