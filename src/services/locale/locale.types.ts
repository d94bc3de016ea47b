import type { Locale } from '@/lib/format/formatter';

export type LocaleSource = { getLocale: () => Locale };
