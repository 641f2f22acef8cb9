import { BRASS, NAVY } from './brand.ts';

const GREEN = '#1B6B43';

const label = (x: number, y: number, text: string, colour = NAVY) =>
  `<text x="${x}" y="${y}" fill="${colour}" text-anchor="middle">${text}</text>`;

const room = (x: number, y: number, width: number, height: number, name: string, fill = '#FFFFFF') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" stroke="${NAVY}" stroke-width="3"/>
  ${label(x + width / 2, y + height / 2 + 9, name)}`;

export const exitPlan = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="680" font-family="sans-serif" font-size="28">
  <rect width="1200" height="680" fill="#FFFFFF"/>
  <rect x="120" y="40" width="800" height="480" fill="#ECEFEB" stroke="${NAVY}" stroke-width="8"/>
  ${room(120, 40, 260, 190, 'Meeting rooms')}${room(380, 40, 240, 190, 'Test lab')}
  ${room(620, 40, 300, 190, 'Workshop', '#F6E7C5')}${room(120, 330, 300, 190, 'Offices')}
  ${room(700, 330, 220, 190, 'Canteen')}${label(600, 400, 'Reception')}
  <g fill="none" stroke="${GREEN}" stroke-width="8" stroke-linejoin="round">
    <path d="M170 280H1060V500M470 280V600H980" stroke-dasharray="20 12"/>
    <path d="M1040 485l20 25 20-25M965 580l25 20-25 20"/>
  </g>
  <rect x="875" y="256" width="90" height="48" fill="${GREEN}"/>${label(920, 290, 'EXIT', '#FFFFFF')}
  <rect x="425" y="496" width="90" height="48" fill="${GREEN}"/>${label(470, 530, 'EXIT', '#FFFFFF')}
  <circle cx="600" cy="440" r="12" fill="#A8231B"/>${label(600, 486, 'You are here', '#A8231B')}
  <rect x="1005" y="530" width="170" height="110" fill="${GREEN}"/>
  ${label(1090, 578, 'Assembly', '#FFFFFF')}${label(1090, 614, 'point', '#FFFFFF')}
</svg>`;

const rules = ['Wear your badge', 'Eye protection in the workshop', 'At the alarm, leave at once'];

export const safetySlides = rules.map(
  (
    rule,
    index,
  ) => `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540" font-family="serif" font-size="52">
    <rect width="960" height="540" fill="${NAVY}"/>
    <circle cx="480" cy="190" r="56" fill="none" stroke="${BRASS}" stroke-width="3"/>
    ${label(480, 208, `${index + 1}`, BRASS)}${label(480, 350, rule, '#FFFFFF')}
  </svg>`,
);
