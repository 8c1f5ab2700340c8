import { useTranslation } from 'react-i18next';

import { Page } from '../../widgets/page/Page.tsx';

export const CalendarScreen = () => {
  const { t } = useTranslation();
  return <Page title={t('tabs.calendar')}>{null}</Page>;
};
