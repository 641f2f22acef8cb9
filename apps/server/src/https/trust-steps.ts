type Step = [title: string, detail: string];

/** What follows the download on each kind of device. `{name}` stands for the authority's. */
export const DEVICES = {
  ios: {
    label: 'iPad or iPhone',
    download: 'Use Safari, and choose <b>Allow</b> when it asks about a configuration profile.',
    steps: [
      [
        'Install it',
        'Open <b>Settings › General › VPN &amp; Device Management</b>, choose {name}, and tap <b>Install</b>.',
      ],
      [
        'Turn trust on',
        'Open <b>Settings › General › About › Certificate Trust Settings</b>, and switch on {name}. Installing alone is not enough.',
      ],
    ],
  },
  android: {
    label: 'Android',
    download: 'It goes to Downloads. If the browser asks, keep the file, and leave it unopened.',
    steps: [
      [
        'Find the setting',
        'Open <b>Settings</b> and search for <b>CA certificate</b>. It is usually under <b>Security › Encryption &amp; credentials › Install a certificate</b>.',
      ],
      [
        'Install it',
        'Choose <b>Install anyway</b>, and pick <b>visitor-sign.crt</b> from Downloads. The device needs a screen lock.',
      ],
    ],
  },
  mac: {
    label: 'Mac',
    download: 'It goes to your Downloads folder.',
    steps: [
      ['Install it', 'Open <b>visitor-sign.crt</b>, and add it to the <b>login</b> keychain.'],
      [
        'Turn trust on',
        'In <b>Keychain Access</b>, open {name}. Under <b>Trust</b>, choose <b>Always Trust</b>.',
      ],
    ],
  },
  windows: {
    label: 'Windows',
    download: 'It goes to your Downloads folder.',
    steps: [
      ['Install it', 'Open <b>visitor-sign.crt</b>, and choose <b>Install Certificate</b>.'],
      [
        'Choose the store',
        'Place it in <b>Trusted Root Certification Authorities</b>, and restart the browser.',
      ],
    ],
  },
  linux: {
    label: 'Linux',
    download: 'It goes to your Downloads folder.',
    steps: [
      [
        'Find the setting',
        'Search your browser’s settings for <b>certificates</b>, and open the list of authorities.',
      ],
      ['Import it', 'Pick <b>visitor-sign.crt</b>, and trust it to identify websites.'],
    ],
  },
} satisfies Record<string, { label: string; download: string; steps: Step[] }>;

export type Device = keyof typeof DEVICES;

const isDevice = (name: string): name is Device => Object.hasOwn(DEVICES, name);

export function deviceOf(query: URLSearchParams, userAgent = ''): Device {
  const chosen = query.get('device') ?? '';
  if (isDevice(chosen)) return chosen;
  if (/iPad|iPhone/.test(userAgent)) return 'ios';
  if (/Android/.test(userAgent)) return 'android';
  if (/Windows/.test(userAgent)) return 'windows';
  // An iPad calls itself a Mac, and an Android tablet may call itself Linux. But no desktop scans a code.
  if (/Macintosh/.test(userAgent)) return query.has('scanned') ? 'ios' : 'mac';
  return query.has('scanned') ? 'android' : 'linux';
}
