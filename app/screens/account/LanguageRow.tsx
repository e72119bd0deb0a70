import { localeSchema, type Locale } from '@analyser/contract/schemas/enums';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceDialog } from '../../components/ChoiceDialog';
import { ListRow } from '../../components/ListRow';

interface LanguageRowProps {
  locale: Locale;
  onChange: (locale: Locale) => void;
}

/** Each in its own language, so that it can be found from the other. */
const NAMES: Record<Locale, string> = { fr: 'Français', en: 'English' };

export function LanguageRow({ locale, onChange }: LanguageRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow icon="translate" label={t('account.language')} value={NAMES[locale]} onPress={() => setOpen(true)} />
      {isOpen && (
        <ChoiceDialog
          title={t('account.language')}
          text={t('account.languageText')}
          options={localeSchema.options.map(value => ({ value, label: NAMES[value] }))}
          selected={locale}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
