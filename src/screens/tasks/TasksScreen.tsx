import { useTranslation } from 'react-i18next';

import { Page } from '../../widgets/page/Page.tsx';

export const TasksScreen = () => {
  const { t } = useTranslation();
  return <Page title={t('tabs.tasks')}>{null}</Page>;
};
