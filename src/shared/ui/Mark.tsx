import Svg, { Path } from 'react-native-svg';

import { colours } from '../theme.ts';

/** Two joined gables over one door. */
export const Mark = ({ width }: { width: number }) => (
  <Svg aria-hidden width={width} height={width * 0.7} viewBox="0 0 90 63">
    <Path
      d="M4 59V23L24 4l21 19L66 4l20 19v36zM35 59V47a10 10 0 0 1 20 0v12"
      fill="none"
      stroke={colours.white}
      strokeWidth={5.5}
      strokeLinejoin="round"
    />
  </Svg>
);
