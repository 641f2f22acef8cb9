const skins = ['#E9BE9B', '#8D5A3B', '#F3D2B6', '#C68B5E', '#5E3B26'];
const hairs = ['#3B2A20', '#17130F', '#8A5A2B', '#9A9691'];
const coats = ['#2F4A6B', '#7A3B32', '#3E5C4B', '#45414F', '#B08A4A', '#23282D'];
const walls = ['#D9DFDA', '#E4DDD0', '#D3DCE3'];

/** An invented person's head and shoulders, as a 640 by 480 SVG. Each number is someone else. */
export function portrait(number = 0): string {
  const pick = (colours: string[]) => colours[number % colours.length];
  const [skin, hair] = [pick(skins), pick(hairs)];
  const longHair = `<path d="M222 210c0-160 196-160 196 0l14 170H208z" fill="${hair}"/>`;
  const glasses = `<g fill="none" stroke="#23282D" stroke-width="4">
    <circle cx="289" cy="216" r="22"/><circle cx="351" cy="216" r="22"/><path d="M311 213h18"/></g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <rect width="640" height="480" fill="${pick(walls)}"/>
    ${number % 7 < 3 ? longHair : ''}
    <path d="M140 480c0-90 70-128 180-128s180 38 180 128z" fill="${pick(coats)}"/>
    <path d="M276 356l44 84 44-84z" fill="#F7F8F6"/>
    <path d="M288 290h64v66l-32 34-32-34z" fill="${skin}"/>
    <path d="M288 300h64v34c-20 14-44 14-64 0z" opacity=".12"/>
    <ellipse cx="320" cy="218" rx="80" ry="100" fill="${skin}"/>
    <path d="M238 214c-16-150 180-150 164 0-8-30-18-48-34-60-34 18-76 22-108 18-10 12-18 26-22 42z" fill="${hair}"/>
    <g fill="#1E1A17"><circle cx="289" cy="216" r="7"/><circle cx="351" cy="216" r="7"/></g>
    <g fill="none" stroke="#3A241B" stroke-width="4" stroke-linecap="round">
      <path d="M295 272q25 20 50 0"/><path d="M320 226l-7 24h12" opacity=".35"/>
    </g>
    ${number % 8 === 5 ? glasses : ''}
  </svg>`;
}
