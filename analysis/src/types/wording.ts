import type { Locale } from '@analyser/contract/schemas/enums';

export type Bilingual = Record<Locale, string>;
