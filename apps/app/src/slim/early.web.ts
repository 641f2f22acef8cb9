// A small script of its own, which runs while the page's large one is still downloading.

import { cache } from '@/platform/cache';

/** These do much of their work, such as making styles, as they load. */
export { Pressable, ScrollView, Text, TextInput, View } from 'react-native';
export { Button, Screen, TextField, UiRoot } from '@/ui';

// A phone's first visit creates its database, which the first question would otherwise wait for.
cache.get('').catch(() => {});
