import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

// The drawings are paper objects, so they keep their colors in the dark scheme.
const PAPER = '#FFFDF8';
const PAPER_EDGE = '#E0D2BE';
const SUN = '#FDEFDC';
const ROSE = { sky: '#F2CDB5', far: '#D99579', middle: '#A9604F', near: '#6E3B33' };
const GOLD = { sky: '#EAD5AE', far: '#CBA36B', middle: '#926D45', near: '#5C452F' };
const SAGE = { sky: '#CFE0DA', far: '#8DB3A8', middle: '#5C887B', near: '#36574D' };

const paperProps = {
  fill: PAPER,
  stroke: PAPER_EDGE,
  strokeWidth: 1.2,
  strokeLinejoin: 'round',
} as const;
const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A print of a landscape, centered on the origin of `transform`. */
function Print({ transform, palette }: { transform: string; palette: typeof ROSE }) {
  return (
    <G transform={transform}>
      <Rect x={-40} y={-46} width={80} height={92} rx={4} {...paperProps} />
      <Rect x={-33} y={-39} width={66} height={64} fill={palette.sky} />
      <Circle cx={12} cy={-21} r={8} fill={SUN} />
      <Path d="M-33 -2Q-17 -16 0 -5T33 -8V25H-33Z" fill={palette.far} />
      <Path d="M-33 10Q-12 -3 8 8T33 7V25H-33Z" fill={palette.middle} />
      <Path d="M-33 22Q0 11 33 21V25H-33Z" fill={palette.near} />
      <Path
        d="M-20 36q4 -5 7 0t7 -1t8 0t8 0h9"
        stroke={GOLD.far}
        strokeWidth={1.6}
        {...lineProps}
      />
    </G>
  );
}

function Heart({ transform }: { transform: string }) {
  return (
    <Path
      transform={transform}
      d="M0 10C-16 0 -11 -11 -4 -9Q-1 -8 0 -5Q1 -8 4 -9C11 -11 16 0 0 10Z"
      fill={ROSE.middle}
    />
  );
}

function Sprig({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M0 0Q3 -22 0 -44" stroke={SAGE.middle} strokeWidth={2} {...lineProps} />
      <Path
        d="M1 -10q-14 0 -15 -14q13 1 15 14M2 -18q13 -1 14 -15q-13 2 -14 15M1 -29q-12 -2 -12 -14q11 3 12 14M0 -40q-5 -10 3 -18q6 10 -3 18"
        fill={SAGE.far}
      />
    </G>
  );
}

const DRAWINGS = {
  photos: (
    <>
      <Print transform="translate(68 90) rotate(-13) scale(0.9)" palette={SAGE} />
      <Print transform="translate(172 90) rotate(12) scale(0.9)" palette={GOLD} />
      <Print transform="translate(120 82) rotate(-2) scale(1.1)" palette={ROSE} />
    </>
  ),
  album: (
    <>
      <Sprig transform="translate(204 128) rotate(24)" />
      <Rect x={30} y={38} width={180} height={104} rx={8} fill={ROSE.middle} />
      <Path d="M120 38Q82 24 38 32V132Q82 126 120 138Z" {...paperProps} />
      <Path d="M120 38Q158 24 202 32V132Q158 126 120 138Z" {...paperProps} />
      <Print transform="translate(79 81) rotate(-5) scale(0.76)" palette={ROSE} />
      <Path d="M136 56h50M136 68h50M136 80h32" stroke={PAPER_EDGE} strokeWidth={4} {...lineProps} />
      <Path
        d="M138 104v4M146 99v14M154 95v22M162 101v10M170 97v18M178 102v8M186 105v2"
        stroke={SAGE.middle}
        strokeWidth={4}
        {...lineProps}
      />
    </>
  ),
  timeline: (
    <>
      <Path
        d="M22 132Q70 112 120 128T218 120"
        stroke={ROSE.far}
        strokeWidth={3}
        strokeDasharray="1 8"
        {...lineProps}
      />
      <Path d="M58 122V96M120 128V90M182 133V100" stroke={GOLD.far} strokeWidth={2} />
      <Print transform="translate(58 78) rotate(-7) scale(0.56)" palette={SAGE} />
      <Print transform="translate(120 62) rotate(2) scale(0.78)" palette={ROSE} />
      <Print transform="translate(182 84) rotate(8) scale(0.56)" palette={GOLD} />
      <Circle cx={58} cy={123} r={7} fill={SAGE.middle} />
      <Circle cx={120} cy={128} r={9} fill={ROSE.middle} />
      <Circle cx={182} cy={134} r={7} fill={GOLD.far} />
    </>
  ),
  conversation: (
    <>
      <Path
        d="M126 78h66a14 14 0 0 1 14 14v26a14 14 0 0 1 -14 14v16l-18 -16h-48a14 14 0 0 1 -14 -14v-26a14 14 0 0 1 14 -14Z"
        fill={SAGE.sky}
      />
      <Path
        d="M52 28h88a16 16 0 0 1 16 16v36a16 16 0 0 1 -16 16h-64l-22 20v-20a16 16 0 0 1 -18 -16v-36a16 16 0 0 1 16 -16Z"
        {...paperProps}
      />
      <Path
        d="M56 59v6M66 52v20M76 44v36M86 54v16M96 48v28M106 42v40M116 53v18M126 49v26M136 59v6"
        stroke={ROSE.middle}
        strokeWidth={5}
        {...lineProps}
      />
      <Heart transform="translate(172 108) scale(1.2)" />
    </>
  ),
  map: (
    <>
      <Path d="M40 52l53 -14l54 14l53 -14v88l-53 14l-54 -14l-53 14Z" {...paperProps} />
      <Path d="M93 38l54 14v88l-54 -14Z" fill={SAGE.sky} />
      <Path
        d="M60 114Q84 76 112 100T166 84"
        stroke={ROSE.far}
        strokeWidth={3}
        strokeDasharray="1 7"
        {...lineProps}
      />
      <Circle cx={60} cy={114} r={6} fill={SAGE.middle} />
      <Path
        d="M166 84C150 66 144 56 144 44a22 22 0 0 1 44 0C188 56 182 66 166 84Z"
        fill={ROSE.middle}
      />
      <Circle cx={166} cy={44} r={8} fill={SUN} />
    </>
  ),
  letter: (
    <>
      <Sprig transform="translate(58 136) rotate(-26)" />
      <Path d="M58 72L120 26L182 72V138H58Z" fill={GOLD.far} />
      <Print transform="translate(120 68) rotate(4) scale(0.95)" palette={ROSE} />
      <Path d="M58 72L120 110L182 72V138a6 6 0 0 1 -6 6H64a6 6 0 0 1 -6 -6Z" {...paperProps} />
      <Heart transform="translate(120 114) scale(1.1)" />
    </>
  ),
  search: (
    <>
      <Print transform="translate(98 80) rotate(-8) scale(1.05)" palette={GOLD} />
      <Path d="M170 116l22 24" stroke={ROSE.near} strokeWidth={11} {...lineProps} />
      <Circle
        cx={148}
        cy={92}
        r={30}
        fill={PAPER}
        fillOpacity={0.75}
        stroke={ROSE.middle}
        strokeWidth={7}
      />
    </>
  ),
  cloud: (
    <>
      <Circle cx={156} cy={60} r={28} fill={GOLD.sky} />
      <Path d="M74 124a26 26 0 0 1 -2 -52a38 38 0 0 1 73 0a26 26 0 1 1 16 52Z" {...paperProps} />
      <Path
        d="M96 98q6 6 12 0M126 98q6 6 12 0"
        stroke={GOLD.middle}
        strokeWidth={3}
        {...lineProps}
      />
    </>
  ),
  done: (
    <>
      <Sprig transform="translate(84 130) rotate(-38) scale(1.2)" />
      <Sprig transform="translate(156 130) rotate(38) scale(-1.2 1.2)" />
      <Circle cx={120} cy={82} r={44} {...paperProps} />
      <Path d="M100 83l14 14l27 -29" stroke={SAGE.middle} strokeWidth={8} {...lineProps} />
    </>
  ),
};
export type IllustrationName = keyof typeof DRAWINGS;

const REDUCED_WIDTH = 120;

export function Illustration({ name, width = 240 }: { name: IllustrationName; width?: number }) {
  const { colors, isCompact } = useTheme();
  const fittedWidth = isCompact ? REDUCED_WIDTH : width;
  return (
    <View aria-hidden style={{ alignItems: 'center' }}>
      <Svg width={fittedWidth} height={fittedWidth * 0.7} viewBox="0 0 240 168">
        <Path
          d="M22 96C12 46 62 4 124 6S232 40 224 98S160 166 112 163S30 138 22 96Z"
          fill={colors.accentSurface}
        />
        {DRAWINGS[name]}
      </Svg>
    </View>
  );
}
