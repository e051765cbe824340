import type { Industry } from '@genba/api-types';
import type { ReactNode } from 'react';

import { getIndustryName, useLanguage } from '../../hooks/useLanguage';
import { IconTile, ListRow, type TouchableProps } from '../ui';
import { getIndustryIcon } from './industryIcons';

interface IndustryRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  industry: Industry;
  trailing?: ReactNode;
}

/** An industry's icon and its name in both languages, the interface language first. */
export function IndustryRow({ industry, ...props }: IndustryRowProps) {
  const language = useLanguage();
  return (
    <ListRow
      title={getIndustryName(industry, language)}
      subtitle={language === 'ja' ? industry.nameEn : industry.nameJa}
      subtitleVariant={language === 'ja' ? 'serifCaption' : 'caption'}
      leading={<IconTile icon={getIndustryIcon(industry.iconName)} />}
      {...props}
    />
  );
}
