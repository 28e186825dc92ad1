import { useMemo } from 'react';

import { useAppContext } from '../app-context';
import { useLocalization } from './use-localization';

const isSameDay = (left: Date, right: Date) => left.toDateString() === right.toDateString();

export function useDateFormat() {
  const { clock, languageTags } = useAppContext();
  const { t, language } = useLocalization();

  return useMemo(() => {
    // The device's region decides the order of day and month.
    const locale = languageTags.find((tag) => tag.split('-')[0] === language) ?? language;

    function formatDay(timestamp: string): string {
      const date = new Date(timestamp);
      const today = clock.getDate();
      const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
      if (isSameDay(date, today)) return t('common.today');
      if (isSameDay(date, yesterday)) return t('common.yesterday');
      const year = date.getFullYear() === today.getFullYear() ? undefined : 'numeric';
      return date.toLocaleDateString(locale, { year, month: 'short', day: 'numeric' });
    }

    function formatDayAndTime(timestamp: string): string {
      const time = new Date(timestamp).toLocaleTimeString(locale, {
        hour: 'numeric',
        minute: '2-digit',
      });
      return t('common.dayAndTime', { day: formatDay(timestamp), time });
    }

    return { formatDay, formatDayAndTime };
  }, [clock, language, languageTags, t]);
}
