// A small script of its own, which runs while the page's large one is still downloading.

import { cache } from '@/platform/cache';

/** These do much of their work, such as making styles, as they load. */
export { ActivityIndicator, Image, Modal, Pressable, ScrollView, Text, TextInput, View } from 'react-native';

// A phone's first visit creates its database, which the first question would otherwise wait for.
cache.get('').catch(() => {});
