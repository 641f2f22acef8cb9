// React Native for Web has no types. These are the parts of it that React Native lacks.

declare module 'react-native-web' {
  export function StyleSheet(
    styles: unknown[],
    options: { writingDirection: string },
  ): [classes: string, inline: import('react').CSSProperties | null];
  export function useLocaleContext(): { direction: string };
}

declare module 'react-native-web/dist/exports/Text/TextAncestorContext' {
  const inText: import('react').Context<boolean>;
  export default inText;
}
