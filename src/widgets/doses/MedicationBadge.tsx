import type { DoseUnit } from '@twinporch/domain';
import type { LucideIcon } from 'lucide-react-native';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Droplet from 'lucide-react-native/icons/droplet';
import Pill from 'lucide-react-native/icons/pill';
import Pipette from 'lucide-react-native/icons/pipette';
import Tablets from 'lucide-react-native/icons/tablets';
import Wind from 'lucide-react-native/icons/wind';

import { neutralSwatch, swatches, type Swatch } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';

const LOOKS: Record<DoseUnit, { icon: LucideIcon; swatch: Swatch }> = {
  mg: { icon: Pill, swatch: swatches.blue },
  ml: { icon: Droplet, swatch: swatches.magenta },
  tablet: { icon: Tablets, swatch: swatches.indigo },
  drop: { icon: Pipette, swatch: swatches.amber },
  puff: { icon: Wind, swatch: swatches.teal },
  other: { icon: BriefcaseMedical, swatch: swatches.green },
};

export const MedicationBadge = ({ unit, faded }: { unit: DoseUnit; faded?: boolean }) => (
  <IconBadge icon={LOOKS[unit].icon} swatch={faded ? neutralSwatch : LOOKS[unit].swatch} />
);
