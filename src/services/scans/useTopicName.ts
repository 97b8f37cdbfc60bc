import type { Schemas } from '../api/types';
import { useLocale } from '../i18n/useLocale';

/** Returns a function that names a topic in the current language. */
export function useTopicName(): (topic: Pick<Schemas['TopicResponse'], 'nameEn' | 'nameZh'>) => string {
  const locale = useLocale();
  return (topic) => (locale === 'en' ? topic.nameEn : topic.nameZh);
}
