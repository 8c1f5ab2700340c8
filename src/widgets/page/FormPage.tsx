import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, sizes } from '../../shared/theme.ts';
import { Page, type PageProps } from './Page.tsx';

/** A page of fields, with a footer that stays above the keyboard. */
export const FormPage = ({ footer, children, ...page }: PageProps & { footer: ReactNode }) => {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Page {...page}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + sizes.gap}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.sections}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottom + sizes.edge }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Page>
  );
};

const styles = StyleSheet.create({
  sections: { gap: sizes.gap, paddingVertical: sizes.gap },
  footer: {
    gap: 8,
    padding: sizes.edge,
    borderTopLeftRadius: sizes.radius,
    borderTopRightRadius: sizes.radius,
    backgroundColor: colours.white,
  },
});
