const ring = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;
const disc = ring(12, 12, 9);
const tray = 'M4 15v5h16v-5';
const sheet = 'M6 3h8l4 4v14H6zM14 3v4h4';

/** Line drawings on a 24-unit grid. */
export const iconPaths = {
  alarm: 'M7 18v-6a5 5 0 0 1 10 0v6M5 18h14v3H5zM12 2v2M4 5.5l1.5 1.5M20 5.5l-1.5 1.5M2 12h2M20 12h2',
  archive: `${box(3, 4, 18, 4)}M5 8v12h14V8M10 12h4`,
  'arrow-down': 'M12 5v14M6 13l6 6 6-6',
  'arrow-up': 'M12 19V5M6 11l6-6 6 6',
  back: 'M20 12H4M10 6l-6 6 6 6',
  badge: `M9 5H5v16h14V5h-4${box(9, 3, 6, 4)}${ring(12, 12, 2)}M8.5 18a3.8 3.8 0 0 1 7 0`,
  ban: `${disc}M5.7 5.7l12.6 12.6`,
  bell: 'M4 17h16l-2-3v-4a6 6 0 0 0-12 0v4zM10 20.5h4',
  building: 'M3 21h18M5 21V3h10v18M15 9h4v12M8.5 7h3M8.5 11h3M8.5 15h3',
  calendar: `${box(4, 5, 16, 16)}M4 10h16M8 3v4M16 3v4`,
  call: 'M4.5 3.5h4L10 8l-2 2c1.2 2.7 3.3 4.8 6 6l2-2 4.5 1.5v4l-1 1c-8.8 0-16-7.2-16-16z',
  camera: `M3 7h4l2-3h6l2 3h4v13H3z${ring(12, 13, 3.5)}`,
  chart: 'M4 4v16h16M9 16v-5M13.5 16V7M18 16v-3',
  check: 'M4.5 12.5l5 5 10-11',
  'check-circle': `${disc}M8 12.3l2.8 2.7L16 9.3`,
  'chevron-back': 'M15 6l-6 6 6 6',
  'chevron-down': 'M6 9l6 6 6-6',
  'chevron-forward': 'M9 6l6 6-6 6',
  'chevron-up': 'M6 15l6-6 6 6',
  clock: `${disc}M12 7v5l3.5 2`,
  close: 'M6 6l12 12M18 6L6 18',
  copy: `${box(8, 8, 12, 12)}M16 8V4H4v12h4`,
  desk: 'M3 19h18M5 16a7 7 0 0 1 14 0zM12 9V6M10 6h4',
  document: `${sheet}M9 12h6M9 16h6`,
  door: 'M3 21h18M6 21V3h12v18M14.5 11.5v1.5',
  download: `${tray}M12 4v11M7.5 10.5L12 15l4.5-4.5`,
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  eye: `M2 12c5-9 15-9 20 0-5 9-15 9-20 0z${ring(12, 12, 2.75)}`,
  filter: 'M4 7h16M7 12h10M10 17h4',
  flag: 'M5 21V4h14l-3 4.5 3 4.5H5',
  forward: 'M4 12h16M14 6l6 6-6 6',
  globe: `${disc}M3 12h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18`,
  image: `${box(3, 4, 18, 16)}M3 17l5.5-5.5 5 5 3-3L21 18${ring(16, 8.5, 1.25)}`,
  info: `${disc}M12 11v5.5M12 7.5v.5`,
  key: `${ring(7.5, 12, 4)}M11.5 12H21v4M17 12v3`,
  link: 'M9 15l6-6M11 6.5l1.5-1.5a4.6 4.6 0 0 1 6.5 6.5L17.5 13M13 17.5L11.5 19A4.6 4.6 0 0 1 5 12.5L6.5 11',
  list: 'M9 6h11M9 12h11M9 18h11M4 6h1M4 12h1M4 18h1',
  lock: `${box(5, 10, 14, 11)}M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2`,
  mail: `${box(3, 5, 18, 14)}M3 6.5l9 7 9-7`,
  menu: 'M4 6h16M4 12h16M4 18h16',
  message: 'M4 4h16v12H9l-5 4zM8 8.5h8M8 12h5',
  mic: 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21',
  minus: 'M5 12h14',
  more: ring(5, 12, 0.75) + ring(12, 12, 0.75) + ring(19, 12, 0.75),
  offline:
    'M4 4l16 16M2.5 9.5a14 14 0 0 1 4-2.7M11 5.6a14 14 0 0 1 10.5 3.9M6 13a9 9 0 0 1 4.5-2.4M16 11.5l2 1.5M9.5 16.3a4 4 0 0 1 5 0M12 19.5v.1',
  palette: `${ring(12, 8.5, 5)}${ring(8, 15, 5)}${ring(16, 15, 5)}`,
  people: `${ring(9, 8, 3.5)}M2.5 20a6.5 6 0 0 1 13 0M15.5 4.7a3.5 3.5 0 0 1 0 6.6M18 14.7a6 6 0 0 1 3.5 5.3`,
  person: `${ring(12, 8, 4)}M4.5 21a7.5 6.5 0 0 1 15 0`,
  phone: `${box(7, 2.5, 10, 19)}M11 18.5h2`,
  play: 'M7 4.5v15L19 12z',
  plug: 'M9 3v4M15 3v4M6 7h12v4a6 6 0 0 1-12 0zM12 17v4',
  plus: 'M12 5v14M5 12h14',
  printer: `M7 8V3h10v5M7 17H3V8h18v9h-4${box(7, 13, 10, 8)}`,
  pulse: 'M2.5 12h4.5l3-7 4 14 3-7h4.5',
  qr: `${box(4, 4, 6, 6)}${box(14, 4, 6, 6)}${box(4, 14, 6, 6)}M14 17v-3h3M20 14v.1M17 17h3v3M14 20h2`,
  refresh: 'M20 12a8 8 0 1 1-2.5-5.8L20 8.5M20 4v4.5h-4.5',
  search: `${ring(10.5, 10.5, 6.5)}M15.3 15.3L20.5 20.5`,
  settings: `M4 7h8M17 7h3M4 17h3M12 17h8${ring(14.5, 7, 2.5)}${ring(9.5, 17, 2.5)}`,
  shield: 'M12 3l7.5 3v6c0 4-3 7.5-7.5 9-4.5-1.5-7.5-5-7.5-9V6z',
  'sign-in': 'M14 4h6v16h-6M3 12h12M10.5 7.5L15 12l-4.5 4.5',
  'sign-out': 'M10 4H4v16h6M9 12h12M16.5 7.5L21 12l-4.5 4.5',
  signature: 'M3 20h18M4 16c4-3 7-10 4.5-11.5S6 16 9.5 16c2 0 3-5 4.5-5s0 4.5 2 4.5c1 0 2.5-1 4-2',
  star: 'M12 3.5l2.6 5.7 6.2.7-4.6 4.2 1.2 6.1-5.4-3.1-5.4 3.1 1.2-6.1-4.6-4.2 6.2-.7z',
  tablet: `${box(4.5, 3, 15, 18)}M11 18h2`,
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 14h10l1-14M10 11v6M14 11v6',
  undo: 'M8 5L4 9l4 4M4 9h10.5a5 5 0 0 1 0 10H9',
  upload: `${tray}M12 15V4M7.5 8.5L12 4l4.5 4.5`,
  video: `${box(3, 6, 13, 12)}M16 10.5l5-3v9l-5-3`,
  warning: 'M12 3.5L21.5 20h-19zM12 10v4.5M12 17v.3',
};

export type IconName = keyof typeof iconPaths;

/** These point along the line of text, so they turn round with it. */
export const directionalIcons: readonly IconName[] = [
  'back',
  'forward',
  'chevron-back',
  'chevron-forward',
  'sign-in',
  'sign-out',
];
