import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Languages from 'lucide-react-native/icons/languages';
import Speech from 'lucide-react-native/icons/speech';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { getIndustryName, useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Preferences } from '../../services/storage/deviceSchemas';
import { selectSelectedIndustries } from '../../stores/catalogueSelectors';
import { preferencesChanged } from '../../stores/preferencesSlice';
import { ListCard, SectionLabel } from '../ui';
import { ChoiceRow } from './ChoiceRow';
import { NavigationRow, SwitchRow } from './SettingsRows';

const MAX_LISTED_INDUSTRY_COUNT = 3;

function usePreference<Key extends keyof Preferences>(key: Key) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.preferences[key]);
  const setValue = (newValue: Preferences[Key]) => void dispatch(preferencesChanged({ [key]: newValue }));
  return [value, setValue] as const;
}

export function StudySection() {
  const { t } = useTranslation('settings');
  const [isAutoplayEnabled, setIsAutoplayEnabled] = usePreference('isAutoplayEnabled');
  const [areHapticsEnabled, setAreHapticsEnabled] = usePreference('areHapticsEnabled');
  const [voice, setVoice] = usePreference('voice');
  return (
    <>
      <SectionLabel>{t('sections.study')}</SectionLabel>
      <ListCard>
        <IndustriesRow />
        <ChoiceRow
          icon={Speech}
          title={t('voice.title')}
          options={[
            { value: 'server', label: t('voice.server'), description: t('voice.serverDescription') },
            { value: 'device', label: t('voice.device'), description: t('voice.deviceDescription') },
          ]}
          value={voice}
          onChange={setVoice}
        />
        <SwitchRow
          icon={Volume2}
          title={t('autoplay.title')}
          isOn={isAutoplayEnabled}
          onChange={setIsAutoplayEnabled}
        />
        <SwitchRow icon={Vibrate} title={t('haptics.title')} isOn={areHapticsEnabled} onChange={setAreHapticsEnabled} />
      </ListCard>
    </>
  );
}

function IndustriesRow() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const language = useLanguage();
  const industries = useAppSelector(selectSelectedIndustries);
  const names = industries
    .slice(0, MAX_LISTED_INDUSTRY_COUNT)
    .map((industry) => getIndustryName(industry, language))
    .join(t('industries.separator'));
  const unlistedCount = industries.length - MAX_LISTED_INDUSTRY_COUNT;
  return (
    <NavigationRow
      icon={BriefcaseBusiness}
      title={t('industries.title')}
      subtitle={unlistedCount > 0 ? t('industries.more', { names, unlistedCount }) : names}
      onPress={() => navigation.navigate('IndustryPicker')}
    />
  );
}

export function DisplaySection() {
  const { t } = useTranslation('settings');
  const [language, setLanguage] = usePreference('language');
  const [theme, setTheme] = usePreference('theme');
  return (
    <>
      <SectionLabel>{t('sections.display')}</SectionLabel>
      <ListCard>
        <ChoiceRow
          icon={Languages}
          title={t('language.title')}
          options={[
            { value: 'system', label: t('language.system'), description: t('followsDevice') },
            { value: 'ja', label: t('language.ja') },
            { value: 'en', label: t('language.en') },
          ]}
          value={language}
          onChange={setLanguage}
        />
        <ChoiceRow
          icon={SunMoon}
          title={t('theme.title')}
          options={[
            { value: 'system', label: t('theme.system'), description: t('followsDevice') },
            { value: 'light', label: t('theme.light') },
            { value: 'dark', label: t('theme.dark') },
          ]}
          value={theme}
          onChange={setTheme}
        />
      </ListCard>
    </>
  );
}
