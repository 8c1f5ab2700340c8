import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectMe } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { sizes } from '../../shared/theme.ts';
import { Row } from '../../shared/ui/Row.tsx';
import { PersonBadge } from '../people/PersonBadge.tsx';

/** Sits in a page's panel. */
export const AccountRow = () => {
  const { t } = useTranslation('family');
  const router = useRouter();
  const me = useSelect(selectMe);

  return (
    <View style={styles.edgeToEdge}>
      <Row
        leading={<PersonBadge userId={me.userId} size={52} />}
        title={me.displayName}
        detail={dotted(t(`roles.${me.role}`), t('account.title'))}
        onPress={() => router.navigate('Account')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -sizes.edge, marginVertical: -4 },
});
