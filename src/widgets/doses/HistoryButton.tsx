import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../shared/ui/Button.tsx';
import { IconButton } from '../../shared/ui/IconButton.tsx';

const TITLE_AND_LABEL_WIDTH = 300;

/** Under large text it gives up its label, so that the title beside it stays on one line. */
export const HistoryButton = ({ onPress }: { onPress: () => void }) => {
  const { t } = useTranslation('doses');
  const { width, fontScale } = useWindowDimensions();
  const button = { icon: History, label: t('list.history'), onPress };
  const fits = TITLE_AND_LABEL_WIDTH * fontScale <= width;
  return fits ? <Button small look="accent" {...button} /> : <IconButton {...button} />;
};
