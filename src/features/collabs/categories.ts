import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCategoriesOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Category } from '@/api/generated/types.gen';
import type { Option } from '@/components/ui/types';
import { useLanguage } from '@/i18n/i18n';
import type { Language } from '@/lib/language';

/** Every category, in display order. */
export function useCategoriesQuery(): UseQueryResult<Category[]> {
  return useQuery({
    ...listCategoriesOptions(),
    select: (page) => page.items,
    meta: { persist: true },
  });
}

export function getCategoryName(category: Category, language: Language): string {
  return language === 'ko' ? category.nameKo : category.name;
}

export function useCategoryOptions(): Option<string>[] {
  const language = useLanguage();
  const { data: categories = [] } = useCategoriesQuery();
  return categories.map((category) => ({
    value: category.id,
    label: getCategoryName(category, language),
  }));
}
