import { Cinzel_600SemiBold } from '@expo-google-fonts/cinzel/600SemiBold';
import { Lora_500Medium } from '@expo-google-fonts/lora/500Medium';

export const FONTS = { Cinzel: Cinzel_600SemiBold, Lora: Lora_500Medium };

export const TYPE = {
  wordmark: { fontFamily: 'Cinzel', fontSize: 18, lineHeight: 24, letterSpacing: 2 },
  section: {
    fontFamily: 'Cinzel',
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
  display: { fontFamily: 'Lora', fontSize: 28, lineHeight: 36 },
  title: { fontFamily: 'Lora', fontSize: 20, lineHeight: 27 },
  name: { fontFamily: 'Lora', fontSize: 16, lineHeight: 21 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: { fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
};
