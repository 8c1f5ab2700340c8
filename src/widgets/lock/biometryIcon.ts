import type { LucideIcon } from 'lucide-react-native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { Biometry } from '../../shared/device/lockPrompt.ts';

const ICONS: Record<Biometry, LucideIcon> = {
  faceId: ScanFace,
  face: ScanFace,
  touchId: Fingerprint,
  fingerprint: Fingerprint,
};

export const biometryIcon = (biometry: Biometry | null): LucideIcon =>
  biometry ? ICONS[biometry] : Lock;
