import { useQuery } from '@tanstack/react-query';
import type { Locale } from '@tsuyanote/shared';
import { useCalendars } from 'expo-localization';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { createFormats } from '../i18n/formats';
import { i18n } from '../i18n/i18n';
import { FormatsContext } from '../i18n/useFormats';
import { LocaleManager } from '../offline/LocaleManager';
import { useAccount } from './AccountProvider';
import { useServices } from './services';

type Language = {
  locale: Locale;
  selectLocale: (locale: Locale) => Promise<void>;
};

const LanguageContext = createContext<Language | null>(null);

export function useLanguage(): Language {
  const language = use(LanguageContext);
  if (!language)
    throw new Error('useLanguage must be used within <LanguageProvider>.');
  return language;
}

type Props = { children: ReactNode };

export function LanguageProvider({ children }: Props): ReactNode {
  const { storage } = useServices();
  const store = useAccount().session?.store;
  const [manager] = useState(
    () =>
      new LocaleManager(storage, (locale) => void i18n.changeLanguage(locale)),
  );
  const { isPending } = useQuery({
    queryKey: ['language'],
    queryFn: () => manager.loadLocale().then(() => null),
    staleTime: 'static',
  });
  useEffect(
    () => (store && !isPending ? manager.attachStore(store) : undefined),
    [manager, store, isPending],
  );

  const locale = useTranslation(undefined, { i18n }).i18n.language as Locale;
  const language = useMemo(
    () => ({
      locale,
      selectLocale: (chosen: Locale) => manager.selectLocale(chosen),
    }),
    [locale, manager],
  );
  // `calendar` also changes with the time zone; new formatters re-render every displayed time.
  const [calendar] = useCalendars();
  const formats = useMemo(
    () => createFormats(locale, calendar.uses24hourClock ?? true),
    [locale, calendar],
  );

  return (
    <LanguageContext value={language}>
      <FormatsContext value={formats}>{!isPending && children}</FormatsContext>
    </LanguageContext>
  );
}
