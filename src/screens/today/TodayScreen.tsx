import { useTranslation } from 'react-i18next';

import { Page } from '../../widgets/page/Page.tsx';

export const TodayScreen = () => {
  const { t } = useTranslation();
  return <Page title={t('tabs.today')}>{null}</Page>;
};
