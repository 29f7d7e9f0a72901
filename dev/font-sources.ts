import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansArmenian_400Regular } from '@expo-google-fonts/noto-sans-armenian/400Regular';
import { NotoSansArmenian_600SemiBold } from '@expo-google-fonts/noto-sans-armenian/600SemiBold';
import { NotoSansGeorgian_400Regular } from '@expo-google-fonts/noto-sans-georgian/400Regular';
import { NotoSansGeorgian_600SemiBold } from '@expo-google-fonts/noto-sans-georgian/600SemiBold';

export const FONT_SOURCES = {
  'Inter-Regular': Inter_400Regular,
  'Inter-SemiBold': Inter_600SemiBold,
  'NotoSansArmenian-Regular': NotoSansArmenian_400Regular,
  'NotoSansArmenian-SemiBold': NotoSansArmenian_600SemiBold,
  'NotoSansGeorgian-Regular': NotoSansGeorgian_400Regular,
  'NotoSansGeorgian-SemiBold': NotoSansGeorgian_600SemiBold,
};
