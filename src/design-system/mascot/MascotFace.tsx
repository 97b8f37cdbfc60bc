import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { palette } from '../tokens/colors';

export type MascotExpression = 'smile' | 'cheer' | 'think' | 'worried' | 'asleep';

function OpenEyes(): ReactElement {
  return (
    <G>
      <Ellipse cx={75} cy={133} rx={6.5} ry={8.5} fill={palette.ink} />
      <Ellipse cx={125} cy={133} rx={6.5} ry={8.5} fill={palette.ink} />
      <Circle cx={77} cy={130} r={2.4} fill={palette.white} />
      <Circle cx={127} cy={130} r={2.4} fill={palette.white} />
    </G>
  );
}

const LINE = { stroke: palette.ink, strokeWidth: 4 };

export function MascotFace({ expression }: { expression: MascotExpression }): ReactElement {
  switch (expression) {
    case 'smile':
      return (
        <G>
          <OpenEyes />
          <Path d="M87 154q6.5 9 13 0 6.5 9 13 0" {...LINE} />
        </G>
      );
    case 'cheer':
      return (
        <G>
          <Path d="M66 137q9-13 18 0M116 137q9-13 18 0" {...LINE} strokeWidth={5} />
          <Path d="M88 155h24q0 17-12 17t-12-17z" fill={palette.coral} {...LINE} />
        </G>
      );
    case 'think':
      return (
        <G>
          <OpenEyes />
          <Path d="M116 116q9-7 18-1" {...LINE} />
          <Ellipse cx={100} cy={163} rx={5} ry={6} {...LINE} />
        </G>
      );
    case 'worried':
      return (
        <G>
          <OpenEyes />
          <Path d="M65 120l17-6M135 120l-17-6M90 165q10-9 20 0" {...LINE} />
          <Path d="M152 104q9 12 6 17a6.5 6.5 0 0 1-12 0q-3-5 6-17z" fill={palette.blue} />
        </G>
      );
    case 'asleep':
      return (
        <G>
          <Path d="M66 133q9 9 18 0M116 133q9 9 18 0M94 159q6 5 12 0" {...LINE} />
          <Path d="M164 82h12l-12 14h12M181 58h14l-14 16h14" {...LINE} stroke={palette.purple} />
        </G>
      );
  }
}
