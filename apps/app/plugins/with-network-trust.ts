import { AndroidConfig, type ConfigPlugin, withAndroidManifest, XML } from 'expo/config-plugins';

const RESOURCE = 'network_security_config';
const LOOPBACK = ['localhost', '127.0.0.1'];

/** Android takes single names and addresses here, and has no word for "the local network". */
const rules = (plainEverywhere: boolean, plainHosts: string[]) => ({
  'network-security-config': {
    'base-config': {
      $: { cleartextTrafficPermitted: String(plainEverywhere) },
      'trust-anchors': { certificates: ['system', 'user'].map((src) => ({ $: { src } })) },
    },
    'domain-config': {
      $: { cleartextTrafficPermitted: 'true' },
      domain: [...new Set(plainHosts)].map((host) => ({ $: { includeSubdomains: 'false' }, _: host })),
    },
  },
});

/** Trusts an authority that is installed on the device, and refuses plain HTTP but to the hosts named. */
const withNetworkTrust: ConfigPlugin<{ plainHttpHosts: string[] }> = (config, { plainHttpHosts }) =>
  withAndroidManifest(config, async (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    Object.assign(application.$, { 'android:networkSecurityConfig': `@xml/${RESOURCE}` });
    // A debug build loads its code from Metro, at whatever address that has.
    for (const build of ['main', 'debug', 'debugOptimized'])
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/${build}/res/xml/${RESOURCE}.xml`,
        xml: rules(build !== 'main', [...LOOPBACK, ...plainHttpHosts]),
      });
    return mod;
  });

export default withNetworkTrust;
