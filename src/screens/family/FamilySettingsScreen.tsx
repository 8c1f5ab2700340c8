import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectFamily } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { zoneName } from '../../features/time/timeFormat.ts';
import { neutralSwatch, swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { Section } from '../../shared/ui/Section.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import {
  DeleteFamilySheet,
  LeaveFamilySheet,
  RenameFamilySheet,
} from '../../widgets/family/FamilySheets.tsx';
import { Page } from '../../widgets/page/Page.tsx';

export const FamilySettingsScreen = () => {
  const { t } = useTranslation('family');
  const family = useSelect(selectFamily);
  const { isOwner, isParent, readOnly } = useAccess();
  const [sheet, setSheet] = useState<'rename' | 'leave' | 'delete' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <Page title={t('settings.title')}>
      <Sections>
        <Section>
          <Row
            leading={<IconBadge icon={House} swatch={swatches.indigo} />}
            title={t('settings.name')}
            detail={family.name}
            onPress={isParent && !readOnly ? () => setSheet('rename') : undefined}
          />
          <Row
            leading={<IconBadge icon={Globe} swatch={swatches.blue} />}
            title={t('settings.zone')}
            detail={t('settings.zoneText', { zone: zoneName(family.timezone) })}
          />
        </Section>
        <Section>
          <Row
            leading={<IconBadge icon={LogOut} swatch={isOwner ? neutralSwatch : swatches.red} />}
            title={t('leave.label')}
            detail={isOwner && t('leave.ownerHint')}
            onPress={isOwner ? undefined : () => setSheet('leave')}
          />
          {isOwner && (
            <Row
              leading={<IconBadge icon={Trash} swatch={swatches.red} />}
              title={t('deleteFamily.label')}
              onPress={() => setSheet('delete')}
            />
          )}
        </Section>
      </Sections>
      {sheet === 'rename' && <RenameFamilySheet family={family} onClose={close} />}
      {sheet === 'leave' && <LeaveFamilySheet family={family} onClose={close} />}
      {sheet === 'delete' && <DeleteFamilySheet family={family} onClose={close} />}
    </Page>
  );
};
