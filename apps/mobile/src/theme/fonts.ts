import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';

const REGULAR = 'Atkinson';
const BOLD = 'AtkinsonBold';

export const FONT_FILES = {
  [REGULAR]: AtkinsonHyperlegibleNext_400Regular,
  [BOLD]: AtkinsonHyperlegibleNext_700Bold,
  ...MaterialCommunityIcons.font,
};

export const TYPE = {
  display: { fontFamily: BOLD, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: BOLD, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: BOLD, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: REGULAR, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: BOLD, fontSize: 14, lineHeight: 19 },
  tab: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
} as const;
