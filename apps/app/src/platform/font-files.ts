import sans from '@expo-google-fonts/instrument-sans/400Regular/InstrumentSans_400Regular.ttf';
import sansBold from '@expo-google-fonts/instrument-sans/600SemiBold/InstrumentSans_600SemiBold.ttf';
import serif from '@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf';
import serifMedium from '@expo-google-fonts/newsreader/500Medium/Newsreader_500Medium.ttf';

export const fontFiles = {
  InstrumentSans: sans,
  InstrumentSansSemiBold: sansBold,
  Newsreader: serif,
  NewsreaderMedium: serifMedium,
};

export type FontName = keyof typeof fontFiles;
