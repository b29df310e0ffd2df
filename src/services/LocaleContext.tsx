import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { createFormatter, type Formatter } from '../core/format/formatter';
import type { LocaleSettings } from '../core/format/locale';
import { useServices } from './ServicesContext';
import { useCurrentDay } from './useClockValue';
import { useOnForeground } from './useOnForeground';

interface LocaleValue {
  today: string;
  settings: LocaleSettings;
  formatter: Formatter;
}

const LocaleContext = createContext<LocaleValue | null>(null);

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useServices();
  const today = useCurrentDay();
  const [settings, setSettings] = useState(() => locale.getSettings());
  useOnForeground(() => {
    const currentSettings = locale.getSettings();
    if (JSON.stringify(currentSettings) !== JSON.stringify(settings)) setSettings(currentSettings);
  });

  const value = useMemo(
    () => ({ today, settings, formatter: createFormatter(settings, today) }),
    [settings, today],
  );
  return <LocaleContext value={value}>{children}</LocaleContext>;
}

function useLocaleValue(): LocaleValue {
  const value = use(LocaleContext);
  if (value === null) throw new Error('useLocaleValue requires a LocaleProvider ancestor.');
  return value;
}

export function useToday(): string {
  return useLocaleValue().today;
}

export function useFormatter(): Formatter {
  return useLocaleValue().formatter;
}

export function useLocaleSettings(): LocaleSettings {
  return useLocaleValue().settings;
}
