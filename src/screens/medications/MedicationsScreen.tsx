import { useTranslation } from 'react-i18next';

import { Page } from '../../widgets/page/Page.tsx';

export const MedicationsScreen = () => {
  const { t } = useTranslation();
  return <Page title={t('tabs.medications')}>{null}</Page>;
};
